import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { LOCAL_QUERY_OPTIONS } from "./query-cache";
import { localQueryKeys } from "./query-keys";
import { useRecords } from "./use-records";
import { useServices } from "./use-services";

/** The attachments whose complete file is on the phone, and the plans that have one. */
export function useOfflineDocuments() {
  const { fileStore } = useServices();
  const { data: attachments } = useRecords("attachments");
  const { data: storedFileIds } = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: localQueryKeys.storedFileIds,
    queryFn: () => fileStore.listFileIds(),
  });

  return useMemo(() => {
    const fileIds = new Set(storedFileIds);
    const storedAttachments = attachments?.filter(({ id }) => fileIds.has(id)) ?? [];
    return {
      attachmentIds: new Set(storedAttachments.map(({ id }) => id)),
      planIds: new Set(storedAttachments.map(({ planId }) => planId)),
    };
  }, [attachments, storedFileIds]);
}
