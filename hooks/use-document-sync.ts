import { useEffect, useEffectEvent, useRef } from "react";

import { createRetryingTask } from "@/db/retrying-task";
import { downloadAll, listUpcomingAttachmentIds } from "@/libs/documents/download-queue";
import { redactError } from "@/libs/redact-error";

import { useDocumentFiles } from "./use-document-files";
import { useOfflineDocuments } from "./use-offline-documents";
import { useRecords } from "./use-records";
import { useServices } from "./use-services";
import { useSyncStatus } from "./use-sync-status";

/** Downloads the documents of upcoming trips and removes the files whose record is gone. */
export function useDocumentSync(): void {
  const { crashReporter, fileStore } = useServices();
  const { downloadFile, removeOrphanedFiles } = useDocumentFiles();
  const { isOnline, rejections } = useSyncStatus();
  const { attachmentIds: storedIds } = useOfflineDocuments();
  const { data: trips } = useRecords("trips");
  const { data: plans } = useRecords("plans");
  const { data: attachments } = useRecords("attachments");
  const requestDownloads = useRef<() => unknown>(null);

  const downloadMissingFiles = useEffectEvent(async (signal: AbortSignal) => {
    if (!isOnline || !trips || !plans || !attachments?.length) return;
    const fileIds = new Set(await fileStore.listFileIds());
    const ids = listUpcomingAttachmentIds({ trips, plans, attachments }, new Date());
    await downloadAll(
      ids.filter((id) => !fileIds.has(id)),
      downloadFile,
      signal,
    );
  });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    requestDownloads.current = createRetryingTask({
      task: () => downloadMissingFiles(signal),
      signal,
      // A failed download is routine on a poor network, and its row stays marked as not offline.
      onError: () => {},
    });
    return () => controller.abort();
  }, []);

  useEffect(() => {
    requestDownloads.current?.();
  }, [isOnline, trips, plans, attachments]);

  // `storedIds` changes with the attachments, and when a download outlasts its record.
  useEffect(() => {
    removeOrphanedFiles().catch((error: unknown) => crashReporter.reportError(redactError(error)));
  }, [storedIds, rejections.length, removeOrphanedFiles, crashReporter]);
}
