import { getAirport, searchAirports } from "@/libs/reference/airports";
import { searchCurrencies } from "@/libs/reference/currencies";
import { searchTimezones } from "@/libs/reference/timezones";
import { getZoneAbbreviation } from "@/libs/time/zones";

/** Returns "LIS Lisbon", or the code alone for an airport that is not in the table. */
export function formatAirport(code: string): string {
  return `${code} ${getAirport(code)?.city ?? ""}`.trim();
}

/** An empty `query` lists `suggestedCodes`. Any three letters can be chosen as an unlisted airport. */
export function findAirportOptions(query: string, suggestedCodes: string[]) {
  const airports = query
    ? searchAirports(query)
    : suggestedCodes.flatMap((code) => getAirport(code) ?? []);
  const options = airports.map(({ code, name, country }) => ({
    value: code,
    label: formatAirport(code),
    detail: `${name}, ${country}`,
  }));
  const code = query.toUpperCase();
  const isUnlistedCode = /^[A-Z]{3}$/.test(code) && !getAirport(code);
  return isUnlistedCode
    ? [...options, { value: code, label: `Use ${code}`, detail: "Not in our airport list" }]
    : options;
}

export function findTimezoneOptions(query: string) {
  return searchTimezones(query).map(({ id, city, region }) => ({
    value: id,
    label: city,
    detail: `${region} · ${getZoneAbbreviation(Date.now(), id)}`,
  }));
}

export function findCurrencyOptions(query: string) {
  return searchCurrencies(query).map(({ code, name }) => ({
    value: code,
    label: code,
    detail: name,
  }));
}
