import { useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";

import type { DocumentDetails } from "@/db/document-files";
import type { PickedFile } from "@/libs/services/file-picker";

import { localQueryKeys } from "./query-keys";
import { useDataStore } from "./use-data-store";

/** Returns stable file store operations that also refresh `useOfflineDocuments`. */
export function useDocumentFiles() {
  const { documentFiles } = useDataStore();
  const queryClient = useQueryClient();

  return useMemo(() => {
    const refreshFileIds = () =>
      queryClient.invalidateQueries({ queryKey: localQueryKeys.storedFileIds });
    return {
      attachFile: (file: PickedFile, details: DocumentDetails) =>
        documentFiles.attachFile(file, details).then(refreshFileIds),
      downloadFile: (id: string) => documentFiles.downloadFile(id).then(refreshFileIds),
      removeOrphanedFiles: () => documentFiles.removeOrphanedFiles().then(refreshFileIds),
    };
  }, [documentFiles, queryClient]);
}
