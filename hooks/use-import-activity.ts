import { useEffect } from "react";

import { useRecords } from "./use-records";
import { useStoredValue } from "./use-stored-value";

const NO_IDS: string[] = [];

function useFailedImports() {
  const { data: emails = [] } = useRecords("inboundEmails");
  const [seenIds, setSeenIds, isLoaded] = useStoredValue("seenFailedImportIds", NO_IDS);
  const failedIds = emails
    .filter(({ parseStatus }) => parseStatus === "failed")
    .map(({ id }) => id);
  const unseenCount = isLoaded ? failedIds.filter((id) => !seenIds.includes(id)).length : 0;
  return { emails, failedIds, unseenCount, setSeenIds };
}

/** Returns the number of imports that are being read, or failed since the inbox was last open. */
export function useImportActivity(): number {
  const { emails, unseenCount } = useFailedImports();
  return unseenCount + emails.filter(({ parseStatus }) => parseStatus === "queued").length;
}

/** Removes failed imports from `useImportActivity` while the caller is mounted. */
export function useMarkImportsSeen(): void {
  const { failedIds, unseenCount, setSeenIds } = useFailedImports();
  useEffect(() => {
    if (unseenCount > 0) void setSeenIds(failedIds);
  }, [failedIds, unseenCount, setSeenIds]);
}
