import type {
  FlightEventRecord,
  FlightStatusRecord,
  LiveActivityContent,
} from "@/libs/api/generated";

import { buildFlight } from "./factories";

/** KL 1579 leaves AMS at 09:15 (07:15Z) and lands in LIS at 11:20 (10:20Z). */
export const FLIGHT = buildFlight({ id: "flight-1" });
export const TWO_HOURS_BEFORE = new Date("2027-05-04T05:15:00Z");
export const DELAY_OF_45_MINUTES = {
  status: "delayed",
  estDep: "2027-05-04T08:00:00Z",
  estArr: "2027-05-04T10:55:00Z",
} as const;

export function buildFlightStatus(overrides: Partial<FlightStatusRecord> = {}): FlightStatusRecord {
  return {
    id: `status-${overrides.planId ?? FLIGHT.id}`,
    planId: FLIGHT.id,
    status: "scheduled",
    schedDep: FLIGHT.startsAt,
    schedArr: FLIGHT.endsAt,
    checkedAt: "2027-05-04T05:12:00Z",
    isDiverted: false,
    affectedPlans: [],
    refundNotices: [],
    ...overrides,
  };
}

export function buildFlightEvent(overrides: Partial<FlightEventRecord> = {}): FlightEventRecord {
  return {
    id: "event-1",
    planId: FLIGHT.id,
    kind: "delay",
    newValue: DELAY_OF_45_MINUTES.estDep,
    title: "Delayed 45m",
    body: "KL 1579 now departs at {time}.",
    localTime: "10:00",
    isRecovery: false,
    at: "2027-05-04T05:12:00Z",
    ...overrides,
  };
}

export function buildActivityContent(
  overrides: Partial<LiveActivityContent> = {},
): LiveActivityContent {
  const departureMs = Date.parse(FLIGHT.startsAt);
  const arrivalMs = Date.parse(FLIGHT.endsAt);
  const end = { note: "On time", tone: "success" } as const;
  const stage = { tone: "neutral", hasCountdown: true } as const;
  return {
    planId: FLIGHT.id,
    flight: "KL 1579",
    caption: "Seat 14A",
    departure: { ...end, airport: "AMS", timeMs: departureMs, utcOffsetMinutes: 120 },
    arrival: { ...end, airport: "LIS", timeMs: arrivalMs, utcOffsetMinutes: 60 },
    stages: [
      { ...stage, label: "Departs in", summary: "On time", untilMs: departureMs, gate: "D7" },
      {
        ...stage,
        label: "Lands in",
        summary: "In flight",
        untilMs: arrivalMs,
        isAirborne: true,
      },
      { ...stage, label: "Due to land", summary: "Due", hasCountdown: false, isArrival: true },
    ],
    startsAtMs: Date.parse("2027-05-04T03:15:00Z"),
    endsAtMs: Date.parse("2027-05-04T10:50:00Z"),
    hasBoarded: false,
    isFinished: false,
    ...overrides,
  };
}
