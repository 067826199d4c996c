import { buildFlight, buildHotel, buildPlan, buildTrip } from "@/test/factories";

import { describeNextEvent, findNextEvent } from "../next-plan";
import { listRouteStops, projectRoute } from "../route";
import { buildSearchEntries, searchEntries } from "../search";
import { isTripPast } from "../trip-dates";
import { createTripSchema } from "../trip-schema";
import { formatCountdown, formatTripSummary, getTripTag } from "../trip-summary";

const NO_STATUSES = new Map();

describe("isTripPast", () => {
  const openEndedTrip = buildTrip({ endDate: undefined });

  it("is false through the trip's last day", () => {
    expect(isTripPast(buildTrip(), [], new Date("2027-05-08T23:00"))).toBe(false);
    expect(isTripPast(buildTrip(), [], new Date("2027-05-09T00:00"))).toBe(true);
  });

  it.each([buildTrip(), openEndedTrip])("waits for the last arrival (end $endDate)", (trip) => {
    const flight = buildFlight({
      date: "2027-05-08",
      endTime: "23:50",
      endTimezone: "Pacific/Pago_Pago",
    });
    const arrivalMs = Date.parse(flight.endsAt);
    expect(isTripPast(trip, [flight], new Date(arrivalMs - 1))).toBe(false);
    expect(isTripPast(trip, [flight], new Date(arrivalMs + 1))).toBe(true);
  });

  it("ignores cancelled plans", () => {
    const plans = [buildPlan({ date: "2027-06-01", status: "cancelled" })];
    expect(isTripPast(openEndedTrip, plans, new Date("2027-05-20"))).toBe(true);
  });
});

it.each([
  ["2027-04-24", "In 10 days"],
  ["2027-05-03", "Tomorrow"],
  ["2027-05-04", "Today"],
  ["2027-05-06", "Day 3 of 5"],
])("on %s the countdown reads %s", (today, expectedText) => {
  expect(formatCountdown({ trip: buildTrip(), plans: [] }, today)).toBe(expectedText);
});

it.each([
  [[], "No plans yet"],
  [["confirmed", "cancelled", "cancelled"], "1 plan · 2 cancelled"],
  [["cancelled"], "Cancelled"],
])("summarizes plans that are %j as %s", (statuses, expectedText) => {
  const plans = statuses.map((status) => buildPlan({ status }));
  const summary = formatTripSummary({ trip: buildTrip(), plans }, "2027-04-24");
  expect(summary.split(" · ").slice(1).join(" · ")).toBe(expectedText);
});

describe("getTripTag", () => {
  const now = new Date("2027-04-28T12:00:00Z");
  const hotel = buildHotel({ freeCancelUntil: "2027-05-01T17:00:00Z", reviewFields: ["date"] });
  const flight = buildFlight();
  const getLabel = (savings) =>
    getTripTag({ trip: buildTrip(), plans: [hotel, flight] }, new Map(savings), now).label;
  const buildSaving = ({ id }, currency) => [id, { amount: "25", currency, isEstimate: false }];

  it("prefers savings, and sums them", () => {
    expect(getLabel([buildSaving(hotel, "USD"), buildSaving(flight, "USD")])).toBe("$50 to claim");
  });

  it("counts savings in different currencies", () => {
    const savings = [buildSaving(hotel, "EUR"), buildSaving(flight, "USD")];
    expect(getLabel(savings)).toBe("2 savings to claim");
  });

  it("prefers a near deadline to Check details", () => {
    expect(getLabel([])).toBe("Free cancellation ends May 1");
  });
});

describe("findNextEvent", () => {
  const flight = buildFlight({ startTime: "17:00", endTime: "19:00" });
  const hotel = buildHotel();
  const plans = [hotel, flight];

  it("prefers the flight to a check-in that opens earlier", () => {
    expect(findNextEvent(plans, NO_STATUSES, new Date("2027-05-04T08:00Z")).plan).toBe(flight);
  });

  it("keeps a delayed flight until it lands", () => {
    const statuses = new Map([[flight.id, { estArr: "2027-05-04T21:00:00Z" }]]);
    expect(findNextEvent(plans, statuses, new Date("2027-05-04T20:00Z")).plan).toBe(flight);
  });

  it("offers the check-in after an arrival that is later than check-in time", () => {
    const event = findNextEvent(plans, NO_STATUSES, new Date("2027-05-04T18:10Z"));
    expect(event).toMatchObject({ plan: hotel, phase: "start" });
  });

  it("describes a check-out in the hotel's own days", () => {
    const now = new Date("2027-05-07T10:00Z");
    const event = findNextEvent(plans, NO_STATUSES, now);
    expect(describeNextEvent(event, NO_STATUSES, now).text).toMatch(/^Check out · Tomorrow, 11:00/);
  });

  it("skips cancelled plans", () => {
    const cancelledPlans = [buildFlight({ status: "cancelled" })];
    expect(findNextEvent(cancelledPlans, NO_STATUSES, new Date("2027-05-01"))).toBeUndefined();
  });
});

describe("the route", () => {
  const now = new Date("2027-05-01");
  const getRoute = (depAirport, arrAirport) =>
    projectRoute(listRouteStops([buildFlight({ depAirport, arrAirport })], now));

  it("puts the western airport on the left and the northern one higher", () => {
    const [amsterdam, lisbon] = getRoute("AMS", "LIS");
    expect(lisbon.x).toBeLessThan(amsterdam.x);
    expect(amsterdam.y).toBeLessThan(lisbon.y);
  });

  it("crosses the Pacific the short way", () => {
    const [seattle, tokyo] = getRoute("SEA", "NRT");
    expect(tokyo.x).toBeLessThan(seattle.x);
  });

  it("is empty for an unknown airport", () => {
    expect(getRoute("AMS", undefined)).toEqual([]);
  });
});

describe("searchEntries", () => {
  const entries = buildSearchEntries([
    {
      trip: buildTrip({ name: "São Paulo" }),
      plans: [buildFlight({ title: "Flight" }), buildPlan({ confirmationCode: "PP-20417" })],
    },
  ]);

  it.each([
    ["  sao PAULO", ["São Paulo"]],
    ["pp20417", ["Tram 28"]],
    ["PP-20417", ["Tram 28"]],
    ["kl 1579", ["Flight"]],
    ["KL1579", ["Flight"]],
    ["(.*", []],
    [" ", []],
  ])("finds %j", (query, expectedNames) => {
    const names = searchEntries(entries, query).map(({ trip, plan }) => plan?.title ?? trip.name);
    expect(names).toEqual(expectedNames);
  });
});

describe("createTripSchema", () => {
  const parseTrip = (values, plans = []) =>
    createTripSchema(plans).safeParse({
      name: "Lisbon",
      startDate: "2027-05-04",
      endDate: "",
      ...values,
    });

  it.each([
    ["name", "  "],
    ["name", "x".repeat(81)],
    ["startDate", "2027-02-31"],
    ["startDate", "1969-12-31"],
    ["endDate", "2027-05-03"],
    ["endDate", "2029-05-05"],
  ])("refuses %s %j under that field", (field, value) => {
    expect(parseTrip({ [field]: value }).error.issues[0].path).toEqual([field]);
  });

  it("accepts the longest name and dates that the server does", () => {
    expect(parseTrip({ name: "🌍".repeat(80), endDate: "2029-05-04" }).success).toBe(true);
  });

  it("counts the trip's plans toward its length", () => {
    expect(parseTrip({ startDate: "2030-01-01" }, [buildPlan()]).success).toBe(false);
  });
});
