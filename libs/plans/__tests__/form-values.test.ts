import { buildFlight, buildHotel } from "@/test/factories";

import { getPlanChanges, toFormValues } from "../form-values";

function editPlan(plan, editedValues) {
  return getPlanChanges({ ...toFormValues(plan), ...editedValues }, plan);
}

it("renames a flight whose title came from its route", () => {
  expect(editPlan(buildFlight(), { arrAirport: "OPO" }).title).toBe("Amsterdam to Porto");
});

it("keeps a title that the traveler chose", () => {
  const flight = buildFlight({ title: "Honeymoon" });

  expect(editPlan(flight, { arrAirport: "OPO" })).toEqual({ arrAirport: "OPO" });
});

it("keeps the deadline's clock time when the plan's zone is corrected", () => {
  const hotel = buildHotel({ freeCancelUntil: "2027-05-02T17:00:00Z" });

  expect(editPlan(hotel, { timezone: "Asia/Tokyo" }).freeCancelUntil).toBe(
    "2027-05-02T09:00:00.000Z",
  );
});

it("moves an end zone that equaled the start zone along with it", () => {
  const hotel = buildHotel({ endTimezone: "Europe/Lisbon" });

  expect(editPlan(hotel, { timezone: "Asia/Tokyo" }).endTimezone).toBeNull();
});

it("drops the coordinates of a replaced address", () => {
  const hotel = buildHotel({ address: "Rua das Flores 12", latitude: 38.7, longitude: -9.1 });

  expect(editPlan(hotel, { address: "Rua Augusta 1" })).toEqual({
    address: "Rua Augusta 1",
    latitude: null,
    longitude: null,
  });
});

it("clears the fields of the previous type", () => {
  const hotel = buildHotel({ roomType: "Double" });

  expect(editPlan(hotel, { type: "restaurant", title: hotel.title })).toEqual({
    type: "restaurant",
    propertyName: null,
    roomType: null,
  });
});
