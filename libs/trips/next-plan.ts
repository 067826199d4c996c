import type { FlightStatusRecord, PlanRecord } from "@/libs/api/generated";
import { describeFlight } from "@/libs/flights/describe-flight";
import { getArrival } from "@/libs/flights/flight-ends";
import { formatDay, formatTime } from "@/libs/format/dates";
import { joinFacts } from "@/libs/format/text";
import type { Tone } from "@/libs/theme";
import { countDaysBetween } from "@/libs/time/days";
import { DAY_MS, MINUTE_MS } from "@/libs/time/units";
import { toInstant, toLocalTime } from "@/libs/time/zones";
import { getPhaseLabel } from "@/libs/timeline/describe-event";
import { listPlanEvents, sortDayEvents } from "@/libs/timeline/events";
import { isLeg } from "@/libs/timeline/legs";
import type { PlanEvent } from "@/libs/timeline/types";

import { listConfirmedPlans } from "./trip-dates";

// A timed plan other than a leg stays current for this long after its time.
const GRACE_PERIOD_MS = 30 * MINUTE_MS;

type FlightStatuses = ReadonlyMap<string, FlightStatusRecord>;

function getDayEndTimestamp({ day, timezone }: PlanEvent): number {
  return Date.parse(toInstant(day, "23:59", timezone));
}

function getExpiryTimestamp(event: PlanEvent, statuses: FlightStatuses): number {
  const { plan, phase, time, timestamp } = event;
  const endsAtMs = Date.parse(plan.endsAt);
  if (plan.type === "flight") {
    const status = statuses.get(plan.id);
    if (status?.status === "landed") return 0;
    return getArrival(plan, status).expected?.timestamp ?? Math.max(endsAtMs, timestamp);
  }
  if (plan.type === "train") return endsAtMs;
  // Check-in time is only an opening time, so a check-in stays current for the rest of its day.
  if (plan.type === "hotel" && phase === "start") return getDayEndTimestamp(event);
  if (time) return timestamp + GRACE_PERIOD_MS;
  return getDayEndTimestamp(event);
}

/** An untimed event can happen until its day ends, so that day's timed events come first. */
function getDueTimestamp({ phase, time, timestamp }: PlanEvent): number {
  return time || phase === "end" ? timestamp : timestamp + DAY_MS - 1;
}

/** Returns what the traveler does next. A leg stays current until it arrives. */
export function findNextEvent(
  plans: PlanRecord[],
  statuses: FlightStatuses,
  now: Date,
): PlanEvent | undefined {
  const events = listConfirmedPlans(plans)
    .flatMap(listPlanEvents)
    .filter(({ plan, phase }) => phase === "start" || !isLeg(plan))
    .filter((event) => getExpiryTimestamp(event, statuses) > now.getTime())
    .sort((left, right) => getDueTimestamp(left) - getDueTimestamp(right));
  const [earliest] = events;
  if (earliest?.plan.type !== "hotel" || earliest.phase === "end") return earliest;
  // A check-in that opens before the arrival comes after the transport, as on the timeline.
  const dayEvents = events.filter(({ day }) => day === earliest.day);
  const isOpen = earliest.timestamp + GRACE_PERIOD_MS < now.getTime();
  // Nothing says whether the traveler has checked in, so an open check-in yields to a timed plan.
  const nextTimedEvent = isOpen && dayEvents.find((event) => event !== earliest && event.time);
  return (
    nextTimedEvent ||
    sortDayEvents(dayEvents).find((event) => event === earliest || isLeg(event.plan))
  );
}

function formatRelativeDay({ day, timezone }: PlanEvent, now: Date): string {
  const dayCount = countDaysBetween(toLocalTime(now, timezone).date, day);
  return ["Today", "Tomorrow"][dayCount] ?? formatDay(day, "weekday");
}

export function describeNextEvent(
  event: PlanEvent,
  statuses: FlightStatuses,
  now: Date,
): { text: string; tone: Tone; gate?: string } {
  const schedule = joinFacts(
    [formatRelativeDay(event, now), event.time && formatTime(event.time)],
    ", ",
  );
  const scheduleText = joinFacts([getPhaseLabel(event), schedule]);
  if (event.plan.type !== "flight") return { text: scheduleText, tone: "secondary" };

  const flight = describeFlight(event.plan, statuses.get(event.plan.id), now);
  const hasCountdown = event.time && event.timestamp - now.getTime() < DAY_MS;
  if (flight.state === "cancelled") return { text: flight.sentence, tone: flight.tone };
  const sentence = hasCountdown ? flight.sentence : scheduleText;
  const isLabelNew = flight.state !== "scheduled" && !sentence.startsWith(flight.label);
  const text = joinFacts([sentence, isLabelNew && flight.label]);
  return { text, tone: flight.tone, gate: flight.gate };
}
