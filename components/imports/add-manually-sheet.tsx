import { router } from "expo-router";

import { TripTile } from "@/components/trips/trip-tile";
import { IconCircle } from "@/components/ui/icon-circle";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { Sheet } from "@/components/ui/sheet";
import { useNow } from "@/hooks/use-now";
import { useTrips } from "@/hooks/use-trips";
import { getToday } from "@/libs/time/days";
import { formatTripSummary, partitionTrips, type TripWithPlans } from "@/libs/trips/trip-summary";

/** Asks which trip a booking belongs to, then opens the plan form. */
export function AddManuallySheet() {
  const now = useNow();
  const today = getToday(now);
  const { upcoming, past } = partitionTrips(useTrips().trips, now);

  function renderTripRow({ trip, plans }: TripWithPlans) {
    return (
      <ListRow
        key={trip.id}
        leading={<TripTile trip={trip} plans={plans} today={today} />}
        title={trip.name}
        subtitle={formatTripSummary({ trip, plans }, today)}
        onPress={() => router.replace({ pathname: "/sheets/plan", params: { tripId: trip.id } })}
      />
    );
  }

  return (
    <Sheet title="Add to which trip?" closeLabel="Cancel">
      <ListSection>
        <ListRow
          leading={<IconCircle icon="add" size={56} />}
          title="New trip"
          subtitle="Create it, then add the booking"
          onPress={() => router.replace("/sheets/trip")}
        />
      </ListSection>
      <ListSection title="Upcoming">{upcoming.map(renderTripRow)}</ListSection>
      <ListSection title="Past">{past.map(renderTripRow)}</ListSection>
    </Sheet>
  );
}
