import { and, inArray, or } from "drizzle-orm";

import type { PullResponse } from "@/libs/api/generated";

import { COLLECTIONS, type StoredRecord, TRIP_COLLECTIONS, USER_COLLECTIONS } from "./collections";
import type { Executor, Transaction } from "./database";
import { ACCOUNT_VALUE, CURSOR_VALUE, HAS_PULLED_VALUE, readValue, writeValue } from "./key-values";
import { rebaseRecords, type ServerUpdate } from "./rebase";
import { matchAnyValue } from "./records";
import { records } from "./schema";

interface SyncCursor {
  tripVersions: Record<string, number>;
  userVersion: number;
}

export async function readCursor(sql: Executor): Promise<SyncCursor> {
  return (await readValue<SyncCursor>(sql, CURSOR_VALUE)) ?? { tripVersions: {}, userVersion: 0 };
}

/** Lists the records that `response` removes by name, by trip, or by replacing them with a snapshot. */
async function listRemovals(sql: Executor, response: PullResponse): Promise<ServerUpdate[]> {
  const { removedTripIds, snapshotTripIds, isUserSnapshot, removedRecords } = response;
  const isReplacing = isUserSnapshot || removedTripIds.length + snapshotTripIds.length > 0;
  const replacedRecords = isReplacing
    ? await sql
        .select({ collection: records.collection, id: records.id })
        .from(records)
        .where(
          or(
            and(
              inArray(records.collection, TRIP_COLLECTIONS),
              matchAnyValue(records.serverTripId, [...removedTripIds, ...snapshotTripIds]),
            ),
            isUserSnapshot ? inArray(records.collection, USER_COLLECTIONS) : undefined,
          ),
        )
    : [];
  return [...replacedRecords, ...removedRecords].map(({ collection, id }) => ({
    collection,
    id,
    record: null,
  }));
}

export async function applyPull(transaction: Transaction, response: PullResponse): Promise<void> {
  const removals = await listRemovals(transaction.sql, response);
  const upserts = COLLECTIONS.flatMap((collection) =>
    response[collection].map((record: StoredRecord) => ({ collection, id: record.id, record })),
  );
  await rebaseRecords(transaction, [...removals, ...upserts]);

  const { tripVersions } = await readCursor(transaction.sql);
  for (const tripId of response.removedTripIds) delete tripVersions[tripId];
  for (const trip of response.trips) tripVersions[trip.id] = trip.version;
  await writeValue(transaction, CURSOR_VALUE, { tripVersions, userVersion: response.userVersion });
  await writeValue(transaction, HAS_PULLED_VALUE, true);
  if (response.account) await writeValue(transaction, ACCOUNT_VALUE, response.account);
}
