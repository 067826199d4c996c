import { getLocales } from "expo-localization";

import { memoize } from "@/libs/memoize";

import { buildSearchIndex, searchIndex } from "./search";

export interface Currency {
  code: string;
  name: string;
  decimalCount: number;
}

const loadCurrencies = memoize(() => {
  // Required here to keep the data off the startup path.
  const rows = require("./data/currencies.json") as [string, string, number][];
  return new Map(
    rows.map(([code, name, decimalCount]): [string, Currency] => [
      code,
      { code, name, decimalCount },
    ]),
  );
});

const loadSearchIndex = memoize(() =>
  buildSearchIndex([...loadCurrencies().values()], ({ code, name }) => [code, name]),
);

export function getCurrency(code: string): Currency | undefined {
  return loadCurrencies().get(code.trim().toUpperCase());
}

/** An empty `query` returns all currencies, the most used first. */
export function searchCurrencies(query: string): Currency[] {
  return searchIndex(loadSearchIndex(), query);
}

export function getDeviceCurrency(): string {
  return getLocales()[0].currencyCode ?? "USD";
}
