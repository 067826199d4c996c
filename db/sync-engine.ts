import { getErrorCode, getErrorStatus, isRetryableError } from "@/libs/api/errors";
import type { Mutation } from "@/libs/api/generated";
import { type AttachmentUpload, MissingFileError, type SyncTransport } from "@/libs/api/transport";

import { applyPull, readCursor } from "./apply-pull";
import type { Database, Transaction } from "./database";
import {
  acknowledgeEntry,
  deleteAcknowledgedEntries,
  listOutboxEntries,
  rejectEntry,
} from "./outbox";
import { rebaseRecords } from "./rebase";
import { createRetryingTask } from "./retrying-task";
import type { OutboxEntry } from "./schema";

type SyncDirection = "pull" | "push";

interface SyncEngineOptions {
  database: Database;
  transport: SyncTransport;
  getNow: () => Date;
  /** Called once, after the engine has stopped. The outbox is kept. */
  onUnauthorized: () => void;
  onError: (error: unknown, direction: SyncDirection) => void;
  onSuccess: (direction: SyncDirection) => void;
}

export type SyncEngine = ReturnType<typeof createSyncEngine>;

/** Pulls and pushes run independently, so that a large upload does not delay incoming changes. */
export function createSyncEngine(options: SyncEngineOptions) {
  const { database, transport, getNow } = options;
  const controller = new AbortController();
  const { signal } = controller;

  /** A response that arrives after sign-out must not write into the wiped database. */
  function commitUnlessStopped(work: (transaction: Transaction) => Promise<void>): Promise<void> {
    return database.runTransaction(async (transaction) => {
      if (!signal.aborted) await work(transaction);
    });
  }

  async function pullOnce(): Promise<void> {
    // Only a pull that starts after an acknowledgement is certain to include that edit.
    const { cursor, acknowledgedEntries } = await database.runQuery(async (sql) => ({
      cursor: await readCursor(sql),
      acknowledgedEntries: await listOutboxEntries(sql, ["acknowledged"]),
    }));
    const response = await transport.pullChanges(cursor, signal);
    await commitUnlessStopped(async (transaction) => {
      await deleteAcknowledgedEntries(transaction, acknowledgedEntries.at(-1)?.sequence ?? 0);
      await applyPull(transaction, response);
    });
    options.onSuccess("pull");
  }

  function sendEntry(entry: OutboxEntry): Promise<void> {
    const { id, editedAt, collection, operation, recordId, fields } = entry;
    if (operation === "upload") {
      return transport.uploadAttachment({ ...fields, id: recordId } as AttachmentUpload, signal);
    }
    const change = { collection, operation, recordId, fields } as Mutation["change"];
    return transport.applyMutation(
      { id, editedAt, sentAt: getNow().toISOString(), change },
      signal,
    );
  }

  async function pushEntry(entry: OutboxEntry): Promise<void> {
    try {
      await sendEntry(entry);
    } catch (error) {
      const isFileMissing = error instanceof MissingFileError;
      if (!isFileMissing && (isRetryableError(error) || getErrorStatus(error) === 401)) throw error;
      return commitUnlessStopped(async (transaction) => {
        await rejectEntry(transaction, entry, isFileMissing ? "file_missing" : getErrorCode(error));
        await rebaseRecords(transaction);
      });
    }
    await commitUnlessStopped((transaction) => acknowledgeEntry(transaction, entry));
  }

  async function drainOutbox(): Promise<void> {
    let sentCount = 0;
    while (!signal.aborted) {
      const [entry] = await database.runQuery((sql) => listOutboxEntries(sql, ["pending"], 1));
      if (!entry) break;
      await pushEntry(entry);
      sentCount += 1;
    }
    options.onSuccess("push");
    if (sentCount > 0) void requestPull();
  }

  function handleError(error: unknown, direction: SyncDirection): void {
    if (getErrorStatus(error) !== 401) return options.onError(error, direction);
    controller.abort();
    options.onUnauthorized();
  }

  const requestPull = createRetryingTask({
    task: pullOnce,
    signal,
    onError: (error) => handleError(error, "pull"),
  });
  const requestPush = createRetryingTask({
    task: drainOutbox,
    signal,
    onError: (error) => handleError(error, "push"),
  });

  return {
    requestPull,
    requestPush,
    /** Resolves to whether both directions succeeded. */
    async requestSync(): Promise<boolean> {
      const results = await Promise.all([requestPull(), requestPush()]);
      return results.every(Boolean);
    },
    stopSync: () => controller.abort(),
  };
}
