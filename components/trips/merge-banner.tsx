import { router } from "expo-router";

import { Banner } from "@/components/ui/banner";
import { useAccount } from "@/hooks/use-account";
import { useStoredValue } from "@/hooks/use-stored-value";
import { listMergeSuggestions } from "@/libs/trips/suggestions";
import type { TripWithPlans } from "@/libs/trips/trip-summary";

/** Offers to merge the first two of `trips` that look like one journey. */
export function MergeBanner({ trips }: { trips: TripWithPlans[] }) {
  const userId = useAccount()?.id;
  const [dismissedIds, setDismissedIds, isLoaded] = useStoredValue<string[]>(
    "dismissed-merge-trip-ids",
    [],
  );
  const suggestion = listMergeSuggestions(trips, userId).find(
    ({ later }) => !dismissedIds.includes(later.trip.id),
  );
  if (!suggestion || !isLoaded) return null;

  const { earlier, later } = suggestion;
  const params = { tripId: later.trip.id, targetId: earlier.trip.id };
  return (
    <Banner
      icon="merge"
      title="Is this one trip?"
      message={`${later.trip.name} starts where ${earlier.trip.name} ends.`}
      action={{
        label: "Merge",
        onPress: () => router.push({ pathname: "/sheets/merge-trip", params }),
      }}
      onDismiss={() => setDismissedIds([...dismissedIds, later.trip.id])}
    />
  );
}
