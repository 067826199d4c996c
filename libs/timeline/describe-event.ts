import type { FlightStatusRecord, PlanRecord } from "@/libs/api/generated";
import { getArrival, getDeparture } from "@/libs/flights/flight-ends";
import { formatDay, formatTime } from "@/libs/format/dates";
import { formatDuration } from "@/libs/format/durations";
import { type Fact, formatCount, joinFacts } from "@/libs/format/text";
import { formatFlightCode } from "@/libs/plans/flight-code";
import { PLAN_TYPES } from "@/libs/plans/plan-types";
import { getAirport } from "@/libs/reference/airports";
import { countDaysBetween } from "@/libs/time/days";

import { getDestinationName, isLeg } from "./legs";
import type { Layover, PlanEvent } from "./types";

/** Returns "Check in", "Return" and the like, for the types whose two rows share a title. */
export function getPhaseLabel({ plan, phase }: PlanEvent): string | undefined {
  if (plan.type !== "hotel" && plan.type !== "car") return undefined;
  return PLAN_TYPES[plan.type][phase === "start" ? "startLabel" : "endLabel"];
}

export function getEventTitle({ plan, phase }: PlanEvent, status?: FlightStatusRecord): string {
  if (phase === "start" || !isLeg(plan)) return plan.title;
  const destination = getDestinationName({
    ...plan,
    arrAirport: status?.arrAirport ?? plan.arrAirport,
  });
  if (!destination) return `Arrival: ${plan.title}`;
  return plan.type === "flight" ? `Land in ${destination}` : `Arrive at ${destination}`;
}

function formatPlanDuration(plan: PlanRecord): string | undefined {
  if (!plan.startTime || !plan.endTime) return undefined;
  return formatDuration(Date.parse(plan.endsAt) - Date.parse(plan.startsAt));
}

function formatLiveDuration(plan: PlanRecord, status: FlightStatusRecord): string | undefined {
  const departure = getDeparture(plan, status).expected;
  const arrival = getArrival(plan, status).expected;
  const durationMs = departure && arrival ? arrival.timestamp - departure.timestamp : 0;
  return durationMs > 0 ? formatDuration(durationMs) : undefined;
}

export function countNights(plan: PlanRecord): number {
  return countDaysBetween(plan.date, plan.endDate ?? plan.date);
}

function listEndFacts({ plan, earlierLeg }: PlanEvent, status?: FlightStatusRecord): Fact[] {
  if (earlierLeg?.startTime) {
    return [`Before your ${formatTime(earlierLeg.startTime)} ${earlierLeg.type}`];
  }
  if (plan.type === "car") return [plan.dropoffLocation ?? plan.pickupLocation];
  if (plan.type === "hotel") return [`After ${formatCount(countNights(plan), "night")}`];
  // Across the date line, the arrival is listed above its own departure.
  const departure = countNights(plan) < 0 && `Departs ${formatDay(plan.date)}`;
  const terminal = status?.arrTerminal && `Terminal ${status.arrTerminal}`;
  return [
    departure,
    terminal,
    status ? formatLiveDuration(plan, status) : formatPlanDuration(plan),
  ];
}

function listStartFacts(plan: PlanRecord): Fact[] {
  const seat = plan.seat && `Seat ${plan.seat}`;
  switch (plan.type) {
    case "flight":
      return [formatFlightCode(plan) || formatPlanDuration(plan)];
    case "train":
      return [seat || joinFacts([plan.operatorName, plan.trainNumber], " ")];
    case "hotel":
      return [countNights(plan) > 0 && formatCount(countNights(plan), "night")];
    case "car":
      return [!plan.pickupLocation && plan.carClass];
    case "restaurant":
      return [plan.travelerCount ? `Table for ${plan.travelerCount}` : plan.address];
    case "activity":
      return [seat || plan.address];
  }
}

/** The timeline names the booked destination's zone, so a diversion to another zone names its own. */
export function describeDivertedArrival(
  plan: PlanRecord,
  status?: FlightStatusRecord,
): string | undefined {
  if (!status?.isDiverted) return undefined;
  const { airportCode, expected } = getArrival(plan, status);
  const airport = getAirport(airportCode);
  const isSameZone = airport?.timezone === (plan.endTimezone ?? plan.timezone);
  if (!airport || !expected || isSameZone) return undefined;
  return `Arrival ${formatTime(expected.time)} ${airport.city} time`;
}

/** Returns where to board a train or pick up a car, unless the title already says so. */
export function getEventLocation({ plan, phase }: PlanEvent): string | undefined {
  const location =
    plan.type === "train" ? plan.depStation : plan.type === "car" && plan.pickupLocation;
  return phase === "start" && location && !plan.title.includes(location) ? location : undefined;
}

/** Returns the line under the title, without the confirmation code. */
export function getEventDetail(event: PlanEvent, status?: FlightStatusRecord): string {
  return joinFacts(
    event.phase === "start" ? listStartFacts(event.plan) : listEndFacts(event, status),
  );
}

/** Uses the live times of both legs, since a delay shortens the layover. */
export function describeLayover(
  { inbound, onward }: Layover,
  statuses: ReadonlyMap<string, FlightStatusRecord>,
): string {
  const arrivalMs = getArrival(inbound, statuses.get(inbound.id)).expected?.timestamp ?? 0;
  const departureMs = getDeparture(onward, statuses.get(onward.id)).expected?.timestamp ?? 0;
  const destination = getDestinationName(inbound);
  if (departureMs < arrivalMs) return `You may miss this connection in ${destination}`;
  const duration = formatDuration(departureMs - arrivalMs);
  return inbound.type === "flight"
    ? `${duration} layover in ${destination}`
    : `${duration} to change at ${destination}`;
}
