import { buildDateLineFlight, buildFlight, buildHotel, buildPlan } from "@/test/factories";

import { describePlanRow } from "../describe-plan-row";
import { getEndEvent, getStartEvent } from "../events";

/** Intl separates "AM" with a narrow no-break space. */
function describeEvent(event, context = {}) {
  const row = describePlanRow(event, {
    now: new Date("2027-05-04T05:00:00Z"),
    flightStatuses: new Map(),
    savings: new Map(),
    offlinePlanIds: new Set(),
    unsentIds: new Set(),
    ...context,
  });
  return JSON.parse(JSON.stringify(row).replaceAll("\u202f", " "));
}

const describeStart = (plan, context?) => describeEvent(getStartEvent(plan), context);
const listTagLabels = (plan, context?) =>
  describeStart(plan, context).tags.map(({ label }) => label);
const withStatus = (plan, status) => ({
  flightStatuses: new Map([[plan.id, { planId: plan.id, affectedPlans: [], ...status }]]),
});

describe("times", () => {
  it("shows Tokyo 17:30 to Seattle 09:25 as 8h 55m on one day", () => {
    const flight = buildFlight({
      timezone: "Asia/Tokyo",
      endTimezone: "America/Los_Angeles",
      date: "2027-03-10",
      startTime: "17:30",
      endTime: "09:25",
      carrierCode: undefined,
      flightNumber: undefined,
    });
    const row = describeStart(flight);
    expect(row).toMatchObject({ time: "5:30 PM", secondLine: "9:25 AM", detail: "8h 55m" });
    expect(row.dayOffset).toBeUndefined();
  });

  it("marks an arrival on the previous day with −1, and names the departure day on it", () => {
    const flight = buildDateLineFlight();
    expect(describeStart(flight).dayOffset).toBe("−1");
    expect(describeEvent(getEndEvent(flight)).detail).toBe("Departs Jun 10 · 10h 10m");
  });

  it("counts the repeated hour of a night train when the clocks go back", () => {
    const train = buildPlan({
      type: "train",
      date: "2027-10-30",
      startTime: "21:40",
      timezone: "Europe/Zurich",
      endDate: "2027-10-31",
      endTime: "07:55",
      endTimezone: "Europe/Vienna",
    });
    expect(describeStart(train).dayOffset).toBe("+1");
    expect(describeEvent(getEndEvent(train)).detail).toBe("11h 15m");
  });

  it.each(["Europe/Kyiv", "Europe/Kiev", "Asia/Kathmandu", "America/Los_Angeles"])(
    "shows a time in %s as it was entered",
    (timezone) => {
      expect(describeStart(buildFlight({ timezone, startTime: "23:30" })).time).toBe("11:30 PM");
    },
  );
});

describe("badges", () => {
  it("has no tag for a flight without live data", () => {
    expect(listTagLabels(buildFlight())).toEqual([]);
  });

  it("shows a delayed flight's new time, booked time and gate", () => {
    const flight = buildFlight();
    const status = { status: "delayed", estDep: "2027-05-04T08:00:00Z", gate: "E8" };
    expect(describeStart(flight, withStatus(flight, status))).toMatchObject({
      time: "10:00 AM",
      bookedTime: "9:15 AM",
      gate: "E8",
      tags: [{ label: "Delayed 45m" }],
    });
  });

  it("shows the arrival's own delay on an arrival row", () => {
    const flight = buildFlight();
    const status = {
      status: "delayed",
      estDep: "2027-05-04T08:00:00Z",
      estArr: "2027-05-04T10:50:00Z",
    };
    const { tags } = describeEvent(getEndEvent(flight), withStatus(flight, status));
    expect(tags).toMatchObject([{ label: "30m late" }]);
  });

  it("shows the duration between the live times on an arrival row", () => {
    const flight = buildFlight();
    const status = { estDep: "2027-05-04T08:00:00Z", estArr: "2027-05-04T10:50:00Z" };
    expect(describeEvent(getEndEvent(flight), withStatus(flight, status)).detail).toBe("2h 50m");
  });

  it.each([
    ["MAD", "Arrival 12:00 PM Madrid time"],
    ["FAO", undefined],
  ])("describes the arrival of a diversion to %s as %p", (arrAirport, expectedText) => {
    const flight = buildFlight();
    const status = {
      status: "diverted",
      isDiverted: true,
      arrAirport,
      estArr: "2027-05-04T10:00:00Z",
    };
    expect(describeStart(flight, withStatus(flight, status)).location).toBe(expectedText);
  });

  it("marks a plan that a delay puts at risk, until the plan is moved", () => {
    const dinner = buildPlan({ startTime: "20:00" });
    const affectedPlans = [{ planId: dinner.id, startsAt: dinner.startsAt }];
    const context = withStatus(buildFlight(), { affectedPlans });
    expect(listTagLabels(dinner, context)).toEqual(["At risk"]);
    expect(listTagLabels(buildPlan({ id: dinner.id, startTime: "21:00" }), context)).toEqual([]);
  });

  it("shows the free-cancellation deadline in the property's zone, until it passes", () => {
    const hotel = buildHotel({ freeCancelUntil: "2027-05-04T23:30:00Z" });
    expect(listTagLabels(hotel)).toEqual(["Free cancellation ends May 5"]);
    expect(listTagLabels(hotel, { now: new Date("2027-05-04T23:30:00Z") })).toEqual([]);
  });

  it("shows an estimated saving as an upper bound", () => {
    const hotel = buildHotel();
    const savings = new Map([[hotel.id, { amount: "48", currency: "EUR", isEstimate: true }]]);
    expect(listTagLabels(hotel, { savings })).toEqual(["Up to €48 to claim"]);
  });

  it("shows only Cancelled on a cancelled plan", () => {
    const hotel = buildHotel({ status: "cancelled", reviewFields: ["date"] });
    expect(listTagLabels(hotel)).toEqual(["Cancelled"]);
  });
});

it("reads as one sentence with every badge", () => {
  const hotel = buildHotel({ confirmationCode: "88213", reviewFields: ["date"] });
  const ids = new Set([hotel.id]);
  expect(describeStart(hotel, { offlinePlanIds: ids, unsentIds: ids }).accessibilityLabel).toBe(
    "Casa do Miradouro, hotel, Check in at 3:00 PM, 4 nights, Check details, confirmation 88213, document saved offline, waiting to sync",
  );
});

describe("where a plan starts", () => {
  it.each([
    ["Paris to Zürich", "Paris Est"],
    ["Paris Est to Zürich HB", undefined],
  ])("names the station once for %s", (title, expectedLocation) => {
    const train = buildPlan({ type: "train", title, depStation: "Paris Est" });
    expect(describeStart(train).location).toBe(expectedLocation);
  });

  it("names a car's pickup location", () => {
    const car = buildPlan({ type: "car", pickupLocation: "Lisbon Airport", carClass: "Compact" });
    expect(describeStart(car).location).toBe("Lisbon Airport");
  });
});
