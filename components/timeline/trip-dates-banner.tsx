import { Banner } from "@/components/ui/banner";
import { useRecordEditor } from "@/hooks/use-record-editor";
import { useStoredValue } from "@/hooks/use-stored-value";
import { formatDayRange } from "@/libs/format/dates";
import { suggestTripDates } from "@/libs/trips/suggestions";
import type { TripWithPlans } from "@/libs/trips/trip-summary";

/** Offers to fit the trip's dates to its plans. */
export function TripDatesBanner({ trip, plans }: TripWithPlans) {
  const { updateRecord } = useRecordEditor();
  const [isDismissed, setIsDismissed, isLoaded] = useStoredValue(
    `trip-dates-dismissed:${trip.id}`,
    false,
  );
  const dates = suggestTripDates({ trip, plans });
  if (!dates || isDismissed || !isLoaded) return null;

  // No-break spaces keep the dates on one line.
  const dayRange = formatDayRange(dates.startDate, dates.endDate).replaceAll(" ", "\u00a0");
  return (
    <Banner
      icon="calendar"
      title="Shorten this trip?"
      message={`Your plans cover ${dayRange}.`}
      action={{ label: "Shorten", onPress: () => void updateRecord("trips", trip.id, dates) }}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}
