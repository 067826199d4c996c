import { openDatabaseAsync, type SQLiteBindValue } from "expo-sqlite";

import type { SqlConnection } from "@/libs/services/database";

export async function openDatabase(): Promise<SqlConnection> {
  const database = await openDatabaseAsync("waylark.db");

  return {
    async executeSql(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync(params as SQLiteBindValue[]);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
