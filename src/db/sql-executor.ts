import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Clock } from '@/platform/clock/clock';
import type { SqlValue } from '@/platform/sql/sql-driver';

export type RunStatement = (sql: string, parameters: readonly SqlValue[]) => Promise<SqlValue[][]>;

/** What a write needs to identify and date a record. */
export interface WriteContext {
  clock: Clock;
  createUuid: () => string;
  deviceId: string;
}

/** The database, or a transaction that is open on it. Every repository function takes one. */
export interface SqlExecutor extends WriteContext {
  orm: SqliteRemoteDatabase;
  /**
   * Commits when `action` resolves and rolls back when it rejects. Inside a transaction, joins it.
   * `action` must use its argument: the outer database waits until the transaction ends.
   */
  transaction<Result>(action: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  /**
   * Rebuilds the file after the next commit. `secure_delete` misses the copy of a row
   * that SQLite can leave in a page's unused space when it rebalances the table.
   */
  requestCompaction(): void;
}

export function createOrm(runStatement: RunStatement): SqliteRemoteDatabase {
  return drizzle(async (sql, parameters: SqlValue[], method) => {
    try {
      const rows = await runStatement(sql, parameters);
      // For `get`, Drizzle expects the row itself, and undefined when there is none.
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    } catch (error) {
      // Drizzle copies this array into its error message, and parameters can be secrets.
      parameters.fill('[redacted]');
      throw error;
    }
  });
}
