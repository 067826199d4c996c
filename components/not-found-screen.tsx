import { router } from "expo-router";

import { EmptyState } from "@/components/ui/empty-state";
import { DetailScreen } from "@/components/ui/screen";

export function NotFoundScreen() {
  return (
    <DetailScreen>
      <EmptyState
        icon="link"
        title="This link doesn’t work"
        message="It may be incomplete or out of date."
        action={{ label: "Go to Trips", onPress: () => router.replace("/") }}
      />
    </DetailScreen>
  );
}
