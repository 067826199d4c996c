import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Collection, CollectionRecord, Fields, StoredRecord } from "./collections";

export const records = sqliteTable(
  "records",
  {
    collection: text("collection").$type<Collection>().notNull(),
    id: text("id").notNull(),
    /** The record as last pulled. Null for a record that exists only on this device. */
    serverJson: text("server_json"),
    serverTripId: text("server_trip_id"),
    /** `serverJson` with the outbox applied. Null while an unsent edit deletes the record. */
    visibleJson: text("visible_json"),
    visibleTripId: text("visible_trip_id"),
    /** Whether `visibleJson` differs from `serverJson`. */
    isEdited: integer("is_edited", { mode: "boolean" }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.collection, table.id] }),
    index("records_by_trip").on(table.visibleTripId, table.collection, table.id),
    index("records_by_is_edited").on(table.isEdited),
  ],
);

export const outbox = sqliteTable("outbox", {
  sequence: integer("sequence").primaryKey({ autoIncrement: true }),
  /** The mutation id, which makes a replay idempotent. */
  id: text("id").notNull(),
  editedAt: text("edited_at").notNull(),
  collection: text("collection").$type<Collection>().notNull(),
  recordId: text("record_id").notNull(),
  operation: text("operation", { enum: ["create", "update", "upload"] }).notNull(),
  /** Sent to the server. */
  fields: text("fields", { mode: "json" }).$type<Fields>().notNull(),
  /** Shown until the server sends its own values, and never sent. */
  derivedFields: text("derived_fields", { mode: "json" }).$type<Fields>().notNull(),
  /** The record to show while the server has sent none: set by create, upload and restore. */
  baseRecord: text("base_record", { mode: "json" }).$type<StoredRecord>(),
  /** The plans and attachments that a restore shows with `baseRecord`. */
  childRecords: text("child_records", { mode: "json" }).$type<CollectionRecord[]>(),
  /** The record's title, for the message about a rejection. */
  recordLabel: text("record_label"),
  status: text("status", { enum: ["pending", "acknowledged", "rejected"] }).notNull(),
  errorCode: text("error_code"),
});

export const keyValues = sqliteTable(
  "key_values",
  {
    /** Sign-out deletes the "account" scope and keeps the "device" scope. */
    scope: text("scope", { enum: ["account", "device"] }).notNull(),
    key: text("key").notNull(),
    valueJson: text("value_json").notNull(),
  },
  (table) => [primaryKey({ columns: [table.scope, table.key] })],
);

export type RecordRow = typeof records.$inferSelect;
export type OutboxEntry = typeof outbox.$inferSelect;
export type NewOutboxEntry = typeof outbox.$inferInsert;
export type ValueScope = (typeof keyValues.$inferSelect)["scope"];
