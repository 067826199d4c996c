import { RadioRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { formatCount, joinFacts } from "@/libs/format/text";
import { getToday } from "@/libs/time/days";
import { formatTripSummary, partitionTrips, type TripWithPlans } from "@/libs/trips/trip-summary";

import { TripTile } from "./trip-tile";

interface TripChoiceProps {
  title: string;
  footer?: string;
  trips: TripWithPlans[];
  selectedId?: string;
  onSelect: (tripId: string) => void;
}

/** A single choice among `trips`, upcoming ones first. */
export function TripChoice({ title, footer, trips, selectedId, onSelect }: TripChoiceProps) {
  const today = getToday();
  const { upcoming, past } = partitionTrips(trips, new Date());
  return (
    <ListSection title={title} footer={footer}>
      {[...upcoming, ...past].map(({ trip, plans }) => (
        <RadioRow
          key={trip.id}
          leading={<TripTile trip={trip} plans={plans} today={today} />}
          title={trip.name}
          subtitle={joinFacts(
            [
              formatTripSummary({ trip, plans }, today),
              trip.members.length > 1 && formatCount(trip.members.length, "traveler"),
            ],
            "\n",
          )}
          isSelected={trip.id === selectedId}
          onPress={() => onSelect(trip.id)}
        />
      ))}
    </ListSection>
  );
}
