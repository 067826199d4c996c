import type { PlanRecord } from "@/libs/api/generated";
import { HOUR_MS } from "@/libs/time/units";

import { arrivesAtOrigin, isConfirmedLeg, isLeg } from "./legs";
import type { PlanEvent } from "./types";

// A car that is picked up this soon after an arrival is waiting at the airport or station.
const MAX_PICKUP_DELAY_MS = 2 * HOUR_MS;

/** A cancelled plan keeps one row, so that it is neither lost nor mistaken for a live booking. */
export function hasEndEvent(plan: PlanRecord): boolean {
  if (plan.status === "cancelled") return false;
  const endsOnAnotherDay = (plan.endDate ?? plan.date) !== plan.date;
  if (plan.type === "car") return endsOnAnotherDay || Boolean(plan.endTime);
  return (isLeg(plan) || plan.type === "hotel") && endsOnAnotherDay;
}

export function getStartEvent(plan: PlanRecord): PlanEvent {
  return {
    plan,
    phase: "start",
    day: plan.date,
    time: plan.startTime ?? undefined,
    timezone: plan.timezone,
    timestamp: Date.parse(plan.startsAt),
  };
}

export function getEndEvent(plan: PlanRecord): PlanEvent {
  return {
    plan,
    phase: "end",
    day: plan.endDate ?? plan.date,
    time: plan.endTime ?? undefined,
    timezone: plan.endTimezone ?? plan.timezone,
    timestamp: Date.parse(plan.endsAt),
  };
}

export function listPlanEvents(plan: PlanRecord): PlanEvent[] {
  return hasEndEvent(plan) ? [getStartEvent(plan), getEndEvent(plan)] : [getStartEvent(plan)];
}

/** The id breaks ties, so that every device shows the same order. */
function compareEvents(left: PlanEvent, right: PlanEvent): number {
  return (
    Number(Boolean(left.time)) - Number(Boolean(right.time)) ||
    (left.time ? left.timestamp - right.timestamp : 0) ||
    Number(left.phase === "start") - Number(right.phase === "start") ||
    left.plan.sortIndex - right.plan.sortIndex ||
    (left.plan.id < right.plan.id ? -1 : 1)
  );
}

function isCheckIn({ plan, phase }: PlanEvent): boolean {
  return plan.type === "hotel" && phase === "start" && plan.status === "confirmed";
}

function isCheckOut({ plan, phase }: PlanEvent): boolean {
  return plan.type === "hotel" && phase === "end";
}

function isPickupOnArrival({ plan, phase, time, timestamp }: PlanEvent, arrival: PlanEvent) {
  const delayMs = timestamp - Date.parse(arrival.plan.endsAt);
  const isPickup = plan.type === "car" && phase === "start" && plan.status === "confirmed";
  return isPickup && Boolean(time) && delayMs <= MAX_PICKUP_DELAY_MS;
}

function attachEarlierLeg(event: PlanEvent, departure?: PlanEvent): PlanEvent {
  const isAfterDeparture = event.time && departure?.time && departure.timestamp < event.timestamp;
  return isCheckOut(event) && isAfterDeparture ? { ...event, earlierLeg: departure.plan } : event;
}

/** Leaves out a leg and its reverse on the same day, which do not change where the traveler stays. */
function listTransfers(events: PlanEvent[]): PlanEvent[] {
  const legs = events.filter(({ plan }) => isConfirmedLeg(plan));
  return legs.filter(
    ({ plan }) =>
      !legs.some((other) => arrivesAtOrigin(plan, other.plan) && arrivesAtOrigin(other.plan, plan)),
  );
}

/** Moves the `isMoved` events that precede the last `isAnchor` event to just after it. */
function moveAfterLast(
  events: PlanEvent[],
  isMoved: (event: PlanEvent) => boolean,
  isAnchor: (event: PlanEvent) => boolean,
): PlanEvent[] {
  const splitIndex = events.map(isAnchor).lastIndexOf(true) + 1;
  const head = events.slice(0, splitIndex);
  return [
    ...head.filter((event) => !isMoved(event)),
    ...head.filter(isMoved),
    ...events.slice(splitIndex),
  ];
}

/**
 * Orders one day: untimed events by `sortIndex`, then timed events by instant. A hotel's times are
 * only bounds, so a check-out moves before the day's transport and a check-in after it.
 */
export function sortDayEvents(events: PlanEvent[]): PlanEvent[] {
  const sortedEvents = [...events].sort(compareEvents);
  if (!events.some(({ plan }) => plan.type === "hotel")) return sortedEvents;

  const transfers = listTransfers(sortedEvents);
  const departures = transfers.filter(({ phase }) => phase === "start");
  const arrivals = transfers.filter(({ plan, phase }) => phase === "end" || !hasEndEvent(plan));
  const withCheckIns = moveAfterLast(
    sortedEvents,
    isCheckIn,
    (event) =>
      arrivals.includes(event) ||
      isCheckOut(event) ||
      arrivals.some((arrival) => isPickupOnArrival(event, arrival)),
  );
  // In reverse order, "after the last departure" is "before the first departure".
  return moveAfterLast(withCheckIns.reverse(), isCheckOut, (event) => departures.includes(event))
    .reverse()
    .map((event) => attachEarlierLeg(event, departures[0]));
}
