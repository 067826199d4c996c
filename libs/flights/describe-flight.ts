import type { FlightStatusRecord, PlanRecord } from "@/libs/api/generated";
import { formatTime } from "@/libs/format/dates";
import { formatDuration, formatRelativeTime } from "@/libs/format/durations";
import { joinFacts } from "@/libs/format/text";
import { getAirport } from "@/libs/reference/airports";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/libs/time/units";
import { type Instant, toTimestamp } from "@/libs/time/zones";

import { describeFlightEnd, type FlightTone, isLate } from "./describe-flight-end";
import { type FlightEnd, getArrival, getDeparture } from "./flight-ends";

export type FlightState =
  | "scheduled"
  | "onTime"
  | "delayed"
  | "gateChanged"
  | "boarding"
  | "inFlight"
  | "landed"
  | "connecting"
  | "cancelled"
  | "diverted"
  | "stale";

interface FlightSummary {
  state: FlightState;
  tone: FlightTone;
  /** For a tag: "On time", "Delayed 45m". */
  label: string;
  /** What happens next and when: "Departs in 1h 5m". */
  sentence: string;
  /** The line under the sentence: "Delayed 45m · Gate was E8". */
  detail: string;
}

export interface FlightDescription extends FlightSummary {
  /** The gate to go to: the departure's until takeoff, then the arrival's. */
  gate?: string;
  gateDirection: "departure" | "arrival";
  departure: FlightEnd;
  arrival: FlightEnd;
  /** From 0 to 1, and only between takeoff and landing. */
  progress?: number;
  /** "Lands in 7h 25m", on the last day before takeoff. Afterwards `sentence` says it. */
  landingCountdown?: string;
}

interface Flight {
  plan: PlanRecord;
  status?: FlightStatusRecord;
  departure: FlightEnd;
  arrival: FlightEnd;
  nowMs: number;
}

/** Decides the state and wording of a flight for every screen. It needs no network. */
export function describeFlight(
  plan: PlanRecord,
  status: FlightStatusRecord | undefined,
  now: Instant,
): FlightDescription {
  const departure = getDeparture(plan, status);
  const arrival = getArrival(plan, status);
  const flight = { plan, status, departure, arrival, nowMs: toTimestamp(now) };
  const summary = summarizeFlight(flight);
  const isCancelled = summary.state === "cancelled";
  const isArriving = !isCancelled && hasDeparted(flight);

  return {
    ...summary,
    gate: isCancelled ? undefined : (isArriving ? arrival : departure).gate,
    gateDirection: isArriving ? "arrival" : "departure",
    departure,
    arrival,
    progress: isArriving && status?.status !== "landed" ? getProgress(flight) : undefined,
    landingCountdown: isCancelled || isArriving ? undefined : describeLandingCountdown(flight),
  };
}

function summarizeFlight(flight: Flight): FlightSummary {
  const { plan, status, nowMs } = flight;
  if (plan.status === "cancelled") {
    return summarizeCancellation("Booking cancelled", "This flight is no longer tracked");
  }
  if (!status?.status || hasExpired(flight)) {
    const sentence = describeNextStep(flight);
    const detail = "Scheduled · No live status";
    return { state: "scheduled", tone: "secondary", label: "Scheduled", sentence, detail };
  }
  if (status.status === "cancelled") {
    return summarizeCancellation("Flight cancelled", "Contact the airline to rebook");
  }
  if (status.isDiverted) return summarizeDiversion(flight);
  if (status.status === "landed") return summarizeLanding(flight);
  if (status.checkedAt && isStale(flight)) {
    const age = formatRelativeTime(status.checkedAt, nowMs);
    const sentence = describeNextStep(flight);
    const detail = "No recent update · Times may have changed";
    return { state: "stale", tone: "warning", label: `Updated ${age}`, sentence, detail };
  }
  return status.status === "departed" ? summarizeAirborne(flight) : summarizeDeparture(flight);
}

function summarizeCancellation(sentence: string, detail: string): FlightSummary {
  return { state: "cancelled", tone: "danger", label: "Cancelled", sentence, detail };
}

function summarizeDiversion(flight: Flight): FlightSummary {
  const { plan, status, arrival } = flight;
  const code = arrival.airportCode === plan.arrAirport ? undefined : arrival.airportCode;
  const destination = getAirport(code)?.city ?? code;
  const progressText = status?.status === "landed" ? describeLanding(arrival) : undefined;
  return {
    state: "diverted",
    tone: "danger",
    label: code ? `Diverted to ${code}` : "Diverted",
    sentence: destination ? `Diverted to ${destination}` : "Flight diverted",
    detail: joinFacts([progressText, "Ask the airline what’s next"]),
  };
}

