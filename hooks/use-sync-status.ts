import { useQuery } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useCallback } from "react";

import { isOnlineAtom, SYNC_FAILURE_ATOMS } from "@/db/data-store";
import { HAS_PULLED_VALUE } from "@/db/key-values";
import { deleteRejectedEntry, type OutboxSummary, summarizeOutbox } from "@/db/outbox";

import { LOCAL_QUERY_OPTIONS } from "./query-cache";
import { localQueryKeys } from "./query-keys";
import { useDataStore } from "./use-data-store";
import { useValueQuery } from "./use-stored-value";

const EMPTY_SUMMARY: OutboxSummary = { pendingCount: 0, pendingRecordIds: [], rejections: [] };

function getFirstSyncStatus(hasPulled: boolean, hasPullFailed: boolean) {
  if (hasPulled) return "done";
  return hasPullFailed ? "failed" : "loading";
}

export function useSyncStatus() {
  const { atoms, database, requestSync } = useDataStore();
  const isOnline = useAtomValue(isOnlineAtom, { store: atoms });
  const hasPullFailed = useAtomValue(SYNC_FAILURE_ATOMS.pull, { store: atoms });
  const hasPushFailed = useAtomValue(SYNC_FAILURE_ATOMS.push, { store: atoms });
  const hasPulled = useValueQuery<boolean>(HAS_PULLED_VALUE).data ?? false;
  const { data: summary = EMPTY_SUMMARY } = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: localQueryKeys.outbox,
    queryFn: () => database.runQuery(summarizeOutbox),
  });
  const dismissRejection = useCallback(
    (id: string) => database.runTransaction((transaction) => deleteRejectedEntry(transaction, id)),
    [database],
  );

  return {
    ...summary,
    isOnline,
    isRetrying: hasPushFailed && summary.pendingCount > 0,
    firstSync: getFirstSyncStatus(hasPulled, hasPullFailed),
    syncNow: requestSync,
    dismissRejection,
  } as const;
}
