import { and, eq, sql, type SQL } from 'drizzle-orm';

import { DuplicateError } from '@/domain/errors';
import type { SavedRecord } from '@/domain/records/record-types';
import type { Variable, VariableInput } from '@/domain/records/variable';

import { deleteRecords } from '../records/delete-records';
import { buildJsonBoolean, isAnyOf } from '../records/json-sql';
import {
  buildParentCondition,
  listRecords,
  matchIfDefined,
  matchParent,
  requireRecord,
} from '../records/read-records';
import { quoteColumn } from '../records/record-tables';
import { createRecords, updateRecords, type RecordUpdate } from '../records/write-records';
import { envGroups, variables } from '../schema';
import type { SqlExecutor } from '../sql-executor';
import { matchEnvironment, type EnvironmentFilter } from './environments';

export interface VariableFilter extends EnvironmentFilter {
  credentialId?: string;
  envGroupId?: string;
  projectServiceId?: string;
}

const CREDENTIAL_ID = quoteColumn('variable', 'credentialId');
const COMPUTED_FIELDS = {
  hasMissingCredential: buildJsonBoolean(
    `${CREDENTIAL_ID} is not null and not ${buildParentCondition(CREDENTIAL_ID, 'credential')}`,
  ),
};

/** Sorted by key. A group can hold one key twice, when two devices added it before they synced. */
export function listVariables(
  executor: SqlExecutor,
  filter: VariableFilter = {},
): Promise<Variable[]> {
  return queryVariables(
    executor,
    and(
      matchIfDefined(variables.credentialId, filter.credentialId),
      matchIfDefined(variables.envGroupId, filter.envGroupId),
      matchIfDefined(variables.projectServiceId, filter.projectServiceId),
      matchParent(
        variables.envGroupId,
        'envGroup',
        matchEnvironment(envGroups.environmentId, filter),
      ),
    ),
  );
}

export async function findVariable(executor: SqlExecutor, id: string): Promise<Variable | null> {
  const [variable] = await queryVariables(executor, eq(variables.id, id));
  return variable ?? null;
}

export function createVariables(
  executor: SqlExecutor,
  inputs: readonly VariableInput[],
): Promise<Variable[]> {
  return executor.transaction(async (transaction) => {
    const records = await createRecords(transaction, 'variable', inputs);
    await assertUniqueKeys(transaction, records);
    return records.map((record) => ({ ...record, hasMissingCredential: false }));
  });
}

export async function createVariable(
  executor: SqlExecutor,
  input: VariableInput,
): Promise<Variable> {
  const [variable] = await createVariables(executor, [input]);
  return requireRecord('variable', variable);
}

/**
 * Returns each variable's ID. Linking a plain variable to a credential gives it a new ID, so that
 * another device's edit of the old record cannot replace the link with the plaintext.
 */
export function updateVariables(
  executor: SqlExecutor,
  updates: readonly RecordUpdate<VariableInput>[],
): Promise<string[]> {
  return executor.transaction(async (transaction) => {
    const results = await updateRecords(transaction, 'variable', updates, (data) =>
      data.value === '' ? data : { ...data, credentialId: null },
    );
    const moved = results.filter(
      ({ previous, current }) => getGroupedKey(previous) !== getGroupedKey(current),
    );
    await assertUniqueKeys(
      transaction,
      moved.map(({ current }) => current),
    );

    const encrypted = results
      .filter(({ previous, current }) => previous.value !== '' && current.credentialId !== null)
      .map(({ current }) => current);
    const newIds = await recreateVariables(transaction, encrypted);
    return updates.map(({ id }) => newIds.get(id) ?? id);
  });
}

/** Returns the variable's ID, which changes as `updateVariables` describes. */
export async function updateVariable(
  executor: SqlExecutor,
  id: string,
  changes: Partial<VariableInput>,
): Promise<string> {
  const [savedId] = await updateVariables(executor, [{ id, changes }]);
  return requireRecord('variable', savedId);
}

export function deleteVariables(executor: SqlExecutor, ids: readonly string[]): Promise<void> {
  return deleteRecords(executor, 'variable', ids);
}

function queryVariables(executor: SqlExecutor, where: SQL | undefined): Promise<Variable[]> {
  return listRecords<'variable', Pick<Variable, 'hasMissingCredential'>>(executor, 'variable', {
    where,
    orderBy: sql`${variables.key}, ${variables.id}`,
    computedFields: COMPUTED_FIELDS,
  });
}

/** Replaces each variable by a copy, and returns the new IDs by the old ones. */
async function recreateVariables(transaction: SqlExecutor, records: SavedRecord<'variable'>[]) {
  const newIds = new Map(records.map(({ id }) => [id, transaction.createUuid()]));
  if (records.length === 0) return newIds;
  await deleteVariables(transaction, [...newIds.keys()]);
  const copies = records.map((record) => ({ ...record, id: newIds.get(record.id) }));
  await createRecords(transaction, 'variable', copies);
  return newIds;
}

/** The same for variables that have one key in one group. */
export function getGroupedKey({ envGroupId, key }: Pick<Variable, 'envGroupId' | 'key'>): string {
  return `${envGroupId}/${key}`;
}

/** Checks records that `transaction` has already written. */
async function assertUniqueKeys(transaction: SqlExecutor, records: SavedRecord<'variable'>[]) {
  if (records.length === 0) return;
  const groupIds = [...new Set(records.map(({ envGroupId }) => envGroupId))];
  const duplicates = await transaction.orm
    .select({ envGroupId: variables.envGroupId, key: variables.key })
    .from(variables)
    .where(isAnyOf(variables.envGroupId, groupIds))
    .groupBy(variables.envGroupId, variables.key)
    .having(sql`count(*) > 1`);
  const duplicateKeys = new Set(duplicates.map(getGroupedKey));
  const duplicate = records.find((record) => duplicateKeys.has(getGroupedKey(record)));
  if (duplicate) throw new DuplicateError('key', `${duplicate.key} is already in this group.`);
}
