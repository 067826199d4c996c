import { ACCOUNT_ID, buildPlan, buildTrip } from "@/test/factories";

import { listMergeSuggestions, suggestTripDates } from "../suggestions";

const buildTrain = (date, depStation, arrStation) =>
  buildPlan({ type: "train", date, depStation, arrStation });

function buildImportedTrip(plans, overrides = {}) {
  const dates = { startDate: plans[0].date, endDate: plans.at(-1).date };
  return { trip: buildTrip({ source: "email", ...dates, ...overrides }), plans };
}

describe("listMergeSuggestions", () => {
  const toParis = buildTrain("2027-05-04", "London St Pancras", "Paris Gare du Nord");
  const fromParis = buildTrain("2027-05-06", "Paris Gare de Lyon", "Zürich HB");
  const countSuggestions = (...trips) => listMergeSuggestions(trips, ACCOUNT_ID).length;

  it("suggests a trip that leaves from another station of the last city", () => {
    expect(countSuggestions(buildImportedTrip([toParis]), buildImportedTrip([fromParis]))).toBe(1);
  });

  it.each([
    ["leaves from another city", buildTrain("2027-05-06", "Lyon Part-Dieu", "Zürich HB"), {}],
    ["leaves over a week later", buildTrain("2027-05-12", "Paris Est", "Zürich HB"), {}],
    ["belongs to someone else", fromParis, { ownerId: "Ben" }],
  ])("omits a trip that %s", (_, leg, overrides) => {
    expect(
      countSuggestions(buildImportedTrip([toParis]), buildImportedTrip([leg], overrides)),
    ).toBe(0);
  });

  it("omits a trip that leaves from home after a round trip", () => {
    const roundTrip = buildImportedTrip([buildTrain("2027-05-02", "Paris Est", "Reims"), toParis]);
    expect(countSuggestions(roundTrip, buildImportedTrip([fromParis]))).toBe(0);
  });
});

describe("suggestTripDates", () => {
  const plans = [buildPlan({ date: "2027-05-11" }), buildPlan({ date: "2027-05-13" })];

  it("returns the plans' dates after a week of empty days", () => {
    expect(suggestTripDates(buildImportedTrip(plans, { startDate: "2027-05-04" }))).toEqual({
      startDate: "2027-05-11",
      endDate: "2027-05-13",
    });
  });

  it.each([
    ["two empty days", { startDate: "2027-05-09" }],
    ["a trip that was added by hand", { startDate: "2027-05-04", source: "manual" }],
  ])("returns nothing for %s", (_, overrides) => {
    expect(suggestTripDates(buildImportedTrip(plans, overrides))).toBeUndefined();
  });

  it("keeps the days of a cancelled booking", () => {
    const cancelledPlan = buildPlan({ date: "2027-05-04", status: "cancelled" });
    expect(suggestTripDates(buildImportedTrip([cancelledPlan, ...plans]))).toBeUndefined();
  });
});
