import { router } from "expo-router";

import { IconCircle } from "@/components/ui/icon-circle";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { Sheet } from "@/components/ui/sheet";
import { useNow } from "@/hooks/use-now";
import { useTrips } from "@/hooks/use-trips";
import { formatDayRange } from "@/libs/format/dates";
import { partitionTrips, type TripWithPlans } from "@/libs/trips/trip-summary";

function renderTripRow({ trip: { id, name, startDate, endDate } }: TripWithPlans) {
  return (
    <ListRow
      key={id}
      leading={<IconCircle icon="luggage" />}
      title={name}
      subtitle={formatDayRange(startDate, endDate)}
      onPress={() => router.replace({ pathname: "/sheets/plan", params: { tripId: id } })}
    />
  );
}

/** Asks which trip a booking belongs to, then opens the plan form. */
export function AddManuallySheet() {
  const { upcoming, past } = partitionTrips(useTrips().trips, useNow());

  return (
    <Sheet title="Add to which trip?" closeLabel="Cancel">
      <ListSection>
        <ListRow
          leading={<IconCircle icon="add" tone="success" />}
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
