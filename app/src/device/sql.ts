export type SqlValue = string | number | null | Uint8Array;
export type SqlRow = Record<string, SqlValue>;

/** One SQLite connection. `Database` serializes calls and adds transactions. */
export interface SqlConnection {
  /** Runs one statement with positional parameters and returns its rows. */
  execute(sql: string, params: SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface Sql {
  openDatabase(fileName: string): Promise<SqlConnection>;
  /** The database must be closed. Deleting a missing one succeeds. */
  deleteDatabase(fileName: string): Promise<void>;
}
