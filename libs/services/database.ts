/** One SQLite connection. Callers serialize transactions. */
export interface SqlConnection {
  /** Runs one statement and returns each row as an array of column values. */
  executeSql(sql: string, params: unknown[]): Promise<unknown[][]>;
}

export type OpenDatabase = () => Promise<SqlConnection>;
