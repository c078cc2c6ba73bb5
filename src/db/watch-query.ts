import type { Unsubscribe } from '@/platform/unsubscribe';

import type { Database, TableName } from './database';
import type { SqlExecutor } from './sql-executor';

interface QueryObserver<Data> {
  onData: (data: Data) => void;
  onError: (error: unknown) => void;
}

/** Runs `load` now, and again after each commit that changes a table it has read. */
export function watchQuery<Data>(
  database: Database,
  load: (executor: SqlExecutor) => Promise<Data>,
  { onData, onError }: QueryObserver<Data>,
): Unsubscribe {
  const readTables = new Set<TableName>();
  let isActive = true;
  let isQueued = false;

  function refresh(): void {
    // A read that has not started yet will see every commit before it.
    if (isQueued) return;
    isQueued = true;
    database
      .read((executor) => {
        isQueued = false;
        return load(executor);
      }, readTables)
      .then(
        (data) => isActive && onData(data),
        (error: unknown) => isActive && onError(error),
      );
  }

  const unsubscribe = database.subscribe((changedTables) => {
    if ([...changedTables].some((tableName) => readTables.has(tableName))) refresh();
  });
  refresh();

  return () => {
    isActive = false;
    unsubscribe();
  };
}
