// One phone's data layer with no user interface. It also runs outside Jest, in e2e/.
import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import type { AxiosAdapter } from "axios";

import type { Collection } from "@/db/collections";
import { type DataStoreOptions, openDataStore } from "@/db/data-store";
import { summarizeOutbox } from "@/db/outbox";
import type { RecordFilter } from "@/db/records";
import { createClient } from "@/libs/api/generated/client";

const MIGRATIONS_DIRECTORY = path.join(__dirname, "../db/migrations");

export function readMigrations(): string[] {
  return readdirSync(MIGRATIONS_DIRECTORY)
    .filter((fileName) => fileName.endsWith(".sql"))
    .sort()
    .map((fileName) => readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName), "utf8"));
}

interface DeviceOptions extends Partial<DataStoreOptions> {
  services: DataStoreOptions["services"];
  adapter: AxiosAdapter;
}

export async function createDevice({ adapter, ...options }: DeviceOptions) {
  const dataStore = await openDataStore({
    client: createClient({ adapter }),
    migrations: readMigrations(),
    createId: randomUUID,
    getNow: () => new Date(),
    onChange: async () => {},
    onWipe: async () => {},
    onUnexpectedError(error) {
      throw error;
    },
    ...options,
  });
  const { database, reader } = dataStore;

  return {
    ...dataStore,
    listRecords: <C extends Collection>(collection: C, filter?: RecordFilter) =>
      database.runQuery((sql) => reader.listRecords(sql, collection, filter)),
    getOutbox: () => database.runQuery(summarizeOutbox),
    /** Sends the outbox, then pulls its result. */
    async syncFully() {
      await dataStore.requestSync();
      await dataStore.requestPull();
    },
  };
}
