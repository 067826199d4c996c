import {
  buildDateLineFlight,
  buildFlight,
  buildHotel,
  buildPlan,
  buildTrip,
} from "@/test/factories";

import { buildTimeline } from "../build-timeline";
import { describeDay, describeNight, describeZoneChange } from "../describe-day";
import { describeLayover, getEventDetail, getEventTitle, getPhaseLabel } from "../describe-event";

function describeRow(row) {
  if (row.kind === "night") return describeNight(row.plan, row.day).detail;
  if (row.kind === "layover") return describeLayover(row, new Map());
  if (row.kind === "zone") return describeZoneChange(row.city, row.offsetChangeMinutes);
  if (row.kind === "empty") return "(empty)";
  return [getPhaseLabel(row), getEventTitle(row)].filter(Boolean).join(" ");
}

function listRows(plans, day, trip = buildTrip()) {
  return buildTimeline(trip, plans)
    .items.filter((item) => item.day === day && item.kind !== "day")
    .map(describeRow);
}

function getHeader(plans, day, trip = buildTrip()) {
  const header = buildTimeline(trip, plans).items.find((item) => item.day === day);
  return describeDay(header, "2027-01-10").detail;
}

const buildTrain = (overrides) =>
  buildPlan({
    type: "train",
    title: "Lisbon to Porto",
    date: "2027-05-06",
    depStation: "Lisbon",
    arrStation: "Porto",
    ...overrides,
  });

describe("order within a day", () => {
  it("puts untimed plans first, by sortIndex", () => {
    const plans = [
      buildPlan({ title: "Midnight walk", startTime: "00:00", sortIndex: -5 }),
      buildPlan({ title: "Second", sortIndex: 2 }),
      buildPlan({ title: "First", sortIndex: 1 }),
    ];
    expect(listRows(plans, "2027-05-05")).toEqual(["First", "Second", "Midnight walk"]);
  });

  it("orders timed plans by instant, not by clock time", () => {
    const plans = [
      buildPlan({ title: "Lisbon", startTime: "09:30" }),
      buildPlan({ title: "Madrid", startTime: "10:00", timezone: "Europe/Madrid" }),
    ];
    expect(listRows(plans, "2027-05-05")).toEqual(["Madrid", "Lisbon time, 1h behind", "Lisbon"]);
  });

  it("gives tied plans the same order whatever their input order", () => {
    const plans = [buildPlan({ title: "A" }), buildPlan({ title: "B" })];
    expect(listRows([...plans].reverse(), "2027-05-05")).toEqual(listRows(plans, "2027-05-05"));
  });

  it.each(["Pacific/Auckland", "America/Los_Angeles", "Europe/Kiev", "Asia/Kathmandu"])(
    "keeps an untimed plan in %s on its own date",
    (timezone) => {
      expect(listRows([buildPlan({ timezone })], "2027-05-05")).toEqual(["Tram 28"]);
    },
  );
});

describe("days", () => {
  it("keeps empty days", () => {
    expect(buildTimeline(buildTrip(), []).days).toHaveLength(5);
    expect(listRows([], "2027-05-06")).toEqual(["(empty)"]);
  });

  it.each(["2027-05-01", "2027-05-12"])("shows a plan on %s, outside the trip's dates", (date) => {
    const plans = [buildPlan({ date })];
    expect(listRows(plans, date)).toEqual(["Tram 28"]);
    expect(getHeader(plans, date)).toBe("Outside trip dates");
  });

  it("ends a trip that has no end date with its last plan", () => {
    const trip = buildTrip({ endDate: undefined });
    const plans = [buildHotel({ endDate: "2027-05-10" })];
    expect(buildTimeline(trip, plans).days.at(-1)).toBe("2027-05-10");
    expect(getHeader(plans, "2027-05-10", trip)).toBe("Day 7");
  });

  it("gives each item of a two-year trip with 2,000 plans a unique key", () => {
    const trip = buildTrip({ endDate: "2029-05-04" });
    const { days } = buildTimeline(trip, []);
    const plans = Array.from({ length: 2000 }, (_, index) =>
      buildPlan({ date: days[index % days.length] }),
    );
    const keys = buildTimeline(trip, plans).items.map(({ key }) => key);
    expect(new Set(keys).size).toBe(732 + 2000);
  });
});

