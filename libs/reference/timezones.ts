import { memoize } from "@/libs/memoize";
import { loadZoneDatabase } from "@/libs/time/zones";

import { searchAirports } from "./airports";
import { buildSearchIndex, searchIndex } from "./search";

export interface Timezone {
  id: string;
  city: string;
  region: string;
}

/** Returns "Los Angeles" for "America/Los_Angeles". */
export function getTimezoneCity(id: string): string {
  return id.slice(id.lastIndexOf("/") + 1).replaceAll("_", " ");
}

/** Zones in use by a country, which leaves out deprecated aliases. The most populous come first. */
const loadSearchIndex = memoize(() => {
  const database = loadZoneDatabase();
  const ids = new Set(database.countries().flatMap((country) => database.zonesForCountry(country)));
  const getPopulation = (id: string) => database.zone(id)?.population ?? 0;
  const sortedIds = [...ids].sort((left, right) => getPopulation(right) - getPopulation(left));
  return buildSearchIndex([...sortedIds, "UTC"], (id) => [getTimezoneCity(id), id]);
});

/** Also matches cities with an airport, so that "Seattle" finds America/Los_Angeles. */
export function searchTimezones(query: string, limit = 30): Timezone[] {
  const ids = new Set([
    ...searchIndex(loadSearchIndex(), query),
    ...searchAirports(query, limit).map(({ timezone }) => timezone),
  ]);
  return [...ids]
    .slice(0, limit)
    .map((id) => ({ id, city: getTimezoneCity(id), region: id.split("/")[0] ?? id }));
}
