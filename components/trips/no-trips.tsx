import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { ForwardingAddressCard } from "@/components/imports/forwarding-address-card";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { SectionHeader } from "@/components/ui/section-header";
import { useRecords } from "@/hooks/use-records";
import { SPACING } from "@/libs/theme";

export function NoTrips({ title }: { title: string }) {
  const { data: invites = [] } = useRecords("invites");
  const actions = (
    <View style={styles.actions}>
      <ForwardingAddressCard />
      <Button
        label="Add trip manually"
        variant="secondary"
        onPress={() => router.push("/sheets/trip")}
      />
    </View>
  );

  // Under the invite cards, the illustration would push the actions off the screen.
  if (invites.length > 0) {
    return (
      <>
        <SectionHeader title="Or start your own" />
        {actions}
      </>
    );
  }
  return (
    <EmptyState
      icon="mailForward"
      title={title}
      message="Forward any flight, hotel, car or train confirmation to your address."
    >
      {actions}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.md },
});
