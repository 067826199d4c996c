import type { TripRecord } from "@/libs/api/generated";
import { formatDayRange } from "@/libs/format/dates";
import { NEW_TRIP_ID } from "@/libs/plans/form-values";

import { PlanSelectField, PlanTextField, useFormValues } from "./form-fields";

/** Lets a plan that was not started from a trip choose one, or create one. */
export function TripFields({ trips }: { trips: TripRecord[] }) {
  const { tripId } = useFormValues();
  const tripOptions = [...trips]
    .sort((left, right) => right.startDate.localeCompare(left.startDate))
    .map(({ id, name, startDate, endDate }) => ({
      value: id,
      label: name,
      detail: formatDayRange(startDate, endDate, { withYear: true }),
    }));

  return (
    <>
      {trips.length > 0 && (
        <PlanSelectField
          name="tripId"
          label="Trip"
          placeholder="Choose a trip"
          options={[{ value: NEW_TRIP_ID, label: "New trip" }, ...tripOptions]}
        />
      )}
      {tripId === NEW_TRIP_ID && (
        <PlanTextField name="newTripName" label="Trip name" placeholder="Where are you going?" />
      )}
    </>
  );
}
