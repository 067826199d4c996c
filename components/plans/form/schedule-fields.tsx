import { StyleSheet, View } from "react-native";

import { FieldRow } from "@/components/ui/field";
import { Text } from "@/components/ui/text";
import { formatDuration } from "@/libs/format/durations";
import { formatCount } from "@/libs/format/text";
import { getDurationMs } from "@/libs/plans/form-schema";
import type { PlanFormValues } from "@/libs/plans/form-values";
import { hasLegs, PLAN_TYPES } from "@/libs/plans/plan-types";
import { getAirport } from "@/libs/reference/airports";
import { getTimezoneCity } from "@/libs/reference/timezones";
import { LABEL_INSET } from "@/libs/theme";
import { addDays, countDaysBetween, isValidDay } from "@/libs/time/days";

import {
  PlanDateField,
  PlanTimeField,
  PlanTimezoneField,
  useFormValues,
  usePlanField,
} from "./form-fields";

/**
 * Returns "Boston time": the airport's city when it is in `timezone`, else the zone's own city.
 * `airportCode` is null for a plan that is not a flight, and empty until an airport is chosen.
 */
function getTimeLabel(timezone: string, airportCode: string | null): string {
  if (airportCode === "") return "Local time";
  const airport = getAirport(airportCode);
  const city = airport?.timezone === timezone && airport.city;
  return `${city || getTimezoneCity(timezone)} time`;
}

/** Showing the duration exposes a wrong day or zone before it is saved. */
function describeDuration(values: PlanFormValues): string | undefined {
  const durationMs = getDurationMs(values);
  if (durationMs === null || durationMs <= 0) return undefined;
  if (values.type === "hotel" && values.endDate) {
    return formatCount(countDaysBetween(values.date, values.endDate), "night");
  }
  if (!values.startTime || !values.endTime) return undefined;
  return `${hasLegs(values.type) ? "Takes" : "Lasts"} ${formatDuration(durationMs)}`;
}

export function StartFields() {
  const { type, timezone, depAirport } = useFormValues();
  return (
    <FieldRow>
      <PlanDateField
        name="date"
        label={PLAN_TYPES[type].startLabel}
        accessibilityLabel="Start date"
      />
      <PlanTimeField
        name="startTime"
        label={getTimeLabel(timezone, type === "flight" ? depAirport : null)}
        accessibilityLabel="Start time"
        initialValue={type === "hotel" ? "15:00" : "12:00"}
        isClearable
      />
    </FieldRow>
  );
}

export function EndFields() {
  const values = useFormValues();
  const { type, date } = values;
  const dateError = usePlanField("endDate").error;
  const timeError = usePlanField("endTime").error;
  const error = dateError ?? timeError;
  const message = error ?? describeDuration(values);
  const isStay = type === "hotel" || type === "car";

  return (
    <View style={styles.group}>
      <FieldRow>
        <PlanDateField
          name="endDate"
          label={PLAN_TYPES[type].endLabel}
          accessibilityLabel="End date"
          placeholder={isStay ? undefined : "Same day"}
          initialValue={isValidDay(date) ? addDays(date, isStay ? 1 : 0) : undefined}
          isClearable
          isErrorTextHidden
        />
        <PlanTimeField
          name="endTime"
          label={getTimeLabel(
            values.endTimezone || values.timezone,
            type === "flight" ? values.arrAirport : null,
          )}
          accessibilityLabel="End time"
          initialValue={type === "hotel" ? "11:00" : values.startTime || "12:00"}
          isClearable
          isErrorTextHidden
        />
      </FieldRow>
      {message ? (
        <Text
          role={error ? "alert" : undefined}
          variant="detail"
          color={error ? "danger" : "secondary"}
          style={styles.message}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}

export function TimezoneFields() {
  const { type, endTimezone } = useFormValues();
  const hasOneLocation = !hasLegs(type) && type !== "car";
  if (hasOneLocation && !endTimezone)
    return <PlanTimezoneField name="timezone" label="Time zone" />;
  return (
    <FieldRow>
      <PlanTimezoneField name="timezone" label="Start time zone" />
      <PlanTimezoneField name="endTimezone" label="End time zone" />
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  message: { paddingHorizontal: LABEL_INSET },
});
