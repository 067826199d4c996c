import type { FlightStatusRecord, PlanRecord } from "@/libs/api/generated";
import { getAirport } from "@/libs/reference/airports";
import { MINUTE_MS } from "@/libs/time/units";
import { type LocalTime, toLocalTime, toTimestamp } from "@/libs/time/zones";

/** The industry's definition of late. */
export const LATE_THRESHOLD_MS = 15 * MINUTE_MS;

interface FlightEndTime extends LocalTime {
  timestamp: number;
}

/** The departure or the arrival. */
export interface FlightEnd {
  airportCode?: string;
  condition: "unconfirmed" | "confirmed" | "untimedDelay" | "diverted";
  /** The best known time, local to the airport. Undefined when nobody gave one. */
  expected?: FlightEndTime;
  /** The booked "HH:MM", only when `expected` differs from it. */
  bookedTime?: string;
  /** From the airline's current schedule to `expected`. Negative when early. */
  delayMs: number;
  /** The airline's schedule is no longer the booked one. */
  isRescheduled: boolean;
  terminal?: string;
  gate?: string;
}

type Nullable<Fields> = { [Name in keyof Fields]?: Fields[Name] | null };

interface EndSources {
  airportCode: string;
  bookedAt: string;
  bookedTime: string;
  scheduledAt: string;
  estimatedAt: string;
  terminal: string;
  gate: string;
}

function getCondition(status?: FlightStatusRecord): FlightEnd["condition"] {
  if (!status?.status) return "unconfirmed";
  return status.status === "delayed" && !status.estDep ? "untimedDelay" : "confirmed";
}

function buildFlightEnd(
  sources: Nullable<EndSources>,
  timezone: string,
  condition: FlightEnd["condition"],
): FlightEnd {
  const bookedAt = sources.bookedTime ? sources.bookedAt : undefined;
  const scheduledAt = sources.scheduledAt ?? bookedAt;
  const expectedAt = sources.estimatedAt ?? scheduledAt;
  const getOffsetMs = (from?: string | null, to?: string | null) =>
    from && to ? toTimestamp(to) - toTimestamp(from) : 0;
  const isChanged = Math.abs(getOffsetMs(bookedAt, expectedAt)) >= MINUTE_MS;

  return {
    airportCode: sources.airportCode ?? undefined,
    condition,
    expected: expectedAt
      ? { ...toLocalTime(expectedAt, timezone), timestamp: toTimestamp(expectedAt) }
      : undefined,
    bookedTime: (isChanged && sources.bookedTime) || undefined,
    delayMs: getOffsetMs(scheduledAt, expectedAt),
    isRescheduled: Math.abs(getOffsetMs(bookedAt, scheduledAt)) >= LATE_THRESHOLD_MS,
    terminal: sources.terminal ?? undefined,
    gate: sources.gate ?? undefined,
  };
}

export function getDeparture(plan: PlanRecord, status?: FlightStatusRecord): FlightEnd {
  const sources = {
    airportCode: plan.depAirport,
    bookedAt: plan.startsAt,
    bookedTime: plan.startTime,
    scheduledAt: status?.schedDep,
    estimatedAt: status?.estDep,
    terminal: status?.terminal,
    gate: status?.gate,
  };
  return buildFlightEnd(sources, plan.timezone, getCondition(status));
}

export function getArrival(plan: PlanRecord, status?: FlightStatusRecord): FlightEnd {
  const sources = {
    airportCode: status?.arrAirport ?? plan.arrAirport,
    bookedAt: plan.endsAt,
    bookedTime: plan.endTime,
    scheduledAt: status?.schedArr,
    estimatedAt: status?.estArr,
    terminal: status?.arrTerminal,
    gate: status?.arrGate,
  };
  if (status?.isDiverted) {
    const airportTimezone = getAirport(sources.airportCode)?.timezone ?? plan.timezone;
    return buildFlightEnd({ ...sources, bookedTime: null }, airportTimezone, "diverted");
  }
  return buildFlightEnd(sources, plan.endTimezone ?? plan.timezone, getCondition(status));
}
