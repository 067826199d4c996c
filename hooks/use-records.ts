import { queryOptions, useQuery } from "@tanstack/react-query";

import type { Collection } from "@/db/collections";
import type { DataStore } from "@/db/data-store";
import type { RecordFilter } from "@/db/records";

import { LOCAL_QUERY_OPTIONS } from "./query-cache";
import { localQueryKeys } from "./query-keys";
import { useDataStore } from "./use-data-store";

function getRecordsQueryOptions<C extends Collection>(
  { database, reader }: DataStore,
  collection: C,
  filter: RecordFilter,
) {
  return queryOptions({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: localQueryKeys.records(collection, filter),
    queryFn: () => database.runQuery((sql) => reader.listRecords(sql, collection, filter)),
    // The reader keeps identity by id. Structural sharing works by index, and an insert defeats it.
    structuralSharing: false,
  });
}

function getFirstRecord<Item>(items: Item[]): Item | null {
  return items[0] ?? null;
}

/** In id order. A record keeps its identity until it changes, so memoized rows skip rendering. */
export function useRecords<C extends Collection>(collection: C, filter: { tripId?: string } = {}) {
  return useQuery(getRecordsQueryOptions(useDataStore(), collection, filter));
}

/** `data` is null when the record does not exist or `id` is undefined. */
export function useRecord<C extends Collection>(collection: C, id: string | null | undefined) {
  return useQuery({
    ...getRecordsQueryOptions(useDataStore(), collection, { id: id ?? "" }),
    select: getFirstRecord,
  });
}
