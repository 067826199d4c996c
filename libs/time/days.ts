// A day is a "YYYY-MM-DD" string and a time is "HH:MM". Arithmetic runs in UTC, so neither the
// phone's zone nor a clock change can shift a day.
import { utc } from "@date-fns/utc";
import { addDays as addDateDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import { getDeviceTimezone, toLocalTime, toUtcTimestamp } from "./zones";

const DAY_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

export function isValidDay(day: string): boolean {
  // Date.parse rolls February 31 over into March, which the round trip detects.
  return DAY_PATTERN.test(day) && !Number.isNaN(toUtcTimestamp(day)) && addDays(day, 0) === day;
}

export function isValidTime(time: string): boolean {
  return TIME_PATTERN.test(time);
}

export function addDays(day: string, dayCount: number): string {
  return addDateDays(toUtcTimestamp(day), dayCount, { in: utc }).toISOString().slice(0, 10);
}

/** Negative when `endDay` precedes `startDay`. */
export function countDaysBetween(startDay: string, endDay: string): number {
  return differenceInCalendarDays(toUtcTimestamp(endDay), toUtcTimestamp(startDay), { in: utc });
}

/** Includes both `startDay` and `endDay`. */
export function listDays(startDay: string, endDay: string): string[] {
  const length = Math.max(0, countDaysBetween(startDay, endDay) + 1);
  return Array.from({ length }, (_, index) => addDays(startDay, index));
}

/** Returns the day of `date` in the phone's zone. */
export function toDay(date: Date): string {
  return toLocalTime(date, getDeviceTimezone()).date;
}

export function getToday(now = new Date()): string {
  return toDay(now);
}
