import { buildFlight, buildHotel, buildTrip, TRIP_ID } from "@/test/factories";

import { getDependentValues, getNewPlanValues } from "../form-defaults";
import { toFormValues } from "../form-values";

const context = {
  trips: [buildTrip()],
  plans: [
    buildFlight(),
    buildHotel({ currency: "EUR" }),
    buildFlight({
      date: "2027-05-08",
      timezone: "Europe/Lisbon",
      endTimezone: "Europe/Amsterdam",
      endTime: "13:20",
    }),
  ],
};

function getValues(date: string) {
  return getNewPlanValues(context, { tripId: TRIP_ID, date, type: "restaurant" });
}

it.each([
  ["before the outbound flight", "2027-05-03", "Europe/Amsterdam"],
  ["on the day of arrival", "2027-05-04", "Europe/Lisbon"],
  ["on the day of the flight home", "2027-05-08", "Europe/Lisbon"],
  ["after the flight home", "2027-05-09", "Europe/Amsterdam"],
])("defaults to the traveler's zone %s", (_, date, expected) => {
  expect(getValues(date).timezone).toBe(expected);
});

it("defaults to the currency of the nearest plan that has one", () => {
  expect(getValues("2027-05-06").currency).toBe("EUR");
});

describe("on a trip in several currencies", () => {
  const buildTicket = (date, timezone, endTimezone, currency) =>
    buildFlight({ date, endDate: date, timezone, endTimezone, currency });
  const plans = [
    buildTicket("2027-05-04", "Europe/London", "Europe/Paris", "GBP"),
    buildTicket("2027-05-06", "Europe/Paris", "Europe/Zurich", "EUR"),
    buildTicket("2027-05-08", "Europe/Zurich", "Europe/Rome", "CHF"),
  ];
  const tripContext = { trips: [buildTrip()], plans };
  const getParisValues = () =>
    getNewPlanValues(tripContext, { tripId: TRIP_ID, date: "2027-05-04", type: "hotel" });

  it("defaults to the currency of the place, not of the ticket there", () => {
    expect(getParisValues().currency).toBe("EUR");
  });

  it.each([
    ["", "CHF"],
    ["120", "EUR"],
  ])("with the price %j, a later day gives %s", (pricePaid, expected) => {
    const values = { ...getParisValues(), pricePaid };

    expect(getDependentValues(tripContext, values, "date", "2027-05-07").currency).toBe(expected);
  });
});

it("moves a default zone with the day", () => {
  const changes = getDependentValues(context, getValues("2027-05-03"), "date", "2027-05-06");

  expect(changes.timezone).toBe("Europe/Lisbon");
});

it("keeps a chosen zone when the day changes", () => {
  const values = { ...getValues("2027-05-03"), timezone: "Europe/Madrid" };

  expect(getDependentValues(context, values, "date", "2027-05-06").timezone).toBe("Europe/Madrid");
});

it("moves a flight's arrival day with its departure day", () => {
  const values = toFormValues(buildFlight({ endDate: "2027-05-05" }));

  expect(getDependentValues(context, values, "date", "2027-05-10").endDate).toBe("2027-05-11");
});

it("keeps check-out when check-in moves within the stay", () => {
  const values = toFormValues(buildHotel());

  expect(getDependentValues(context, values, "date", "2027-05-05").endDate).toBe("2027-05-08");
});
