import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver, SqlValue } from './sql-driver';

export async function openDeviceSqlDriver(): Promise<SqlDriver> {
  const connection = await openDatabaseAsync('stacktally.db');
  return {
    execute: (sql) => connection.execAsync(sql),
    async query(sql, parameters) {
      const statement = await connection.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<SqlValue[]>([...parameters]);
        return (await result.getAllAsync()) as SqlValue[][];
      } finally {
        // sqlite3_finalize only repeats the statement's error, which is already propagating.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    close: () => connection.closeAsync(),
  };
}
