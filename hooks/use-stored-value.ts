import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";

import { type ValueAddress, writeValue } from "@/db/key-values";
import type { ValueScope } from "@/db/schema";

import { getValueQueryOptions } from "./query-cache";
import { useDataStore } from "./use-data-store";

export function useValueQuery<Value>(address: ValueAddress) {
  return useQuery(getValueQueryOptions<Value>(useDataStore().database, address));
}

/** A JSON value that survives a restart. Sign-out deletes it unless `scope` is "device". */
export function useStoredValue<Value>(
  key: string,
  defaultValue: Value,
  scope: ValueScope = "account",
): [value: Value, setValue: (value: Value) => Promise<void>, isLoaded: boolean] {
  const { database } = useDataStore();
  const { data } = useValueQuery<Value>({ scope, key });
  const setValue = useCallback(
    (value: Value) =>
      database.runTransaction((transaction) => writeValue(transaction, { scope, key }, value)),
    [database, scope, key],
  );
  return [data ?? defaultValue, setValue, data !== undefined];
}
