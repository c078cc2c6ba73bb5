import { and, eq } from 'drizzle-orm';

import { DuplicateError } from '@/domain/errors';
import type { Connection, ConnectionInput } from '@/domain/records/connection';

import { deleteRecords } from '../records/delete-records';
import { countRecords, findRecord, listRecords, matchParent } from '../records/read-records';
import { createRecord, updateRecord } from '../records/write-records';
import { connections, instances } from '../schema';
import type { SqlExecutor } from '../sql-executor';
import { matchEnvironment } from './environments';

export function listConnections(
  executor: SqlExecutor,
  { projectId }: { projectId?: string } = {},
): Promise<Connection[]> {
  const where = matchParent(
    connections.fromInstanceId,
    'instance',
    matchEnvironment(instances.environmentId, { projectId }),
  );
  return listRecords(executor, 'connection', { where });
}

export function findConnection(executor: SqlExecutor, id: string): Promise<Connection | null> {
  return findRecord(executor, 'connection', id);
}

/** Two instances can have one connection in each direction. */
export function createConnection(
  executor: SqlExecutor,
  input: ConnectionInput,
): Promise<Connection> {
  return executor.transaction(async (transaction) => {
    const connection = await createRecord(transaction, 'connection', input);
    await assertUniqueConnection(transaction, connection);
    return connection;
  });
}

export function updateConnection(
  executor: SqlExecutor,
  id: string,
  changes: Partial<ConnectionInput>,
): Promise<Connection> {
  return executor.transaction(async (transaction) => {
    const { previous, current } = await updateRecord(transaction, 'connection', id, changes);
    const hasMoved =
      current.fromInstanceId !== previous.fromInstanceId ||
      current.toInstanceId !== previous.toInstanceId;
    if (hasMoved) await assertUniqueConnection(transaction, current);
    return current;
  });
}

export function deleteConnection(executor: SqlExecutor, id: string): Promise<void> {
  return deleteRecords(executor, 'connection', [id]);
}

async function assertUniqueConnection(transaction: SqlExecutor, connection: Connection) {
  const where = and(
    eq(connections.fromInstanceId, connection.fromInstanceId),
    eq(connections.toInstanceId, connection.toInstanceId),
  );
  if ((await countRecords(transaction, 'connection', where)) > 1) {
    throw new DuplicateError('toInstanceId', 'These instances are already connected.');
  }
}
