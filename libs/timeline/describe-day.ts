import type { PlanRecord } from "@/libs/api/generated";
import { formatDay } from "@/libs/format/dates";
import { formatDuration } from "@/libs/format/durations";
import { joinFacts } from "@/libs/format/text";
import { countDaysBetween } from "@/libs/time/days";
import { MINUTE_MS } from "@/libs/time/units";

import { countNights } from "./describe-event";
import type { DayHeaderItem } from "./types";

export function describeDay({ day, dayNumber, zoneCity }: DayHeaderItem, today: string) {
  const year = day.slice(0, 4);
  const position = dayNumber ? `Day ${dayNumber}` : "Outside trip dates";
  return {
    title: formatDay(day, "long"),
    detail: joinFacts([
      year !== today.slice(0, 4) && year,
      day === today ? "Today" : position,
      zoneCity && `${zoneCity} time`,
    ]),
  };
}

export function describeNight(stay: PlanRecord, day: string) {
  return {
    text: `Staying at ${stay.title}`,
    detail: `Night ${countDaysBetween(stay.date, day) + 1} of ${countNights(stay)}`,
  };
}

export function describeZoneChange(city: string, offsetChangeMinutes: number): string {
  const difference = formatDuration(Math.abs(offsetChangeMinutes) * MINUTE_MS);
  return `${city} time, ${difference} ${offsetChangeMinutes > 0 ? "ahead" : "behind"}`;
}
