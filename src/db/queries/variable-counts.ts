import { countBy } from '@/domain/count-by';

import { isAnyOf } from '../records/json-sql';
import { listRecords } from '../records/read-records';
import { variables } from '../schema';
import type { SqlExecutor } from '../sql-executor';

/** Counts the variables, in every project, that link to each of `credentialIds`. */
export async function countVariablesByCredential(
  executor: SqlExecutor,
  credentialIds: readonly string[],
): Promise<Map<string | null, number>> {
  if (credentialIds.length === 0) return new Map();
  const where = isAnyOf(variables.credentialId, credentialIds);
  const linkedVariables = await listRecords(executor, 'variable', { where });
  return countBy(linkedVariables, ({ credentialId }) => credentialId);
}
