import { isAnyOf } from '../records/json-sql';
import { listRecords } from '../records/read-records';
import { variables } from '../schema';
import type { SqlExecutor } from '../sql-executor';

/** Counts the variables, in every project, that link to each of `credentialIds`. */
export async function countVariablesByCredential(
  executor: SqlExecutor,
  credentialIds: readonly string[],
): Promise<Map<string | null, number>> {
  const counts = new Map<string | null, number>();
  if (credentialIds.length === 0) return counts;
  const where = isAnyOf(variables.credentialId, credentialIds);
  for (const { credentialId } of await listRecords(executor, 'variable', { where })) {
    counts.set(credentialId, (counts.get(credentialId) ?? 0) + 1);
  }
  return counts;
}
