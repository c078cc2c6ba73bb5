import { FreeTierLimitError } from '@/domain/errors';
import { FREE_TIER_LIMITS, type FreeTierLimit } from '@/domain/free-tier';

import { countRecords } from '../records/read-records';
import type { SqlExecutor } from '../sql-executor';
import { getSettings } from './settings';

const LIMITED_TYPES = { projects: 'project', credentials: 'credential' } as const;

/** Throws a `FreeTierLimitError` when `addedCount` more records need Pro. */
export async function assertWithinFreeTier(
  executor: SqlExecutor,
  limit: FreeTierLimit,
  addedCount: number,
): Promise<void> {
  if (addedCount === 0 || (await getSettings(executor)).entitlement === 'pro') return;
  const recordCount = await countRecords(executor, LIMITED_TYPES[limit]);
  if (recordCount + addedCount > FREE_TIER_LIMITS[limit]) throw new FreeTierLimitError(limit);
}
