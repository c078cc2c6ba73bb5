import { requireRecord } from '@/db/records/read-records';
import { listCredentials } from '@/db/repositories/credentials';
import { findOrCreateEnvGroup } from '@/db/repositories/env-groups';
import { findEnvironment } from '@/db/repositories/environments';
import { listVariables } from '@/db/repositories/variables';
import type { SqlExecutor } from '@/db/sql-executor';
import { DuplicateError } from '@/domain/errors';
import type { EnvGroup } from '@/domain/records/env-group';
import type { Variable } from '@/domain/records/variable';
import { isLikelySecret } from '@/domain/variables/detect-secret';
import { formatKeyList } from '@/domain/variables/format-key-list';
import { groupByKey } from '@/domain/variables/group-by-key';
import { isLinkedVariable } from '@/domain/variables/linked-variable';

import type { OperationContext } from '../operation-context';
import { writeVariables, type VariableWrite } from './write-variables';

export interface NewVariable {
  key: string;
  value: string;
  projectServiceId?: string;
  /** Encrypts a value that does not look secret. One that does is encrypted regardless. */
  isSecret?: boolean;
}

export interface AddVariablesInput {
  environmentId: string;
  /** Matched in any letter case, and created when missing. */
  groupName: string;
  variables: readonly NewVariable[];
  /** Without it, a key that the group already has throws a `DuplicateError`. */
  overwrite?: boolean;
}

/** Does not tell whether an overwritten value differed, which would confirm a guessed secret. */
export interface AddVariablesResult {
  group: EnvGroup;
  addedKeys: string[];
  overwrittenKeys: string[];
  encryptedKeys: string[];
  /** Keys that another group of the environment also defines. Differing values stop an export. */
  keysInOtherGroups: string[];
}

/** Saves all of `variables` or none. Past the free credential limit, throws `FreeTierLimitError`. */
export function addVariables(
  { database, dependencies }: OperationContext,
  { environmentId, groupName, variables, overwrite = false }: AddVariablesInput,
): Promise<AddVariablesResult> {
  return database.transaction(async (transaction) => {
    assertDistinctKeys(variables);
    const environment = requireRecord(
      'environment',
      await findEnvironment(transaction, environmentId),
    );
    const group = await findOrCreateEnvGroup(transaction, { environmentId, name: groupName });
    const savedByKey = groupByKey(await listVariables(transaction, { environmentId }));
    const findInGroup = (key: string) =>
      savedByKey.get(key)?.find(({ envGroupId }) => envGroupId === group.id);

    const keys = variables.map(({ key }) => key);
    const overwrittenKeys = keys.filter(findInGroup);
    if (overwrittenKeys.length > 0 && !overwrite) {
      throw new DuplicateError(
        'key',
        `“${group.name}” already has ${formatKeyList(overwrittenKeys)}.`,
      );
    }

    const hiddenIds = overwrittenKeys.length > 0 ? await listHiddenCredentialIds(transaction) : [];
    const writes = variables.map((variable) =>
      createWrite(variable, group, findInGroup(variable.key), hiddenIds),
    );
    await writeVariables(transaction, dependencies, environment, writes);

    return {
      group,
      addedKeys: keys.filter((key) => !findInGroup(key)),
      overwrittenKeys,
      encryptedKeys: writes
        .filter(({ content }) => content.kind === 'secret')
        .map(({ key }) => key),
      keysInOtherGroups: keys.filter((key) =>
        savedByKey.get(key)?.some(({ envGroupId }) => envGroupId !== group.id),
      ),
    };
  });
}

function assertDistinctKeys(variables: readonly NewVariable[]): void {
  const repeatedKeys = [...groupByKey(variables)]
    .filter(([, sameKeyVariables]) => sameKeyVariables.length > 1)
    .map(([key]) => key);
  if (repeatedKeys.length > 0) {
    throw new DuplicateError('key', `Listed more than once: ${formatKeyList(repeatedKeys)}.`);
  }
}

/** An assistant must not change a credential that the user has hidden from it. */
async function listHiddenCredentialIds(executor: SqlExecutor): Promise<string[]> {
  const credentials = await listCredentials(executor);
  return credentials.filter(({ aiAccess }) => !aiAccess).map(({ id }) => id);
}

function createWrite(
  { key, value, projectServiceId, isSecret }: NewVariable,
  group: EnvGroup,
  replacedVariable: Variable | undefined,
  hiddenCredentialIds: readonly string[],
): VariableWrite {
  const replacesSecret = replacedVariable !== undefined && isLinkedVariable(replacedVariable);
  const isEncrypted =
    value !== '' && (isSecret || replacesSecret || isLikelySecret({ key, value }));
  const isHidden = hiddenCredentialIds.some((id) => id === replacedVariable?.credentialId);
  return {
    envGroupId: group.id,
    key,
    projectServiceId: projectServiceId ?? replacedVariable?.projectServiceId ?? null,
    content: isEncrypted
      ? { kind: 'secret', value, rotation: isHidden ? 'never' : 'if-unshared' }
      : { kind: 'plain', value },
    replacedVariable,
  };
}
