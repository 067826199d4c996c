import { type Query, QueryClient, queryOptions } from "@tanstack/react-query";

import type { ChangeSet, Database } from "@/db/database";
import { readValue, type ValueAddress } from "@/db/key-values";

import { localQueryKeys } from "./query-keys";

/** A local query runs again only when a transaction changes its result. */
export const LOCAL_QUERY_OPTIONS = { staleTime: Infinity, retry: false } as const;

export function createQueryClient(): QueryClient {
  // Local queries work offline, and an online-only call should fail rather than wait.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false },
      mutations: { networkMode: "always" },
    },
  });
}

export function getValueQueryOptions<Value>(database: Database, address: ValueAddress) {
  return queryOptions({
    ...LOCAL_QUERY_OPTIONS,
    gcTime: Infinity,
    queryKey: localQueryKeys.value(address),
    queryFn: () => database.runQuery((sql) => readValue<Value>(sql, address)),
  });
}

function isQueryAffected(query: Query, changes: ChangeSet): boolean {
  const [, collection, { id, tripId }] = query.queryKey as ReturnType<
    typeof localQueryKeys.records
  >;
  return changes.records.some(
    (change) =>
      change.collection === collection &&
      (id === undefined || change.id === id) &&
      (tripId === undefined || change.tripIds.includes(tripId)),
  );
}

/** Also refetches inactive queries, so that a screen never opens with stale rows. */
export async function refreshQueries(queryClient: QueryClient, changes: ChangeSet): Promise<void> {
  await queryClient.invalidateQueries({
    queryKey: localQueryKeys.allRecords,
    predicate: (query) => isQueryAffected(query, changes),
    refetchType: "all",
  });
  // After the records, so that the first sync is not reported as done while lists are still empty.
  for (const { value, ...address } of changes.values) {
    queryClient.setQueryData(localQueryKeys.value(address), value);
  }
  if (changes.isOutboxChanged) {
    await queryClient.invalidateQueries({ queryKey: localQueryKeys.outbox, refetchType: "all" });
  }
}

/** Drops all cached data except device-scoped values. */
export function resetAccountQueries(queryClient: QueryClient): Promise<void> {
  queryClient.getMutationCache().clear();
  return queryClient.resetQueries({
    predicate: ({ queryKey: [kind, scope] }) => kind !== "values" || scope !== "device",
  });
}
