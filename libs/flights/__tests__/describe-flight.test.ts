import {
  buildFlightStatus,
  DELAY_OF_45_MINUTES,
  FLIGHT,
  TWO_HOURS_BEFORE,
} from "@/test/flight-factories";

import { describeFlight } from "../describe-flight";

const IN_FLIGHT = "2027-05-04T09:20:00Z";

const describeStatus = (fields, now = TWO_HOURS_BEFORE) =>
  describeFlight(FLIGHT, buildFlightStatus(fields), now);

it.each([
  ["scheduled", { status: undefined }, "Scheduled", "Departs in 2h"],
  ["onTime", {}, "On time", "Departs in 2h"],
  ["delayed", DELAY_OF_45_MINUTES, "Delayed 45m", "Departs in 2h 45m"],
  ["delayed", { status: "delayed" }, "Delayed", "Departs in 2h"],
  ["gateChanged", { gate: "D7", previousGate: "D4" }, "Gate changed", "Departs in 2h"],
  ["boarding", { status: "boarding" }, "Boarding", "Boarding now"],
  ["inFlight", { status: "departed" }, "In flight", "Lands in 5h 5m"],
  ["landed", { status: "landed" }, "Landed", "Landed at 11:20"],
  ["connecting", { status: "landed", connectionPlanId: "leg-2" }, "Connecting", "Landed at 11:20"],
  ["cancelled", { status: "cancelled" }, "Cancelled", "Flight cancelled"],
  [
    "diverted",
    { status: "diverted", isDiverted: true, arrAirport: "FAO" },
    "Diverted to FAO",
    "Diverted to Faro",
  ],
  ["stale", { staleAt: "2027-05-04T05:15:00Z" }, "Updated 3m ago", "Departs in 2h"],
])("describes the %s state", (state, fields, label, sentence) => {
  expect(describeStatus(fields)).toMatchObject({
    state,
    label,
    sentence: expect.stringContaining(sentence),
  });
});

it("calls a flight without a status scheduled, never on time", () => {
  expect(describeFlight(FLIGHT, undefined, TWO_HOURS_BEFORE).label).toBe("Scheduled");
});

it("keeps the booked time beside a changed one, in the airport's zone", () => {
  const { departure, arrival } = describeStatus(DELAY_OF_45_MINUTES);

  expect([departure.bookedTime, departure.expected.time]).toEqual(["09:15", "10:00"]);
  expect([arrival.bookedTime, arrival.expected.time]).toEqual(["11:20", "11:55"]);
});

it("calls a schedule change rescheduled, not delayed", () => {
  expect(describeStatus({ schedDep: "2027-05-04T09:15:00Z" }).label).toBe("Rescheduled");
});

it("shows the arrival's gate after takeoff", () => {
  const description = describeStatus({ status: "departed", gate: "D7", arrGate: "42" }, IN_FLIGHT);

  expect(description).toMatchObject({ gate: "42", gateDirection: "arrival" });
});

it("counts down to landing when the phone went offline before takeoff", () => {
  const description = describeStatus({ status: "boarding", staleAt: FLIGHT.startsAt }, IN_FLIGHT);

  expect(description).toMatchObject({ state: "stale", sentence: "Lands in 1h" });
  expect(description.progress).toBeCloseTo(125 / 185);
});

it("does not claim a takeoff that current data has not reported", () => {
  expect(describeStatus({}, IN_FLIGHT).sentence).toMatch(/^Was due to depart at 0?9:15/);
});

it("stops warning about stale data a day after the flight", () => {
  const fields = { status: "departed", staleAt: FLIGHT.endsAt };

  expect(describeStatus(fields, "2027-05-06T00:00:00Z").state).toBe("scheduled");
});

it("shows no gate for a cancelled booking", () => {
  const plan = { ...FLIGHT, status: "cancelled" };

  const description = describeFlight(plan, buildFlightStatus({ gate: "D7" }), TWO_HOURS_BEFORE);

  expect(description).toMatchObject({ state: "cancelled", gate: undefined });
});

it("has no countdown for a flight without a time", () => {
  const plan = { ...FLIGHT, startTime: undefined, endTime: undefined };

  expect(describeFlight(plan, undefined, TWO_HOURS_BEFORE).sentence).toBe("Departure time not set");
});
