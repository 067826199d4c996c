import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

import type { SqlConnection } from "@/libs/services/database";

import type { Collection } from "./collections";
import type { ValueScope } from "./schema";

export type Executor = Pick<SqliteRemoteDatabase, "select" | "insert" | "update" | "delete">;

/** What one transaction changed, so that only the affected queries run again. */
export interface ChangeSet {
  records: { collection: Collection; id: string; tripIds: (string | null)[] }[];
  values: { scope: ValueScope; key: string; value: unknown }[];
  isOutboxChanged: boolean;
}

export interface Transaction {
  sql: Executor;
  changes: ChangeSet;
}

export interface Database {
  runQuery<Result>(query: (sql: Executor) => Promise<Result>): Promise<Result>;
  /** Resolves after the commit and after the change listener has finished. */
  runTransaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}

export function createDatabase(
  connection: SqlConnection,
  onChange: (changes: ChangeSet) => Promise<void>,
): Database {
  const orm = drizzle(async (statement, params, method) => {
    const rows = await connection.executeSql(statement, params);
    return { rows: (method === "get" ? rows[0] : rows) as unknown[] };
  });

  // There is one connection, so an unqueued statement would run inside another transaction.
  let queueTail: Promise<unknown> = Promise.resolve();
  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    runQuery: (query) => enqueueTask(() => query(orm)),
    async runTransaction(work) {
      const changes: ChangeSet = { records: [], values: [], isOutboxChanged: false };
      const result = await enqueueTask(() => orm.transaction((sql) => work({ sql, changes })));
      await onChange(changes);
      return result;
    },
  };
}
