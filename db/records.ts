import { and, eq, isNotNull, or, type SQL, sql as sqlFragment, type SQLWrapper } from "drizzle-orm";

import {
  type Collection,
  type CollectionRecord,
  COLLECTIONS,
  getRecordKey,
  getTripId,
  type RecordAddress,
  type RecordTypes,
  type StoredRecord,
} from "./collections";
import type { Executor } from "./database";
import { records } from "./schema";

export interface RecordFilter {
  tripId?: string;
  id?: string;
}

/** Binds `values` as one JSON parameter, so their number is not limited. */
export function matchAnyValue(column: SQLWrapper, values: string[]): SQL {
  return sqlFragment`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Returns undefined for no `addresses`, which `or` skips. */
export function matchAddresses(addresses: RecordAddress[]): SQL | undefined {
  return or(
    ...COLLECTIONS.map((collection) => {
      const ids = addresses.filter((item) => item.collection === collection).map(({ id }) => id);
      if (ids.length === 0) return undefined;
      return and(eq(records.collection, collection), matchAnyValue(records.id, ids));
    }),
  );
}

async function listRecordJson(
  sql: Executor,
  collection: Collection,
  { tripId, id }: RecordFilter = {},
): Promise<{ id: string; json: string }[]> {
  return sql
    .select({ id: records.id, json: sqlFragment<string>`${records.visibleJson}` })
    .from(records)
    .where(
      and(
        eq(records.collection, collection),
        isNotNull(records.visibleJson),
        tripId === undefined ? undefined : eq(records.visibleTripId, tripId),
        id === undefined ? undefined : eq(records.id, id),
      ),
    )
    .orderBy(records.id);
}

/** Returns a reader that yields the same object for a record until that record changes. */
export function createRecordReader() {
  const parsedRecords = new Map<string, { json: string; record: unknown }>();

  return {
    async listRecords<C extends Collection>(
      sql: Executor,
      collection: C,
      filter?: RecordFilter,
    ): Promise<RecordTypes[C][]> {
      const rows = await listRecordJson(sql, collection, filter);
      return rows.map(({ id, json }) => {
        const key = getRecordKey(collection, id);
        let parsed = parsedRecords.get(key);
        if (parsed?.json !== json) {
          parsed = { json, record: JSON.parse(json) };
          parsedRecords.set(key, parsed);
        }
        return parsed.record as RecordTypes[C];
      });
    },
    clearCache: () => parsedRecords.clear(),
  };
}

export async function findRecord(
  sql: Executor,
  collection: Collection,
  id: string,
): Promise<StoredRecord | undefined> {
  const [row] = await listRecordJson(sql, collection, { id });
  return row && (JSON.parse(row.json) as StoredRecord);
}

/** Lists what a delete of `record` also hides: a trip's plans and attachments, or a plan's attachments. */
export async function listChildRecords(
  sql: Executor,
  { collection, record }: CollectionRecord,
): Promise<CollectionRecord[]> {
  const tripId = getTripId(collection, record);
  if (tripId === null) return [];

  const listTripRecords = async (childCollection: Collection) =>
    (await listRecordJson(sql, childCollection, { tripId })).map(({ json }) => ({
      collection: childCollection,
      record: JSON.parse(json) as StoredRecord,
    }));

  switch (collection) {
    case "trips":
      return [...(await listTripRecords("plans")), ...(await listTripRecords("attachments"))];
    case "plans":
      return (await listTripRecords("attachments")).filter(
        (child) => child.record.planId === record.id,
      );
    default:
      return [];
  }
}
