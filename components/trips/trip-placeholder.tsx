import { router } from "expo-router";

import { AfterPull } from "@/components/sync/after-pull";
import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { SkeletonList } from "@/components/ui/skeleton";
import type { TripsStatus } from "@/hooks/use-trips";

interface TripPlaceholderProps {
  status: TripsStatus;
  onRetry: () => void;
  subject?: "trip" | "plan";
}

/** The content of a screen whose trip or plan is still loading, or is gone. */
export function TripPlaceholder({ status, onRetry, subject = "trip" }: TripPlaceholderProps) {
  if (status === "reading") return null;
  if (status === "syncing") return <SkeletonList rowCount={5} />;
  if (status === "failed")
    return <ErrorState title={`Couldn’t load this ${subject}`} onRetry={onRetry} />;
  return (
    <AfterPull>
      <EmptyState
        icon="luggage"
        tone="secondary"
        title={`This ${subject} is no longer here`}
        message="It was deleted, or it’s no longer shared with you."
        action={{ label: "Go to Trips", onPress: () => router.dismissTo("/") }}
      />
    </AfterPull>
  );
}
