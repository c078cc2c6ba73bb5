export type SqlValue = string | number | null;

/** One SQLite connection. Callers serialize access to it. */
export interface SqlDriver {
  /** Runs one or more statements that take no parameters and return no rows. */
  execute(sql: string): Promise<void>;
  /** Runs one statement and returns each row as an array of column values. */
  query(sql: string, parameters: readonly SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}
