// Predicts what the server will hold once it has applied the outbox.
import {
  type Collection,
  type CollectionRecord,
  type Fields,
  getRecordKey,
  type StoredRecord,
} from "./collections";
import type { OutboxEntry } from "./schema";

export type RecordMap = Map<string, CollectionRecord>;

/** Omits null fields, as the server's responses do. */
export function applyFields(record: StoredRecord, fields: Fields): StoredRecord {
  const entries = Object.entries({ ...record, ...fields }).filter(([, value]) => value != null);
  return Object.fromEntries(entries) as StoredRecord;
}

function getRecord(recordMap: RecordMap, collection: Collection, id: unknown) {
  return recordMap.get(getRecordKey(collection, String(id)))?.record;
}

function patchRecord(recordMap: RecordMap, collection: Collection, id: string, fields: Fields) {
  const record = getRecord(recordMap, collection, id);
  if (!record) return;
  recordMap.set(getRecordKey(collection, id), { collection, record: applyFields(record, fields) });
}

function addMissingRecord(recordMap: RecordMap, { collection, record }: CollectionRecord): void {
  const key = getRecordKey(collection, record.id);
  if (!recordMap.has(key)) recordMap.set(key, { collection, record });
}

function mergeTrips(recordMap: RecordMap, sourceId: string, targetId: string): void {
  for (const { collection, record } of recordMap.values()) {
    if (collection === "plans" && record.tripId === sourceId) {
      patchRecord(recordMap, collection, record.id, { tripId: targetId });
    }
  }
  const trips = [sourceId, targetId].map((id) => getRecord(recordMap, "trips", id));
  const days = trips.flatMap((trip) => [trip?.startDate, trip?.endDate]).filter(Boolean);
  days.sort();
  const endDate = trips.every((trip) => trip?.endDate) ? days.at(-1) : null;
  patchRecord(recordMap, "trips", targetId, { startDate: days[0], endDate });
  recordMap.delete(getRecordKey("trips", sourceId));
}

function applyEntry(recordMap: RecordMap, entry: OutboxEntry): void {
  const { collection, recordId, fields, baseRecord, childRecords } = entry;
  if (baseRecord) addMissingRecord(recordMap, { collection, record: baseRecord });
  for (const child of childRecords ?? []) addMissingRecord(recordMap, child);
  if (entry.operation !== "update") return;
  if (typeof fields.mergedIntoTripId === "string") {
    mergeTrips(recordMap, recordId, fields.mergedIntoTripId);
  } else {
    patchRecord(recordMap, collection, recordId, { ...fields, ...entry.derivedFields });
  }
}

/**
 * Applies `entries`, in order, to `serverRecords` and returns the records that remain visible.
 * `serverRecords` must include the children of each trip or plan that `entries` move, delete or restore.
 */
export function projectRecords(serverRecords: RecordMap, entries: OutboxEntry[]): RecordMap {
  const recordMap = new Map(serverRecords);
  for (const entry of entries) applyEntry(recordMap, entry);

  const visibleRecords: RecordMap = new Map();
  for (const [key, { collection, record }] of recordMap) {
    const plan = collection === "attachments" && getRecord(recordMap, "plans", record.planId);
    const placedRecord = plan ? { ...record, tripId: plan.tripId } : record;
    const isTripChild = collection === "plans" || collection === "attachments";
    const trip = isTripChild && getRecord(recordMap, "trips", placedRecord.tripId);
    const isDeleted = [record, plan, trip].some((candidate) => candidate && candidate.deletedAt);
    if (!isDeleted) visibleRecords.set(key, { collection, record: placedRecord });
  }
  return visibleRecords;
}
