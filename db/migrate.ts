import type { SqlConnection } from "@/libs/services/database";

const STATEMENT_SEPARATOR = "--> statement-breakpoint";

/**
 * Applies the drizzle-kit `migrations` that have not run yet, each in its own transaction.
 * SQLite's `user_version` holds the number applied.
 */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: string[],
): Promise<void> {
  const executeSql = (statement: string) => connection.executeSql(statement.trim(), []);
  const appliedCount = Number((await executeSql("PRAGMA user_version"))[0]?.[0]);

  for (const [index, migration] of migrations.entries()) {
    if (index < appliedCount) continue;
    await executeSql("BEGIN");
    try {
      for (const statement of migration.split(STATEMENT_SEPARATOR)) await executeSql(statement);
      await executeSql(`PRAGMA user_version = ${index + 1}`);
      await executeSql("COMMIT");
    } catch (error) {
      await executeSql("ROLLBACK");
      throw error;
    }
  }
}