function summarizeLanding({ status, arrival }: Flight): FlightSummary {
  const sentence = describeLanding(arrival);
  const detail = describeFlightEnd(arrival).note;
  if (status?.connectionPlanId) {
    const connectionDetail = joinFacts([detail, "Connect to your next flight"]);
    const label = "Connecting";
    return { state: "connecting", tone: "action", label, sentence, detail: connectionDetail };
  }
  const tone = isLate(arrival) ? "danger" : "success";
  return { state: "landed", tone, label: "Landed", sentence, detail };
}

function summarizeAirborne(flight: Flight): FlightSummary {
  const { arrival } = flight;
  const detail = joinFacts(["In flight", describeFlightEnd(arrival).note]);
  return {
    state: "inFlight",
    tone: isLate(arrival) ? "danger" : "success",
    label: isLate(arrival) ? detail : "In flight",
    sentence: describeNextStep(flight),
    detail,
  };
}

function summarizeDeparture(flight: Flight): FlightSummary {
  const { status, departure } = flight;
  const sentence = describeNextStep(flight);
  const gateNote = status?.previousGate ? `Gate was ${status.previousGate}` : undefined;
  const isDelayed = isLate(departure) || departure.condition === "untimedDelay";
  const delayLabel = isLate(departure) ? `Delayed ${formatDuration(departure.delayMs)}` : "Delayed";
  const onTimeLabel = departure.isRescheduled ? "Rescheduled" : "On time";
  const punctuality = isDelayed ? delayLabel : onTimeLabel;
  const detail = joinFacts([punctuality, gateNote]);

  if (status?.status === "boarding") {
    return {
      state: "boarding",
      tone: "action",
      label: "Boarding",
      sentence: "Boarding now",
      detail: joinFacts([sentence, gateNote ?? punctuality]),
    };
  }
  if (isDelayed) return { state: "delayed", tone: "danger", label: delayLabel, sentence, detail };
  if (gateNote) {
    return { state: "gateChanged", tone: "warning", label: "Gate changed", sentence, detail };
  }
  const tone = departure.isRescheduled ? "warning" : "success";
  return { state: "onTime", tone, label: onTimeLabel, sentence, detail };
}

/** The feed never reported the landing, and the flight is long over. */
function hasExpired(flight: Flight): boolean {
  return (
    isStale(flight) && flight.nowMs > (flight.arrival.expected?.timestamp ?? Infinity) + DAY_MS
  );
}

function isStale({ status, nowMs }: Flight): boolean {
  return Boolean(status?.staleAt && toTimestamp(status.staleAt) <= nowMs);
}

/** Without current data, as in airplane mode, the clock decides. */
function hasDeparted(flight: Flight): boolean {
  const phase = flight.status?.status;
  if (phase === "departed" || phase === "diverted" || phase === "landed") return true;
  const departsAtMs = flight.departure.expected?.timestamp ?? Infinity;
  return (!phase || isStale(flight)) && departsAtMs <= flight.nowMs;
}

function describeNextStep(flight: Flight): string {
  const isArriving = hasDeparted(flight);
  const { expected } = isArriving ? flight.arrival : flight.departure;
  if (!expected) return isArriving ? "Arrival time not set" : "Departure time not set";
  const remainingMs = expected.timestamp - flight.nowMs;
  if (remainingMs <= 0) {
    const prefix = remainingMs < -HOUR_MS ? "Was due" : "Due";
    return `${prefix} to ${isArriving ? "land" : "depart"} at ${formatTime(expected.time)}`;
  }
  const countdown = formatDuration(Math.max(remainingMs, MINUTE_MS));
  return `${isArriving ? "Lands" : "Departs"} in ${countdown}`;
}

function describeLandingCountdown({ arrival, nowMs }: Flight): string | undefined {
  const remainingMs = (arrival.expected?.timestamp ?? nowMs) - nowMs;
  const isToday = remainingMs >= MINUTE_MS && remainingMs < DAY_MS;
  return isToday ? `Lands in ${formatDuration(remainingMs)}` : undefined;
}

function describeLanding({ expected }: FlightEnd): string {
  return expected ? `Landed at ${formatTime(expected.time)}` : "Landed";
}

function getProgress({ departure, arrival, nowMs }: Flight): number | undefined {
  const startMs = departure.expected?.timestamp;
  const endMs = arrival.expected?.timestamp;
  if (!startMs || !endMs || endMs <= Math.max(startMs, nowMs)) return undefined;
  return Math.max(0, (nowMs - startMs) / (endMs - startMs));
}
