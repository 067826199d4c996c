import type { FileStore } from "@/libs/services/file-store";

import {
  applyMutation,
  type AttachmentRecord,
  type Mutation,
  pullChanges,
  type PullRequest,
  type PullResponse,
} from "./generated";
import type { Client } from "./generated/client";

/** Enough for a 10 MB file at 150 kbit/s. */
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

export type AttachmentUpload = Pick<
  AttachmentRecord,
  "id" | "planId" | "kind" | "isPrivate" | "fileName" | "mimeType"
>;

export class MissingFileError extends Error {}

export interface SyncTransport {
  pullChanges(request: PullRequest, signal: AbortSignal): Promise<PullResponse>;
  applyMutation(mutation: Mutation, signal: AbortSignal): Promise<void>;
  /** Throws MissingFileError when the file store has no file for `upload.id`. */
  uploadAttachment(upload: AttachmentUpload, signal: AbortSignal): Promise<void>;
}

export function createSyncTransport(client: Client, fileStore: FileStore): SyncTransport {
  return {
    async pullChanges(body, signal) {
      return (await pullChanges({ client, body, signal, throwOnError: true })).data;
    },

    async applyMutation(body, signal) {
      await applyMutation({ client, body, signal, throwOnError: true });
    },

    async uploadAttachment(upload, signal) {
      if (!(await fileStore.hasFile(upload.id))) {
        throw new MissingFileError(`the file store has no file for attachment ${upload.id}`);
      }
      // The generated function serializes only Blob values, and a phone streams the file by URI.
      const formData = new FormData();
      formData.append("planId", upload.planId);
      formData.append("kind", upload.kind);
      formData.append("isPrivate", String(upload.isPrivate));
      await fileStore.appendToFormData(formData, "file", upload);
      await client.put({
        url: `/attachments/${upload.id}`,
        security: [{ scheme: "bearer", type: "http" }],
        headers: { "Content-Type": "multipart/form-data" },
        body: formData,
        timeout: UPLOAD_TIMEOUT_MS,
        signal,
        throwOnError: true,
      });
    },
  };
}
