import { memoize } from "@/libs/memoize";

export interface Airline {
  code: string;
  name: string;
}

const loadAirlines = memoize(() => {
  // Required here to keep the data off the startup path.
  const rows = require("./data/airlines.json") as [string, string][];
  return new Map(rows.map(([code, name]): [string, Airline] => [code, { code, name }]));
});

export function getAirline(code: string | null | undefined): Airline | undefined {
  return code ? loadAirlines().get(code.trim().toUpperCase()) : undefined;
}
