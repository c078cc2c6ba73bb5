import { DatabaseSync } from 'node:sqlite';

import type { SqlDriver, SqlValue } from '@/platform/sql/sql-driver';

export function openNodeSqlDriver(path = ':memory:'): SqlDriver {
  const connection = new DatabaseSync(path, { returnArrays: true });
  return {
    execute: async (sql) => connection.exec(sql),
    query: async (sql, parameters) =>
      connection.prepare(sql).all(...parameters) as unknown as SqlValue[][],
    close: async () => connection.close(),
  };
}
