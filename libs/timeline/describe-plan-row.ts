import type { FlightStatusRecord, PlanRecord } from "@/libs/api/generated";
import {
  describeFlight,
  type FlightDescription,
  type FlightState,
} from "@/libs/flights/describe-flight";
import { describeFlightEnd, isLate } from "@/libs/flights/describe-flight-end";
import { formatDay, formatTime } from "@/libs/format/dates";
import { joinFacts } from "@/libs/format/text";
import { countDaysBetween } from "@/libs/time/days";

import {
  describeDivertedArrival,
  getEventDetail,
  getEventLocation,
  getEventTitle,
  getPhaseLabel,
} from "./describe-event";
import { getEndEvent } from "./events";
import { isLeg } from "./legs";
import {
  getDeadlineTag,
  getSavingTag,
  REVIEW_TAG,
  type Saving,
  type TagContent,
} from "./plan-tags";
import type { PlanEvent, PlanPhase } from "./types";

// These describe the departure, so an arrival row shows its own delay instead.
const DEPARTURE_STATES: FlightState[] = ["onTime", "delayed", "gateChanged", "boarding"];

/** The state outside a plan's record that its row shows. Maps and sets are keyed by plan id. */
export interface RowContext {
  now: Date;
  flightStatuses: ReadonlyMap<string, FlightStatusRecord>;
  savings: ReadonlyMap<string, Saving>;
  offlinePlanIds: ReadonlySet<string>;
  unsentIds: ReadonlySet<string>;
}

/** Plain values only, so that equal descriptions mean that the row need not render again. */
export interface PlanRowDescription {
  planId: string;
  type: PlanRecord["type"];
  phase: PlanPhase;
  title: string;
  location?: string;
  detail: string;
  confirmationCode?: string;
  time?: string;
  /** The booked time, when `time` is a different live time. */
  bookedTime?: string;
  /** The end time, or a label such as "Check in". */
  secondLine?: string;
  /** "+1" or "−1" when the end time is on another day. */
  dayOffset?: string;
  gate?: string;
  tags: TagContent[];
  isCancelled: boolean;
  hasOfflineDocument: boolean;
  isUnsent: boolean;
  accessibilityLabel: string;
}

function isAtRisk(plan: PlanRecord, { flightStatuses, now }: RowContext): boolean {
  const startsAtMs = Date.parse(plan.startsAt);
  return (
    Date.parse(plan.endsAt) > now.getTime() &&
    [...flightStatuses.values()].some(({ affectedPlans }) =>
      affectedPlans.some(
        ({ planId, startsAt }) => planId === plan.id && Date.parse(startsAt) === startsAtMs,
      ),
    )
  );
}

function getFlightTag(flight: FlightDescription, phase: PlanPhase): TagContent | undefined {
  const { state, label, tone, arrival } = flight;
  if (state === "scheduled") return undefined;
  if (phase === "start" || !DEPARTURE_STATES.includes(state)) return { label, tone };
  return isLate(arrival) ? { label: describeFlightEnd(arrival).note, tone: "danger" } : undefined;
}

function listTags(
  { plan, phase }: PlanEvent,
  flight: FlightDescription | undefined,
  context: RowContext,
): TagContent[] {
  if (plan.status === "cancelled") return [{ label: "Cancelled", tone: "danger" }];
  const tags: (TagContent | false | undefined)[] = [flight && getFlightTag(flight, phase)];
  if (phase === "start") {
    const saving = context.savings.get(plan.id);
    tags.push(
      isAtRisk(plan, context) && { label: "At risk", tone: "danger", icon: "warning" },
      plan.needsReview && REVIEW_TAG,
      saving && getSavingTag(saving),
      getDeadlineTag(plan, context.now),
    );
  }
  return tags.filter((tag) => tag !== false && tag !== undefined);
}

function formatDayOffset(dayCount: number): string | undefined {
  if (dayCount === 0) return undefined;
  return dayCount > 0 ? `+${dayCount}` : `−${-dayCount}`;
}

function describeTimes(event: PlanEvent, flight?: FlightDescription) {
  const liveEnd = event.phase === "start" ? flight?.departure : flight?.arrival;
  const time = liveEnd?.expected?.time ?? event.time;
  const phaseLabel = getPhaseLabel(event);
  const times = {
    time: time && formatTime(time),
    bookedTime: liveEnd?.bookedTime && formatTime(liveEnd.bookedTime),
    secondLine: phaseLabel,
    dayOffset: undefined,
  };
  const spokenTime = times.time ? `at ${times.time}` : "any time";
  const spokenStart = joinFacts(
    [phaseLabel, spokenTime, times.bookedTime && `instead of ${times.bookedTime}`],
    " ",
  );

  const bookedEnd = getEndEvent(event.plan);
  const endTime = flight?.arrival.expected?.time ?? bookedEnd.time;
  if (phaseLabel || event.phase === "end" || !endTime) return { ...times, spokenText: spokenStart };

  const endDay = flight?.arrival.expected?.date ?? bookedEnd.day;
  const dayOffset = formatDayOffset(countDaysBetween(event.day, endDay));
  const spokenEnd = joinFacts(
    [
      isLeg(event.plan) ? "arrives" : "until",
      formatTime(endTime),
      dayOffset && `on ${formatDay(endDay)}`,
    ],
    " ",
  );
  const spokenText = `${spokenStart}, ${spokenEnd}`;
  return { ...times, secondLine: formatTime(endTime), dayOffset, spokenText };
}

export function describePlanRow(event: PlanEvent, context: RowContext): PlanRowDescription {
  const { plan, phase } = event;
  const status = context.flightStatuses.get(plan.id);
  const flight = plan.type === "flight" ? describeFlight(plan, status, context.now) : undefined;
  const { spokenText, ...times } = describeTimes(event, flight);
  const isStart = phase === "start";
  const showsGate = isStart || flight?.gateDirection === "arrival";
  const row = {
    ...times,
    planId: plan.id,
    type: plan.type,
    phase,
    title: getEventTitle(event, status),
    location: describeDivertedArrival(plan, status) ?? getEventLocation(event),
    detail: getEventDetail(event, status),
    confirmationCode: (isStart && plan.confirmationCode) || undefined,
    gate: showsGate ? flight?.gate : undefined,
    tags: listTags(event, flight, context),
    isCancelled: plan.status === "cancelled" || flight?.state === "cancelled",
    hasOfflineDocument: isStart && context.offlinePlanIds.has(plan.id),
    isUnsent: context.unsentIds.has(plan.id),
  };
  const accessibilityLabel = joinFacts(
    [
      row.title,
      plan.type,
      spokenText,
      row.location,
      row.detail.replaceAll(" · ", ", "),
      row.gate && `gate ${row.gate}`,
      ...row.tags.map(({ label }) => label),
      row.confirmationCode && `confirmation ${row.confirmationCode}`,
      row.hasOfflineDocument && "document saved offline",
      row.isUnsent && "waiting to sync",
    ],
    ", ",
  );
  return { ...row, accessibilityLabel };
}
