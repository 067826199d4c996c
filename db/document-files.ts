// Keeps the file store in step with the attachment records.
import type { AttachmentRecord } from "@/libs/api/generated";
import type { PickedFile } from "@/libs/services/file-picker";
import type { FileStore } from "@/libs/services/file-store";

import type { Database } from "./database";
import type { RecordEditor } from "./editor";
import { listOutboxEntries } from "./outbox";
import type { createRecordReader } from "./records";

interface DocumentFilesOptions {
  apiUrl: string;
  database: Database;
  editor: RecordEditor;
  fileStore: FileStore;
  reader: ReturnType<typeof createRecordReader>;
  getToken: () => string | null;
}

export type DocumentDetails = Pick<AttachmentRecord, "planId" | "kind" | "isPrivate">;

export function createDocumentFiles(options: DocumentFilesOptions) {
  const { apiUrl, database, editor, fileStore, reader, getToken } = options;
  /** Files that are in the store before their record is in the database. */
  const importingIds = new Set<string>();
  /** Outlives the records, to tell whether Undo of a plan or trip would bring one back. */
  const seenAttachments = new Map<string, AttachmentRecord>();
  const activeDownloads = new Map<string, Promise<void>>();

  function isRestorable({ id, planId, tripId }: AttachmentRecord, tripIds: Set<string>): boolean {
    if (!tripIds.has(tripId)) return editor.canRestoreRecord("trips", tripId);
    return editor.canRestoreRecord("plans", planId) || editor.canRestoreRecord("attachments", id);
  }

  async function downloadUnlessStored(id: string): Promise<void> {
    if (await fileStore.hasFile(id)) return;
    const token = getToken();
    await fileStore.downloadFile(id, {
      url: `${apiUrl}/attachments/${encodeURIComponent(id)}/content`,
      headers: { Authorization: `Bearer ${token}` },
    });
    // A download that outlasts its session must not leave a file behind the wipe.
    if (getToken() !== token) await fileStore.removeFile(id);
  }

  return {
    /** Copies `file` into the store and queues its upload. Works offline. */
    async attachFile({ uri, ...file }: PickedFile, details: DocumentDetails): Promise<void> {
      const id = editor.createId();
      importingIds.add(id);
      try {
        await fileStore.importFile(id, uri);
        await editor.enqueueUpload({ id, ...file, ...details });
      } finally {
        importingIds.delete(id);
      }
    },

    /** Resolves once the file is stored. Concurrent calls for one `id` share a request. */
    downloadFile(id: string): Promise<void> {
      const download =
        activeDownloads.get(id) ??
        downloadUnlessStored(id).finally(() => activeDownloads.delete(id));
      activeDownloads.set(id, download);
      return download;
    },

    /** Removes each file that has no record, no outbox entry and no Undo that could restore it. */
    async removeOrphanedFiles(): Promise<void> {
      // In this order, a listed file is either still importing or already in the database.
      const storedIds = await fileStore.listFileIds();
      const retainedIds = new Set(importingIds);
      const { trips, attachments, entries } = await database.runQuery(async (sql) => ({
        trips: await reader.listRecords(sql, "trips", {}),
        attachments: await reader.listRecords(sql, "attachments", {}),
        entries: await listOutboxEntries(sql, ["pending", "acknowledged", "rejected"]),
      }));

      for (const { operation, recordId } of entries) {
        if (operation === "upload") retainedIds.add(recordId);
      }
      for (const attachment of attachments) {
        seenAttachments.set(attachment.id, attachment);
        retainedIds.add(attachment.id);
      }
      const tripIds = new Set(trips.map(({ id }) => id));
      for (const attachment of seenAttachments.values()) {
        if (isRestorable(attachment, tripIds)) retainedIds.add(attachment.id);
      }
      for (const id of storedIds) {
        if (!retainedIds.has(id)) await fileStore.removeFile(id);
      }
    },
  };
}
