import { useMemo } from "react";

import type { RowContext } from "@/libs/timeline/describe-plan-row";

import { useFlightStatuses } from "./use-flight-statuses";
import { useNow } from "./use-now";
import { useOfflineDocuments } from "./use-offline-documents";
import { useOpenSavings } from "./use-open-savings";
import { useSyncStatus } from "./use-sync-status";

/** Subscribes once for the whole timeline, so that a row needs no queries of its own. */
export function useRowContext(): RowContext {
  const now = useNow();
  const flightStatuses = useFlightStatuses();
  const savings = useOpenSavings();
  const offlinePlanIds = useOfflineDocuments().planIds;
  const { pendingRecordIds } = useSyncStatus();

  return useMemo(
    () => ({ now, flightStatuses, savings, offlinePlanIds, unsentIds: new Set(pendingRecordIds) }),
    [now, flightStatuses, savings, offlinePlanIds, pendingRecordIds],
  );
}
