export type SqlParameter = string | number | null;

export type SqlRow = Record<string, unknown>;

/** One SQLite connection. */
export interface Database {
  execute(sql: string, parameters?: SqlParameter[]): Promise<SqlRow[]>;
  /** Rolls back any open transaction. */
  close(): void;
}

/** Access to the app's one database file. */
export interface DatabaseDriver {
  /** Creates the file if it does not exist. */
  openDatabase(): Promise<Database>;
  /** Deletes the file, readable or not. The caller closes its connection first. */
  deleteDatabase(): Promise<void>;
}
