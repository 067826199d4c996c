// The only writer of the `records` table: every edit, pull and rejection ends in `rebaseRecords`.
import { and, eq, or, type SQL, sql as sqlFragment } from "drizzle-orm";

import { getRecordKey, getTripId, type RecordAddress, type StoredRecord } from "./collections";
import type { Executor, Transaction } from "./database";
import { listOutboxEntries } from "./outbox";
import { projectRecords, type RecordMap } from "./projection";
import { matchAddresses, matchAnyValue } from "./records";
import { type OutboxEntry, type RecordRow, records } from "./schema";

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
const INSERT_BATCH_SIZE = 500;

export interface ServerUpdate extends RecordAddress {
  /** Null when the server removed the record. */
  record: StoredRecord | null;
}

/** Matches the records that `entries` change directly or through a move, merge, delete or restore. */
function matchAffectedRecords(entries: OutboxEntry[]): SQL | undefined {
  const addresses = entries.flatMap(
    ({ collection, recordId, fields, childRecords }): RecordAddress[] => [
      { collection, id: recordId },
      ...(childRecords ?? []).map((child) => ({
        collection: child.collection,
        id: child.record.id,
      })),
      ...(typeof fields.mergedIntoTripId === "string"
        ? [{ collection, id: fields.mergedIntoTripId }]
        : []),
      ...(typeof fields.planId === "string"
        ? [{ collection: "plans" as const, id: fields.planId }]
        : []),
    ],
  );
  const cascadingEntries = entries.filter(
    ({ operation, fields }) =>
      operation === "update" && (fields.deletedAt || fields.tripId || fields.mergedIntoTripId),
  );
  const cascadingIds = cascadingEntries.map(({ recordId }) => recordId);
  if (cascadingIds.length === 0) return matchAddresses(addresses);
  return or(
    matchAddresses(addresses),
    matchAnyValue(records.visibleTripId, cascadingIds),
    and(
      eq(records.collection, "attachments"),
      matchAnyValue(sqlFragment`json_extract(${records.serverJson}, '$.planId')`, cascadingIds),
    ),
  );
}

function buildRow(
  { collection, id }: RecordAddress,
  serverRecord: StoredRecord | undefined,
  visibleRecord: StoredRecord | undefined,
): RecordRow {
  const serverJson = serverRecord ? JSON.stringify(serverRecord) : null;
  const visibleJson =
    visibleRecord === serverRecord ? serverJson : (JSON.stringify(visibleRecord) ?? null);
  return {
    collection,
    id,
    serverJson,
    serverTripId: serverRecord ? getTripId(collection, serverRecord) : null,
    visibleJson,
    visibleTripId: visibleRecord ? getTripId(collection, visibleRecord) : null,
    isEdited: visibleJson !== serverJson,
  };
}

async function replaceRows(sql: Executor, rows: RecordRow[]): Promise<void> {
  if (rows.length === 0) return;
  await sql.delete(records).where(matchAddresses(rows));
  const remainingRows = rows.filter((row) => row.serverJson ?? row.visibleJson);
  for (let index = 0; index < remainingRows.length; index += INSERT_BATCH_SIZE) {
    await sql.insert(records).values(remainingRows.slice(index, index + INSERT_BATCH_SIZE));
  }
}

/** Stores `serverUpdates`, in order, then recomputes each visible record that may have changed. */
export async function rebaseRecords(
  { sql, changes }: Transaction,
  serverUpdates: ServerUpdate[] = [],
): Promise<void> {
  const entries = await listOutboxEntries(sql, ["pending", "acknowledged"]);
  const storedRows = await sql
    .select()
    .from(records)
    .where(
      or(eq(records.isEdited, true), matchAddresses(serverUpdates), matchAffectedRecords(entries)),
    );

  const previousRows = new Map<string, RecordRow>();
  const serverRecords: RecordMap = new Map();
  for (const row of storedRows) {
    const key = getRecordKey(row.collection, row.id);
    previousRows.set(key, row);
    if (row.serverJson === null) continue;
    const record = JSON.parse(row.serverJson) as StoredRecord;
    serverRecords.set(key, { collection: row.collection, record });
  }
  for (const { collection, id, record } of serverUpdates) {
    if (record) serverRecords.set(getRecordKey(collection, id), { collection, record });
    else serverRecords.delete(getRecordKey(collection, id));
  }

  const visibleRecords = projectRecords(serverRecords, entries);
  const addresses = new Map<string, RecordAddress>(previousRows);
  for (const [key, { collection, record }] of [...serverRecords, ...visibleRecords]) {
    addresses.set(key, { collection, id: record.id });
  }

  const changedRows: RecordRow[] = [];
  for (const [key, address] of addresses) {
    const previousRow = previousRows.get(key);
    const row = buildRow(address, serverRecords.get(key)?.record, visibleRecords.get(key)?.record);
    const isVisibleChange = row.visibleJson !== (previousRow?.visibleJson ?? null);
    if (isVisibleChange || row.serverJson !== previousRow?.serverJson) changedRows.push(row);
    if (isVisibleChange) {
      const tripIds = [row.visibleTripId, previousRow?.visibleTripId ?? null];
      changes.records.push({ collection: row.collection, id: row.id, tripIds });
    }
  }
  await replaceRows(sql, changedRows);
}
