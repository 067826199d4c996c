import { getCalendars } from "expo-localization";

import { memoize } from "@/libs/memoize";
import { type Instant, toLocalTime, toUtcTimestamp } from "@/libs/time/zones";

const DAY_STYLES = {
  short: { month: "short", day: "numeric" },
  weekday: { weekday: "short", month: "short", day: "numeric" },
  long: { weekday: "long", month: "long", day: "numeric" },
  year: { year: "numeric", month: "short", day: "numeric" },
  weekdayOnly: { weekday: "short" },
  monthOnly: { month: "short" },
  dayOnly: { day: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DayStyle = keyof typeof DAY_STYLES;

// Days and times are already local to their plan, so formatters run in UTC and never shift them.
const getDayFormatter = memoize(
  (style: DayStyle) =>
    new Intl.DateTimeFormat(undefined, { ...DAY_STYLES[style], timeZone: "UTC" }),
);

const getTimeFormatter = memoize(() => {
  const uses24HourClock = getCalendars()[0].uses24hourClock;
  return new Intl.DateTimeFormat(undefined, {
    hour: uses24HourClock ? "2-digit" : "numeric",
    minute: "2-digit",
    hourCycle: uses24HourClock ? "h23" : "h12",
    timeZone: "UTC",
  });
});

export function formatDay(day: string, style: DayStyle = "short"): string {
  return getDayFormatter(style).format(toUtcTimestamp(day));
}

/** Returns "May 4 – 12", "4 – 12 May" or "May 28 – Jun 2". A range across years names both. */
export function formatDayRange(
  startDay: string,
  endDay?: string | null,
  { withYear = false } = {},
): string {
  const endStyle = withYear ? "year" : "short";
  if (!endDay || endDay === startDay) return formatDay(startDay, endStyle);
  if (startDay.slice(0, 4) !== endDay.slice(0, 4)) {
    return `${formatDay(startDay, "year")} – ${formatDay(endDay, "year")}`;
  }
  const startText = formatDay(startDay);
  const startNumber = formatDay(startDay, "dayOnly");
  if (startDay.slice(0, 7) === endDay.slice(0, 7)) {
    if (startText.endsWith(startNumber)) {
      const range = `${startText} – ${formatDay(endDay, "dayOnly")}`;
      return formatDay(startDay, endStyle).replace(startText, range);
    }
    if (startText.startsWith(startNumber)) return `${startNumber} – ${formatDay(endDay, endStyle)}`;
  }
  return `${startText} – ${formatDay(endDay, endStyle)}`;
}

/** Formats "HH:MM" with the phone's 12- or 24-hour clock. */
export function formatTime(time: string): string {
  return getTimeFormatter().format(toUtcTimestamp("2000-01-01", time));
}

export function formatInstantTime(instant: Instant, timezone: string): string {
  return formatTime(toLocalTime(instant, timezone).time);
}

/** Returns "Wed, May 5, 6:00 PM" as read in `timezone`. */
export function formatInstant(instant: Instant, timezone: string): string {
  const { date, time } = toLocalTime(instant, timezone);
  return `${formatDay(date, "weekday")}, ${formatTime(time)}`;
}
