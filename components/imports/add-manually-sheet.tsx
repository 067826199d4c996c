import { router } from "expo-router";

import { IconCircle } from "@/components/ui/icon-circle";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { Sheet } from "@/components/ui/sheet";
import { useNow } from "@/hooks/use-now";
import { useRecords } from "@/hooks/use-records";
import type { TripRecord } from "@/libs/api/generated";
import { formatDayRange } from "@/libs/format/dates";
import { getToday } from "@/libs/time/days";

function renderTripRow({ id, name, startDate, endDate }: TripRecord) {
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
  const { data: trips = [] } = useRecords("trips");
  const today = getToday(useNow());
  const sortedTrips = [...trips].sort((first, second) =>
    first.startDate.localeCompare(second.startDate),
  );
  const isPast = ({ endDate }: TripRecord) => (endDate ?? today) < today;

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
      <ListSection title="Upcoming">
        {sortedTrips.filter((trip) => !isPast(trip)).map(renderTripRow)}
      </ListSection>
      <ListSection title="Past">
        {sortedTrips.filter(isPast).reverse().map(renderTripRow)}
      </ListSection>
    </Sheet>
  );
}
