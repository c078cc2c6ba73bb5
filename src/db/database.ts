import { createEmitter } from '@/platform/emitter';
import { createSerialQueue, type SerialQueue } from '@/platform/serial-queue';
import type { SqlDriver } from '@/platform/sql/sql-driver';
import type { Unsubscribe } from '@/platform/unsubscribe';

import type * as schema from './schema';
import { createOrm, type RunStatement, type SqlExecutor, type WriteContext } from './sql-executor';

export type TableName = keyof typeof schema;

export interface TransactionOptions {
  /** Leaves a requested compaction to the next commit, so that a series of commits needs one. */
  postponesCompaction?: boolean;
}

export interface Database extends SqlExecutor {
  transaction<Result>(
    action: (transaction: SqlExecutor) => Promise<Result>,
    options?: TransactionOptions,
  ): Promise<Result>;
  /** Runs `load` with no write in between, and adds each table that it reads to `readTables`. */
  read<Result>(
    load: (executor: SqlExecutor) => Promise<Result>,
    readTables?: Set<TableName>,
  ): Promise<Result>;
  /** Reports the tables that a transaction wrote, after it commits. */
  subscribe(listener: (changedTables: ReadonlySet<TableName>) => void): Unsubscribe;
  /** Waits for the queued work, then moves the connection to a new object. This one rejects from then on. */
  transferConnection(): Promise<Database>;
  close(): Promise<void>;
}

// Values are always bound parameters, so a statement's text holds only what Drizzle generated.
const READ_TABLE_PATTERN = /\b(?:from|join) "(\w+)"/gi;
const WRITTEN_TABLE_PATTERN = /^\s*(?:insert into|update|delete from) "(\w+)"/i;

export function createDatabase(driver: SqlDriver, context: WriteContext): Database {
  const enqueueTask = createSerialQueue();
  const changes = createEmitter<ReadonlySet<TableName>>();
  let isCompactionRequested = false;
  let isTransferred = false;

  const enqueue: SerialQueue = (task) =>
    enqueueTask(async () => {
      if (isTransferred) throw new Error('The database was used after transferConnection');
      return task();
    });

  function requestCompaction(): void {
    isCompactionRequested = true;
  }

  async function compactIfRequested(): Promise<void> {
    if (!isCompactionRequested) return;
    isCompactionRequested = false;
    // A full disk fails the rebuild, but not the committed save. The next commit tries again.
    await driver.execute('vacuum').catch(requestCompaction);
  }

  /** Gives `action` the connection. The caller must be the queue's running task. */
  async function runExclusively<Result>(
    action: (executor: SqlExecutor) => Promise<Result>,
    inspectStatement: (sql: string) => void,
  ): Promise<Result> {
    let isOpen = true;
    const executor: SqlExecutor = {
      ...context,
      orm: createOrm(async (sql, parameters) => {
        if (!isOpen) throw new Error('The executor was used after its transaction or read ended');
        inspectStatement(sql);
        return driver.query(sql, parameters);
      }),
      transaction: (nestedAction) => nestedAction(executor),
      requestCompaction,
    };
    try {
      return await action(executor);
    } finally {
      isOpen = false;
    }
  }

  async function runTransaction<Result>(
    action: (transaction: SqlExecutor) => Promise<Result>,
    { postponesCompaction = false }: TransactionOptions = {},
  ): Promise<Result> {
    const changedTables = new Set<TableName>();
    const result = await enqueue(async () => {
      await driver.execute('begin immediate');
      try {
        const actionResult = await runExclusively(action, (sql) => {
          const tableName = findWrittenTable(sql);
          if (tableName) changedTables.add(tableName);
        });
        await driver.execute('commit');
        return actionResult;
      } catch (error) {
        // After a full disk SQLite has already rolled back, and `error` is the one to report.
        await driver.execute('rollback').catch(() => undefined);
        throw error;
      }
    });
    if (changedTables.size > 0) changes.emit(changedTables);
    // Queued behind the reads that the change has just started, so screens update first.
    if (isCompactionRequested && !postponesCompaction) {
      enqueue(compactIfRequested).catch(() => undefined);
    }
    return result;
  }

  const runSingleStatement: RunStatement = async (sql, parameters) => {
    const rows = await enqueue(() => driver.query(sql, parameters));
    const tableName = findWrittenTable(sql);
    if (tableName) changes.emit(new Set([tableName]));
    return rows;
  };

  return {
    ...context,
    orm: createOrm(runSingleStatement),
    transaction: runTransaction,
    requestCompaction,
    read: (load, readTables) =>
      enqueue(() =>
        runExclusively(load, (sql) => {
          if (findWrittenTable(sql)) throw new Error('A read cannot write; use a transaction');
          for (const match of sql.matchAll(READ_TABLE_PATTERN)) {
            readTables?.add(match[1] as TableName);
          }
        }),
      ),
    subscribe: changes.subscribe,
    transferConnection: () =>
      enqueue(async () => {
        isTransferred = true;
        return createDatabase(driver, context);
      }),
    close: () => enqueue(() => driver.close()),
  };
}

function findWrittenTable(sql: string): TableName | undefined {
  return WRITTEN_TABLE_PATTERN.exec(sql)?.[1] as TableName | undefined;
}
