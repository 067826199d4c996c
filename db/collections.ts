import type {
  AttachmentRecord,
  FlightEventRecord,
  FlightStatusRecord,
  InboundEmailRecord,
  InviteRecord,
  NoticeRecord,
  PlanRecord,
  PriceAlertRecord,
  PriceWatchRecord,
  TravelCreditRecord,
  TripRecord,
} from "@/libs/api/generated";

export interface RecordTypes {
  trips: TripRecord;
  plans: PlanRecord;
  attachments: AttachmentRecord;
  notices: NoticeRecord;
  inboundEmails: InboundEmailRecord;
  invites: InviteRecord;
  priceWatches: PriceWatchRecord;
  priceAlerts: PriceAlertRecord;
  travelCredits: TravelCreditRecord;
  flightStatuses: FlightStatusRecord;
  flightEvents: FlightEventRecord;
}

export type Collection = keyof RecordTypes;

/** Versioned per trip. */
export const TRIP_COLLECTIONS = ["trips", "plans", "attachments"] satisfies Collection[];

/** Versioned per user. */
export const USER_COLLECTIONS = [
  "notices",
  "inboundEmails",
  "invites",
  "priceWatches",
  "priceAlerts",
  "travelCredits",
  "flightStatuses",
  "flightEvents",
] satisfies Collection[];

export const COLLECTIONS = [...TRIP_COLLECTIONS, ...USER_COLLECTIONS];

export type Fields = Record<string, unknown>;

/** A record of any collection, as storage and sync handle it. */
export type StoredRecord = Fields & { id: string };

export interface RecordAddress {
  collection: Collection;
  id: string;
}

export interface CollectionRecord {
  collection: Collection;
  record: StoredRecord;
}

export function getRecordKey(collection: Collection, id: string): string {
  return `${collection}/${id}`;
}

export function getTripId(collection: Collection, record: StoredRecord): string | null {
  if (collection === "trips") return record.id;
  return typeof record.tripId === "string" ? record.tripId : null;
}
