// A picker reads its Date in the system's time zone. The exception is Android's date picker, which
// @expo/ui converts with the local getters of Date. The two differ after a change of time zone.
import { Platform } from "react-native";

import type { DateTimePickerProps } from "@/libs/services/controls";
import { getToday } from "@/libs/time/days";
import { getDeviceTimezone, toInstant, toLocalTime } from "@/libs/time/zones";

type PickerMode = DateTimePickerProps["mode"];

// A day with no clock change in any zone, so that every time of day can be picked.
const TIME_PICKER_DAY = "2024-01-15";
const MINUTE_MS = 60_000;

/** Returns the Date that the picker shows as `value`, or as now when `value` is empty. */
export function parsePickerValue(mode: PickerMode, value: string | undefined): Date {
  const timezone = getDeviceTimezone();
  if (mode === "time") {
    const time = value || toLocalTime(Date.now(), timezone).time;
    return new Date(toInstant(TIME_PICKER_DAY, time, timezone));
  }
  const day = value || getToday();
  return new Date(
    Platform.OS === "android" ? `${day}T12:00:00` : toInstant(day, "12:00", timezone),
  );
}

/** Returns "YYYY-MM-DD" or "HH:MM", according to `mode`. */
export function formatPickerDate(mode: PickerMode, date: Date): string {
  if (mode === "date" && Platform.OS === "android") {
    return toLocalTime(date.getTime() - date.getTimezoneOffset() * MINUTE_MS, "UTC").date;
  }
  return toLocalTime(date, getDeviceTimezone())[mode];
}
