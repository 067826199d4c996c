import { memoize } from "@/libs/memoize";

import { buildSearchIndex, searchIndex } from "./search";

export interface Airport {
  code: string;
  name: string;
  city: string;
  /** ISO 3166-1 alpha-2. */
  country: string;
  timezone: string;
  latitude: number;
  longitude: number;
}

type AirportRow = [string, string, string, string, string, number, number];

/** In order of size, largest first. */
const loadAirports = memoize(() => {
  // Required here to keep the data off the startup path.
  const rows = require("./data/airports.json") as AirportRow[];
  return new Map(
    rows.map(([code, name, city, country, timezone, latitude, longitude]): [string, Airport] => [
      code,
      { code, name, city, country, timezone, latitude, longitude },
    ]),
  );
});

const loadSearchIndex = memoize(() =>
  buildSearchIndex([...loadAirports().values()], ({ code, city, name }) => [code, city, name]),
);

export function getAirport(code: string | null | undefined): Airport | undefined {
  return code ? loadAirports().get(code.trim().toUpperCase()) : undefined;
}

export function searchAirports(query: string, limit = 20): Airport[] {
  return query.trim() ? searchIndex(loadSearchIndex(), query).slice(0, limit) : [];
}
