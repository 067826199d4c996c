import type { PlanRecord } from "@/libs/api/generated";
import { groupBy } from "@/libs/group-by";
import { getAirport } from "@/libs/reference/airports";
import { getTimezoneCity } from "@/libs/reference/timezones";
import { countDaysBetween, listDays } from "@/libs/time/days";
import { getUtcOffsetMinutes } from "@/libs/time/zones";
import { getDaySpan, type TripDates } from "@/libs/trips/trip-dates";

import { getEndEvent, hasEndEvent, listPlanEvents, sortDayEvents } from "./events";
import { findLayovers, isConfirmedLeg } from "./legs";
import type { Layover, PlanEvent, RowContent, Timeline, TimelineItem } from "./types";

type KeyedRow = RowContent & { key: string };

/** Prefers the airport's city: "Seattle time" is clearer than "Los Angeles time" in Seattle. */
function getZoneCity({ plan, phase, timezone }: PlanEvent): string {
  const airport = getAirport(phase === "start" ? plan.depAirport : plan.arrAirport);
  return airport?.timezone === timezone ? airport.city : getTimezoneCity(timezone);
}

/** Returns a function that reports each event whose clock differs from the previous event's. */
function createZoneTracker() {
  let currentTimezone: string | undefined;

  return function trackZone(event: PlanEvent): KeyedRow[] {
    const { plan, phase, time, timezone, timestamp } = event;
    if (!time || plan.status === "cancelled") return [];
    const previousTimezone = currentTimezone ?? timezone;
    currentTimezone = timezone;
    if (previousTimezone === timezone) return [];
    const offsetChangeMinutes =
      getUtcOffsetMinutes(timestamp, timezone) - getUtcOffsetMinutes(timestamp, previousTimezone);
    if (offsetChangeMinutes === 0) return [];
    const city = getZoneCity(event);
    return [{ kind: "zone", key: `zone:${phase}:${plan.id}`, city, offsetChangeMinutes }];
  };
}

/** The check-in row stands for the first night, so a stay has a line on each day after it. */
function listNights(plans: PlanRecord[]) {
  return plans
    .filter((plan) => plan.type === "hotel" && hasEndEvent(plan))
    .flatMap((plan) =>
      listDays(plan.date, getEndEvent(plan).day)
        .slice(1, -1)
        .map((day) => ({ kind: "night" as const, key: `night:${day}:${plan.id}`, day, plan })),
    );
}

function buildEventRows(
  events: PlanEvent[],
  layovers: Map<string, Layover>,
  trackZone: (event: PlanEvent) => KeyedRow[],
) {
  const rows: KeyedRow[] = [];
  const firstTimedEvent = events.find(({ time }) => time);
  const [headerZone] = firstTimedEvent ? trackZone(firstTimedEvent) : [];

  for (const event of events) {
    const { plan, phase } = event;
    const layover = phase === "start" && layovers.get(plan.id);
    rows.push(...trackZone(event));
    if (layover) rows.push({ kind: "layover", key: `layover:${plan.id}`, ...layover });
    rows.push({ kind: "plan", key: `${phase}:${plan.id}`, ...event });
    if (isConfirmedLeg(plan) && !hasEndEvent(plan)) rows.push(...trackZone(getEndEvent(plan)));
  }
  return { rows, zoneCity: headerZone?.kind === "zone" ? headerZone.city : undefined };
}

function getDayNumber({ startDate, endDate }: TripDates, day: string): number | undefined {
  const isOutside = day < startDate || (endDate && day > endDate);
  return isOutside ? undefined : countDaysBetween(startDate, day) + 1;
}

/** Lays out every day of the trip, and of its plans outside the trip's dates, as one flat list. */
export function buildTimeline(trip: TripDates, plans: PlanRecord[]): Timeline {
  const { firstDay, lastDay } = getDaySpan(trip, plans);
  const days = listDays(firstDay, lastDay);
  const eventsByDay = groupBy(plans.flatMap(listPlanEvents), ({ day }) => day);
  const nightsByDay = groupBy(listNights(plans), ({ day }) => day);
  const layovers = findLayovers(plans);
  const trackZone = createZoneTracker();
  const items: TimelineItem[] = [];
  const headerIndices: number[] = [];

  for (const day of days) {
    const events = sortDayEvents(eventsByDay.get(day) ?? []);
    const { rows: eventRows, zoneCity } = buildEventRows(events, layovers, trackZone);
    const rows: KeyedRow[] = [...(nightsByDay.get(day) ?? []), ...eventRows];
    if (events.length === 0) rows.push({ kind: "empty", key: `empty:${day}` });

    headerIndices.push(items.length);
    items.push({ kind: "day", key: day, day, dayNumber: getDayNumber(trip, day), zoneCity });
    rows.forEach((row, index) => {
      items.push({ ...row, day, isFirst: index === 0, isLast: index === rows.length - 1 });
    });
  }
  return { items, days, headerIndices };
}
