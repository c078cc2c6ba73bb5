import { findOrCreateEnvGroup, listEnvGroups } from '@/db/repositories/env-groups';
import { createVariables, listVariables } from '@/db/repositories/variables';
import type { Database } from '@/db/database';
import type { VariableInput } from '@/domain/records/variable';
import { compareVariables } from '@/domain/variables/compare-variables';

export interface CopyMissingVariablesInput {
  sourceEnvironmentId: string;
  targetEnvironmentId: string;
  keys: readonly string[];
  /** False adds empty values. True copies plain values and links the same credentials. */
  copiesValues: boolean;
}

/** Adds those of `keys` that the target lacks to groups of the same names. Returns their count. */
export function copyMissingVariables(
  database: Database,
  { sourceEnvironmentId, targetEnvironmentId, keys, copiesValues }: CopyMissingVariablesInput,
): Promise<number> {
  return database.transaction(async (transaction) => {
    const { onlyInLeft } = compareVariables(
      await listVariables(transaction, { environmentId: sourceEnvironmentId }),
      await listVariables(transaction, { environmentId: targetEnvironmentId }),
    );
    const requestedKeys = new Set(keys);
    const missingVariables = onlyInLeft.filter(({ key }) => requestedKeys.has(key));

    const inputs: VariableInput[] = [];
    for (const { id, name } of await listEnvGroups(transaction, {
      environmentId: sourceEnvironmentId,
    })) {
      const groupVariables = missingVariables.filter(({ envGroupId }) => envGroupId === id);
      if (groupVariables.length === 0) continue;
      const group = await findOrCreateEnvGroup(transaction, {
        environmentId: targetEnvironmentId,
        name,
      });
      for (const { key, projectServiceId, value, credentialId } of groupVariables) {
        const valueFields = copiesValues ? { value, credentialId } : {};
        inputs.push({ envGroupId: group.id, key, projectServiceId, ...valueFields });
      }
    }
    return (await createVariables(transaction, inputs)).length;
  });
}
