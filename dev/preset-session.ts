import { createDatabase } from "@/db/database";
import { migrateDatabase } from "@/db/migrate";
import bundle from "@/db/migrations/migrations";
import { createSession } from "@/db/session";
import type { Account } from "@/libs/api/generated";
import type { Services } from "@/libs/services";

/** An end-to-end test sets this before the page loads, then waits until it is cleared. */
const testGlobals = globalThis as { WAYLARK_SESSION?: { token: string; account: Account } };

async function doNothing(): Promise<void> {}

/** Stores a test's session before the app first reads the database, which skips Sign-in. */
export function withPresetSession(services: Services): Services {
  async function openDatabase() {
    const connection = await services.openDatabase();
    if (testGlobals.WAYLARK_SESSION) {
      await migrateDatabase(connection, Object.values(bundle.migrations));
      const session = createSession({
        database: createDatabase(connection, doNothing),
        secureStore: services.secureStore,
        fileStore: services.fileStore,
        revokeToken: doNothing,
        onStateChange: doNothing,
        onWipe: doNothing,
      });
      await session.startSession(testGlobals.WAYLARK_SESSION);
      delete testGlobals.WAYLARK_SESSION;
    }
    return connection;
  }
  return { ...services, openDatabase };
}
