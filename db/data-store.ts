import { isAxiosError } from "axios";
import { atom, createStore } from "jotai/vanilla";

import { getCapabilities, signOut } from "@/libs/api/generated";
import type { Client } from "@/libs/api/generated/client";
import { createSyncTransport } from "@/libs/api/transport";
import type { Services } from "@/libs/services";

import { type ChangeSet, createDatabase } from "./database";
import { createDocumentFiles } from "./document-files";
import { createRecordEditor } from "./editor";
import { CAPABILITIES_VALUE, writeValue } from "./key-values";
import { migrateDatabase } from "./migrate";
import { createRecordReader } from "./records";
import { createSession, type SessionState } from "./session";
import { createSyncEngine, type SyncEngine } from "./sync-engine";

const REQUEST_TIMEOUT_MS = 30_000;

export const sessionAtom = atom<SessionState>({ token: null, isExpired: false });
/** Whether the last attempt in each direction failed. */
export const SYNC_FAILURE_ATOMS = { pull: atom(false), push: atom(false) };
export const isOnlineAtom = atom(true);

export interface DataStoreOptions {
  services: Pick<Services, "apiUrl" | "fileStore" | "openDatabase" | "secureStore">;
  client: Client;
  migrations: string[];
  createId: () => string;
  getNow: () => Date;
  onChange: (changes: ChangeSet) => Promise<void>;
  onWipe: () => Promise<void>;
  /** Receives sync failures that did not come from the network or the server. */
  onUnexpectedError: (error: Error) => void;
}

export type DataStore = Awaited<ReturnType<typeof openDataStore>>;

/** Opens the database and restores the session. Nothing is sent until the first `requestSync`. */
export async function openDataStore(options: DataStoreOptions) {
  const { services, client, createId, getNow } = options;
  const connection = await services.openDatabase();
  await migrateDatabase(connection, options.migrations);

  const database = createDatabase(connection, options.onChange);
  const reader = createRecordReader();
  const atoms = createStore();
  const transport = createSyncTransport(client, services.fileStore);
  let engine: SyncEngine | undefined;
  client.setConfig({ baseURL: services.apiUrl, timeout: REQUEST_TIMEOUT_MS });

  function startEngine(): SyncEngine {
    return createSyncEngine({
      database,
      transport,
      getNow,
      onUnauthorized: () => void session.expireSession(),
      onSuccess: (direction) => atoms.set(SYNC_FAILURE_ATOMS[direction], false),
      onError(error, direction) {
        atoms.set(SYNC_FAILURE_ATOMS[direction], true);
        if (error instanceof Error && !isAxiosError(error)) options.onUnexpectedError(error);
      },
    });
  }

  const session = createSession({
    database,
    secureStore: services.secureStore,
    fileStore: services.fileStore,
    revokeToken: (token) => signOut({ client, auth: token, throwOnError: true }),
    onStateChange(state) {
      engine?.stopSync();
      client.setConfig({ auth: state.token ?? undefined });
      engine = state.token === null ? undefined : startEngine();
      atoms.set(SYNC_FAILURE_ATOMS.pull, false);
      atoms.set(sessionAtom, state);
    },
    onWipe() {
      reader.clearCache();
      return options.onWipe();
    },
  });
  await session.restoreSession();
  const editor = createRecordEditor({
    database,
    createId,
    getNow,
    onEdit: () => void engine?.requestPush(),
  });

  return {
    atoms,
    database,
    reader,
    session,
    editor,
    documentFiles: createDocumentFiles({
      apiUrl: services.apiUrl,
      fileStore: services.fileStore,
      database,
      editor,
      reader,
      getToken: () => atoms.get(sessionAtom).token,
    }),

    requestPull: async () => (await engine?.requestPull()) ?? false,

    /** Sends the outbox and pulls. Resolves to whether both succeeded. */
    async requestSync(): Promise<boolean> {
      atoms.set(SYNC_FAILURE_ATOMS.pull, false);
      return (await engine?.requestSync()) ?? false;
    },

    /** Keeps the stored capabilities when the request fails. */
    async refreshCapabilities(): Promise<void> {
      const { data } = await getCapabilities({ client, throwOnError: false });
      if (!data) return;
      await database.runTransaction((transaction) =>
        writeValue(transaction, CAPABILITIES_VALUE, data),
      );
    },

    stopSync: () => engine?.stopSync(),
  };
}
