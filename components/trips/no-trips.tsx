import { router } from "expo-router";

import { ForwardingAddressCard } from "@/components/imports/forwarding-address-card";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";

export function NoTrips({ title }: { title: string }) {
  return (
    <EmptyState
      icon="mailForward"
      title={title}
      message="Forward any flight, hotel, car or train confirmation to your address."
    >
      <ForwardingAddressCard />
      <Button
        label="Add trip manually"
        variant="secondary"
        onPress={() => router.push("/sheets/trip")}
      />
    </EmptyState>
  );
}