describe("stays and cars", () => {
  it("shows check-in, a line for each further night, and check-out", () => {
    const plans = [buildHotel({ title: "Casa", endDate: "2027-05-07" })];
    expect(["04", "05", "06", "07"].map((day) => listRows(plans, `2027-05-${day}`)[0])).toEqual([
      "Check in Casa",
      "Night 2 of 3",
      "Night 3 of 3",
      "Check out Casa",
    ]);
  });

  it("shows a car's pickup and return on their days", () => {
    const plans = [buildPlan({ type: "car", title: "Sixt", endDate: "2027-05-07" })];
    expect(listRows(plans, "2027-05-05")).toEqual(["Pick up Sixt"]);
    expect(listRows(plans, "2027-05-07")).toEqual(["Return Sixt"]);
  });

  it("shows both rows for a car that is returned on the same day", () => {
    const car = buildPlan({ type: "car", title: "Sixt", startTime: "09:00", endTime: "18:00" });
    expect(listRows([car], "2027-05-05")).toEqual(["Pick up Sixt", "Return Sixt"]);
  });

  it("keeps one row for a cancelled stay", () => {
    const { items } = buildTimeline(buildTrip(), [buildHotel({ status: "cancelled" })]);
    expect(items.filter((item) => "plan" in item)).toHaveLength(1);
  });
});

describe("a transfer day", () => {
  const expectedRows = ["Check out Old", "Lisbon to Porto", "Check in New"];
  const buildStays = (times = {}) => [
    buildHotel({ title: "Old", endDate: "2027-05-06", ...times }),
    buildHotel({ title: "New", date: "2027-05-06", ...times }),
  ];

  it.each([
    ["check-in opens before the arrival", { startTime: "16:00", endTime: "19:00" }],
    ["the train leaves before check-out time", { startTime: "07:00", endTime: "10:00" }],
    ["the train has no time", {}],
  ])("is check-out, transport, check-in when %s", (_, times) => {
    expect(listRows([...buildStays(), buildTrain(times)], "2027-05-06")).toEqual(expectedRows);
  });

  it("has that order when the hotels have no times", () => {
    const stays = buildStays({ startTime: undefined, endTime: undefined });
    const train = buildTrain({ startTime: "16:00" });
    expect(listRows([...stays, train], "2027-05-06")).toEqual(expectedRows);
  });

  it.each([
    ["17:30", ["Lisbon to Porto", "Pick up Sixt", "Check in New"]],
    ["21:00", ["Lisbon to Porto", "Check in New", "Pick up Sixt"]],
  ])("orders a car pickup at %s after an arrival at 17:00", (startTime, expected) => {
    const date = "2027-05-06";
    const plans = [
      buildHotel({ title: "New", date }),
      buildTrain({ startTime: "14:00", endTime: "17:00" }),
      buildPlan({ type: "car", title: "Sixt", date, startTime, endDate: "2027-05-08" }),
    ];
    expect(listRows(plans, date)).toEqual(expected);
  });

  it.each([
    ["07:00", /^Before your 7:00\sAM train$/],
    ["16:00", /^After 2 nights$/],
  ])("describes the check-out when the train leaves at %s", (startTime, expected) => {
    const { items } = buildTimeline(buildTrip(), [...buildStays(), buildTrain({ startTime })]);
    const checkOut = items.find(({ phase, plan }) => phase === "end" && plan.title === "Old");
    expect(getEventDetail(checkOut)).toMatch(expected);
  });

  it("does not delay check-in for an evening outing by train", () => {
    const plans = [
      buildHotel({ title: "New", date: "2027-05-06" }),
      buildTrain({ title: "Out", startTime: "18:00", endTime: "18:30" }),
      buildTrain({ title: "Back", startTime: "22:00", depStation: "Porto", arrStation: "Lisbon" }),
    ];
    expect(listRows(plans, "2027-05-06")).toEqual(["Check in New", "Out", "Back"]);
  });

  it("does not delay check-in for a cancelled train", () => {
    const train = buildTrain({ startTime: "18:00", status: "cancelled" });
    const hotel = buildHotel({ title: "New", date: "2027-05-06" });
    expect(listRows([train, hotel], "2027-05-06")[0]).toBe("Check in New");
  });
});

