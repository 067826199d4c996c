import { isValidTimezone } from "@/libs/time/zones";

import { getAirline } from "../airlines";
import { getAirport, searchAirports } from "../airports";
import { searchCurrencies } from "../currencies";
import airportRows from "../data/airports.json";
import { searchTimezones } from "../timezones";

it.each([
  ["san", "SAN"],
  ["london", "LHR"],
  ["  São  paulo ", "GRU"],
  ["zürich", "ZRH"],
  ["schiphol", "AMS"],
  ["new york", "JFK"],
])("ranks the airport for %p as %s", (query, expected) => {
  expect(searchAirports(query)[0].code).toBe(expected);
});

it("gives an airport's zone whatever the case of its code", () => {
  expect(getAirport(" nrt")?.timezone).toBe("Asia/Tokyo");
});

it("has zone data for every airport", () => {
  expect(airportRows.map((row) => row[4]).filter((zone) => !isValidTimezone(zone))).toEqual([]);
});

it("finds an airline by its code", () => {
  expect(getAirline("kl")?.name).toContain("KLM");
});

it.each([
  ["kyiv", "Europe/Kyiv"],
  ["seattle", "America/Los_Angeles"],
])("finds the zone for %p", (query, expected) => {
  expect(searchTimezones(query)[0].id).toBe(expected);
});

it("finds a currency by its name", () => {
  expect(searchCurrencies("yen")[0]).toMatchObject({ code: "JPY", decimalCount: 0 });
});
