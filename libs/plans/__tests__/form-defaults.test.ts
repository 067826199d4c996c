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
