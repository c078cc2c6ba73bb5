import { findOrCreateEnvGroup } from '@/db/repositories/env-groups';
import type { SqlExecutor } from '@/db/sql-executor';

export const DEFAULT_GROUP_NAME = 'General';

/** Returns `envGroupId`, or for null the ID of the default group, which is created when missing. */
export async function resolveGroupId(
  transaction: SqlExecutor,
  environmentId: string,
  envGroupId: string | null,
): Promise<string> {
  if (envGroupId !== null) return envGroupId;
  return (await findOrCreateEnvGroup(transaction, { environmentId, name: DEFAULT_GROUP_NAME })).id;
}
