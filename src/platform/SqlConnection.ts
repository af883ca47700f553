export type SqlValue = string | number | null;

/** One connection to the app's SQLite database, opened on first use. */
export interface SqlConnection {
  /** Runs one statement and resolves to its rows, with values in column order. */
  execute: (statement: string, parameters: SqlValue[]) => Promise<SqlValue[][]>;
}
