import { and, count } from 'drizzle-orm';

import { countBy } from '@/domain/count-by';

import { isAnyOf } from '../records/json-sql';
import { isVisible, listRecords } from '../records/read-records';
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

/** Counts the variables, in every environment, of each of `projectServiceIds`. */
export async function countVariablesByService(
  executor: SqlExecutor,
  projectServiceIds: readonly string[],
): Promise<Map<string | null, number>> {
  const rows = await executor.orm
    .select({ projectServiceId: variables.projectServiceId, variableCount: count() })
    .from(variables)
    .where(and(isAnyOf(variables.projectServiceId, projectServiceIds), isVisible('variable')))
    .groupBy(variables.projectServiceId);
  return new Map(rows.map((row) => [row.projectServiceId, row.variableCount]));
}
