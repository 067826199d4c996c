// Conversions use bundled IANA data rather than Intl, because Hermes rejects valid zone names.
import { getCalendars } from "expo-localization";
import type { MomentZone } from "moment-timezone";

import { memoize } from "@/libs/memoize";

import { MINUTE_MS } from "./units";

/** An ISO 8601 string, epoch milliseconds or a Date. */
export type Instant = string | number | Date;

export interface LocalTime {
  date: string;
  time: string;
}

export const loadZoneDatabase = memoize(
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- keeps the data off the startup path
  () => (require("moment-timezone") as typeof import("moment-timezone")).tz,
);

const getZone = memoize((timezone: string): MomentZone => {
  const zone = loadZoneDatabase().zone(timezone);
  if (!zone) throw new RangeError(`timezone "${timezone}" is not an IANA time zone`);
  return zone;
});

/** Returns the epoch milliseconds at which a UTC clock reads `day` and `time`. */
export function toUtcTimestamp(day: string, time = "00:00"): number {
  return Date.parse(`${day}T${time}:00Z`);
}

export function toTimestamp(instant: Instant): number {
  return new Date(instant).getTime();
}

export function isValidTimezone(timezone: string): boolean {
  // The lookup ignores case, and the server does not.
  return loadZoneDatabase().zone(timezone)?.name === timezone;
}

/**
 * Use this instead of the local getters of Date: Hermes caches their UTC offset, so they are wrong
 * from a change of time zone until the app restarts.
 */
export function getDeviceTimezone(): string {
  const { timeZone } = getCalendars()[0];
  return timeZone && isValidTimezone(timeZone) ? timeZone : "UTC";
}

/** Positive east of Greenwich. */
export function getUtcOffsetMinutes(instant: Instant, timezone: string): number {
  return 0 - getZone(timezone).utcOffset(toTimestamp(instant));
}

/**
 * Returns the UTC instant at which clocks in `timezone` read `day` and `time`. As on the server, a
 * repeated time resolves to its first occurrence and a skipped time moves forward.
 */
export function toInstant(day: string, time: string, timezone: string): string {
  const wallTimestamp = toUtcTimestamp(day, time);
  return new Date(wallTimestamp + getZone(timezone).parse(wallTimestamp) * MINUTE_MS).toISOString();
}

export function toLocalTime(instant: Instant, timezone: string): LocalTime {
  const wallTimestamp = toTimestamp(instant) + getUtcOffsetMinutes(instant, timezone) * MINUTE_MS;
  const text = new Date(wallTimestamp).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

/** Returns "CEST", or "GMT+5:45" for a zone that has no abbreviation. */
export function getZoneAbbreviation(instant: Instant, timezone: string): string {
  return getZone(timezone)
    .abbr(toTimestamp(instant))
    .replace(
      /^([+-])(\d\d)(\d\d)?$/,
      (_, sign: string, hours: string, minutes?: string) =>
        `GMT${sign}${Number(hours)}${minutes ? `:${minutes}` : ""}`,
    );
}
