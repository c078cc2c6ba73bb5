import { DuplicateError, NotFoundError, parseInput } from '@/domain/errors';
import { indexById } from '@/domain/index-by-id';
import { pickChangedFields, omitUndefined } from '@/domain/records/changed-fields';
import { idSchema } from '@/domain/records/fields';
import { PARENT_REFERENCES } from '@/domain/records/parent-references';
import {
  RECORD_LABELS,
  RECORD_SCHEMAS,
  type RecordData,
  type RecordInput,
  type RecordType,
  type SavedRecord,
} from '@/domain/records/record-types';
import { getNextTimestamp } from '@/domain/records/versioned-record';

import type { SqlExecutor } from '../sql-executor';
import { isAnyOf } from './json-sql';
import { countRecords, listRecords, requireRecord } from './read-records';
import { RECORD_TABLES } from './record-tables';
import { listStoredRecords, readStoredVersions, writeStoredRecords } from './stored-records';

/** A new record gets a random ID unless the caller needs a particular one. */
export type WithOptionalId<Input> = Input & { id?: string };

export interface RecordUpdate<Input> {
  id: string;
  changes: Partial<Input>;
}

export interface UpdatedRecord<Type extends RecordType> {
  previous: SavedRecord<Type>;
  current: SavedRecord<Type>;
}

type Fields = Record<string, unknown>;

/** Writes a new local version of each record, which is a tombstone where `data` is null. */
export async function writeLocalVersions<Type extends RecordType>(
  transaction: SqlExecutor,
  type: Type,
  entries: readonly { id: string; data: RecordData<Type> | null }[],
): Promise<Map<string, number>> {
  if (entries.length === 0) return new Map();
  const ids = entries.map(({ id }) => id);
  const storedVersions = await readStoredVersions(transaction, type, ids);
  const { clock, deviceId } = transaction;
  const now = clock.now();
  const records = entries.map(({ id, data }) => {
    const updatedAt = getNextTimestamp(now, storedVersions.get(id)?.updatedAt);
    return { type, id, updatedAt, deviceId, data };
  });
  await writeStoredRecords(transaction, type, records, { isPending: true });
  return new Map(records.map(({ id, updatedAt }) => [id, updatedAt]));
}

/** Validates and saves `inputs`. The ID of a deleted record can be used again. */
export function createRecords<Type extends RecordType>(
  executor: SqlExecutor,
  type: Type,
  inputs: readonly WithOptionalId<RecordInput<Type>>[],
): Promise<SavedRecord<Type>[]> {
  return executor.transaction(async (transaction) => {
    const entries = inputs.map((input) => ({
      id: input.id === undefined ? transaction.createUuid() : parseInput(idSchema, input.id),
      data: parseRecordData(type, input),
    }));
    await assertIdsAreUnused(
      transaction,
      type,
      inputs.flatMap(({ id }) => id ?? []),
    );
    await assertParentsExist(
      transaction,
      type,
      entries.map(({ data }) => data),
    );
    const timestamps = await writeLocalVersions(transaction, type, entries);
    return entries.map(({ id, data }) => ({
      ...data,
      id,
      updatedAt: requireRecord(type, timestamps.get(id)),
    }));
  });
}

export async function createRecord<Type extends RecordType>(
  executor: SqlExecutor,
  type: Type,
  input: WithOptionalId<RecordInput<Type>>,
): Promise<SavedRecord<Type>> {
  const [record] = await createRecords(executor, type, [input]);
  return requireRecord(type, record);
}

/**
 * Validates and saves the fields that differ; a record with none is not written. The stored ID of a
 * missing optional parent is kept, since that parent may still arrive, unless `adjustData` drops it.
 */
export function updateRecords<Type extends RecordType>(
  executor: SqlExecutor,
  type: Type,
  updates: readonly RecordUpdate<RecordInput<Type>>[],
  adjustData: (data: RecordData<Type>) => RecordData<Type> = (data) => data,
): Promise<UpdatedRecord<Type>[]> {
  return executor.transaction(async (transaction) => {
    const where = isAnyOf(
      RECORD_TABLES[type].id,
      updates.map(({ id }) => id),
    );
    const visibleRecords = indexById(await listRecords(transaction, type, { where }));
    const storedRecords = indexById(await listStoredRecords(transaction, type, where));

    const edits = updates.map(({ id, changes }) => {
      const previous = requireRecord(type, visibleRecords.get(id));
      const data = parseRecordData(type, { ...previous, ...omitUndefined(changes) });
      return { id, previous, data, changedFields: pickChangedFields<Fields>(previous, data) };
    });
    const changedEdits = edits.filter(({ changedFields }) => Object.keys(changedFields).length > 0);
    await assertParentsExist(
      transaction,
      type,
      changedEdits.map(({ changedFields }) => changedFields),
    );

    const entries = changedEdits.map(({ id, changedFields }) => ({
      id,
      data: adjustData({ ...requireRecord(type, storedRecords.get(id)?.data), ...changedFields }),
    }));
    const timestamps = await writeLocalVersions(transaction, type, entries);
    return edits.map(({ id, previous, data }) => ({
      previous,
      current: { ...data, id, updatedAt: timestamps.get(id) ?? previous.updatedAt },
    }));
  });
}

export async function updateRecord<Type extends RecordType>(
  executor: SqlExecutor,
  type: Type,
  id: string,
  changes: Partial<RecordInput<Type>>,
): Promise<UpdatedRecord<Type>> {
  const [result] = await updateRecords(executor, type, [{ id, changes }]);
  return requireRecord(type, result);
}

function parseRecordData<Type extends RecordType>(type: Type, input: unknown): RecordData<Type> {
  return parseInput(RECORD_SCHEMAS[type], input) as RecordData<Type>;
}

async function assertIdsAreUnused(transaction: SqlExecutor, type: RecordType, ids: string[]) {
  if (ids.length === 0) return;
  const usedCount = await countRecords(transaction, type, isAnyOf(RECORD_TABLES[type].id, ids));
  if (usedCount > 0 || new Set(ids).size < ids.length) {
    throw new DuplicateError('id', `This ${RECORD_LABELS[type]} is already saved.`);
  }
}

async function assertParentsExist(transaction: SqlExecutor, type: RecordType, records: Fields[]) {
  for (const { field, parentType } of PARENT_REFERENCES[type]) {
    const values = new Set(records.map((record) => record[field]));
    const parentIds = [...values].filter((value) => typeof value === 'string');
    if (parentIds.length === 0) continue;
    const where = isAnyOf(RECORD_TABLES[parentType].id, parentIds);
    const parentCount = await countRecords(transaction, parentType, where);
    if (parentCount < parentIds.length) throw new NotFoundError(RECORD_LABELS[parentType]);
  }
}