describe("legs", () => {
  const overnightFlight = buildFlight({
    title: "Boston to Lisbon",
    depAirport: "BOS",
    timezone: "America/New_York",
    startTime: "18:30",
    endDate: "2027-05-05",
    endTime: "06:00",
  });
  const buildOnward = (overrides = {}) =>
    buildFlight({
      title: "Lisbon to Faro",
      depAirport: "LIS",
      arrAirport: "FAO",
      timezone: "Europe/Lisbon",
      startTime: "13:00",
      endTime: "13:45",
      ...overrides,
    });

  it("shows an overnight leg's arrival on the next day", () => {
    expect(listRows([overnightFlight], "2027-05-05")).toEqual(["Land in Lisbon"]);
  });

  it("names the zone on the day that starts in it, and not again", () => {
    const plans = [overnightFlight, buildPlan({ date: "2027-05-06", startTime: "10:00" })];
    expect(getHeader(plans, "2027-05-05")).toBe("Day 2 · Lisbon time");
    expect(getHeader(plans, "2027-05-06")).toBe("Day 3");
  });

  it("does not name a zone that has the same clock", () => {
    const flight = buildFlight({ arrAirport: "FCO", endTimezone: "Europe/Rome" });
    expect(listRows([flight], "2027-05-04")).toHaveLength(1);
  });

  it("shows the change of zone and the layover between connecting legs", () => {
    expect(listRows([buildOnward(), buildFlight()], "2027-05-04")).toEqual([
      "Amsterdam to Lisbon",
      "Lisbon time, 1h behind",
      "1h 40m layover in Lisbon",
      "Lisbon to Faro",
    ]);
  });

  it.each([
    ["a return leg", { arrAirport: "AMS" }],
    ["a cancelled leg", { status: "cancelled" }],
    ["a leg from another airport", { depAirport: "OPO" }],
    ["a leg more than a day later", { date: "2027-05-05" }],
  ])("shows no layover before %s", (_, overrides) => {
    const { items } = buildTimeline(buildTrip(), [buildFlight(), buildOnward(overrides)]);
    expect(items.map(({ kind }) => kind)).not.toContain("layover");
  });

  it.each([
    ["2027-05-04T11:30:00Z", "30m layover in Lisbon"],
    ["2027-05-04T12:30:00Z", "You may miss this connection in Lisbon"],
  ])("shortens a layover when the inbound flight lands at %s", (estArr, expectedText) => {
    const inbound = buildFlight();
    const statuses = new Map([[inbound.id, { estArr }]]);
    expect(describeLayover({ inbound, onward: buildOnward() }, statuses)).toBe(expectedText);
  });

  it("lists the onward leg after an arrival that is a day before its departure", () => {
    const trip = buildTrip({ startDate: "2027-06-10", endDate: "2027-06-10" });
    const plans = [
      buildDateLineFlight(),
      buildFlight({
        title: "Los Angeles to Seattle",
        depAirport: "LAX",
        arrAirport: "SEA",
        date: "2027-06-09",
        startTime: "21:30",
        timezone: "America/Los_Angeles",
        endTime: "23:55",
        endTimezone: "America/Los_Angeles",
      }),
    ];

    expect(listRows(plans, "2027-06-09", trip)).toEqual([
      "Land in Los Angeles",
      "2h 50m layover in Los Angeles",
      "Los Angeles to Seattle",
    ]);
    expect(listRows(plans, "2027-06-10", trip)).toEqual(["Tokyo to Los Angeles"]);
  });
});
