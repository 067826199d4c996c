import { and, eq, gt, inArray, lte } from "drizzle-orm";

import type { Executor, Transaction } from "./database";
import { type NewOutboxEntry, outbox, type OutboxEntry } from "./schema";

type OutboxStatus = OutboxEntry["status"];

/** Oldest first. A negative `limit` means no limit. */
export async function listOutboxEntries(
  sql: Executor,
  statuses: OutboxStatus[],
  limit = -1,
): Promise<OutboxEntry[]> {
  return sql
    .select()
    .from(outbox)
    .where(inArray(outbox.status, statuses))
    .orderBy(outbox.sequence)
    .limit(limit);
}

export async function appendEntry({ sql, changes }: Transaction, entry: NewOutboxEntry) {
  await sql.insert(outbox).values(entry);
  changes.isOutboxChanged = true;
}

/** The entry stays applied to its record until a later pull returns the server's result. */
export async function acknowledgeEntry({ sql, changes }: Transaction, entry: OutboxEntry) {
  await sql.update(outbox).set({ status: "acknowledged" }).where(eq(outbox.id, entry.id));
  changes.isOutboxChanged = true;
}

export async function deleteAcknowledgedEntries({ sql }: Transaction, lastSequence: number) {
  await sql
    .delete(outbox)
    .where(and(eq(outbox.status, "acknowledged"), lte(outbox.sequence, lastSequence)));
}

export async function rejectEntry(
  { sql, changes }: Transaction,
  entry: OutboxEntry,
  errorCode: string,
) {
  await sql.update(outbox).set({ status: "rejected", errorCode }).where(eq(outbox.id, entry.id));
  changes.isOutboxChanged = true;
  if (entry.operation === "update") return;
  // The record will never exist, and one rejection reports its later edits too.
  await sql
    .delete(outbox)
    .where(and(eq(outbox.recordId, entry.recordId), gt(outbox.sequence, entry.sequence)));
}

export async function deleteRejectedEntry({ sql, changes }: Transaction, id: string) {
  await sql.delete(outbox).where(and(eq(outbox.id, id), eq(outbox.status, "rejected")));
  changes.isOutboxChanged = true;
}

export interface OutboxSummary {
  pendingCount: number;
  pendingRecordIds: string[];
  /** Oldest first. Each stays until the traveler dismisses it. */
  rejections: OutboxEntry[];
}

export async function summarizeOutbox(sql: Executor): Promise<OutboxSummary> {
  const pendingRows = await sql
    .select({ recordId: outbox.recordId })
    .from(outbox)
    .where(eq(outbox.status, "pending"));
  return {
    pendingCount: pendingRows.length,
    pendingRecordIds: pendingRows.map(({ recordId }) => recordId),
    rejections: await listOutboxEntries(sql, ["rejected"]),
  };
}
