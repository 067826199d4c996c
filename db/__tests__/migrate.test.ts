import { readMigrations } from "@/test/create-device";
import { createFakeServices } from "@/test/fake-services";

import { migrateDatabase } from "../migrate";
import bundle from "../migrations/migrations";

const CREATE_NOTES =
  "CREATE TABLE notes (text)--> statement-breakpoint\nINSERT INTO notes VALUES ('kept')";

const openConnection = () => createFakeServices().openDatabase();

it("bundles every migration file, in order", () => {
  expect(Object.values(bundle.migrations)).toEqual(readMigrations());
});

it("applies only new migrations and keeps existing rows", async () => {
  const connection = await openConnection();
  await migrateDatabase(connection, [CREATE_NOTES]);

  await migrateDatabase(connection, [CREATE_NOTES, "ALTER TABLE notes ADD author"]);

  expect(await connection.executeSql("SELECT text, author FROM notes", [])).toEqual([
    ["kept", null],
  ]);
});

it("keeps an unsent edit when the outbox gains child_records", async () => {
  const connection = await openConnection();
  await migrateDatabase(connection, readMigrations().slice(0, 1));
  await connection.executeSql(
    `INSERT INTO outbox (id, edited_at, collection, record_id, operation, fields, derived_fields, status)
     VALUES ('edit-1', '2027-05-01T12:00:00Z', 'trips', 'trip-1', 'update', '{}', '{}', 'pending')`,
    [],
  );

  await migrateDatabase(connection, readMigrations());

  expect(await connection.executeSql("SELECT id, child_records FROM outbox", [])).toEqual([
    ["edit-1", null],
  ]);
});

it("rolls back a failed migration so that it can run again", async () => {
  const connection = await openConnection();
  const failingMigration = `${CREATE_NOTES}--> statement-breakpoint\nINVALID`;
  await expect(migrateDatabase(connection, [failingMigration])).rejects.toThrow();

  await migrateDatabase(connection, [CREATE_NOTES]);

  expect(await connection.executeSql("SELECT text FROM notes", [])).toEqual([["kept"]]);
});
