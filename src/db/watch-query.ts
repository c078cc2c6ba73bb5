import type { Database, TableName } from './database';
import type { SqlExecutor } from './sql-executor';

interface QueryObserver<Data> {
  onData: (data: Data) => void;
  onError: (error: unknown) => void;
}

export interface QueryWatcher {
  /** While paused, commits start no read. Resuming reads once, if a commit made the data stale. */
  setPaused(isPaused: boolean): void;
  stop(): void;
}

/** Runs `load` now, and again after each commit that changes a table it has read. */
export function watchQuery<Data>(
  database: Database,
  load: (executor: SqlExecutor) => Promise<Data>,
  { onData, onError }: QueryObserver<Data>,
): QueryWatcher {
  const readTables = new Set<TableName>();
  let isActive = true;
  let isPaused = false;
  let isStale = true;
  let isQueued = false;

  function refreshIfStale(): void {
    // A read that has not started yet will see every commit before it.
    if (!isStale || isPaused || isQueued) return;
    isQueued = true;
    database
      .read((executor) => {
        isQueued = false;
        isStale = false;
        return load(executor);
      }, readTables)
      .then(
        (data) => isActive && onData(data),
        (error: unknown) => isActive && onError(error),
      );
  }

  const unsubscribe = database.subscribe((changedTables) => {
    isStale ||= [...changedTables].some((tableName) => readTables.has(tableName));
    refreshIfStale();
  });
  refreshIfStale();

  return {
    setPaused(shouldPause) {
      isPaused = shouldPause;
      refreshIfStale();
    },
    stop() {
      isActive = false;
      unsubscribe();
    },
  };
}
