import { FreeTierLimitError } from '@/domain/errors';
import { FREE_TIER_LIMITS, type FreeTierLimit } from '@/domain/free-tier';

import { countRecords } from '../records/read-records';
import type { SqlExecutor } from '../sql-executor';
import { getSettings } from './settings';

const LIMITED_TYPES = { projects: 'project', credentials: 'credential' } as const;

/** Returns how many more records the entitlement allows, which is `Infinity` with Pro. */
export async function getRemainingCount(
  executor: SqlExecutor,
  limit: FreeTierLimit,
): Promise<number> {
  if ((await getSettings(executor)).entitlement === 'pro') return Infinity;
  const recordCount = await countRecords(executor, LIMITED_TYPES[limit]);
  return Math.max(0, FREE_TIER_LIMITS[limit] - recordCount);
}

/** Throws a `FreeTierLimitError` when `addedCount` more records need Pro. */
export async function assertWithinFreeTier(
  executor: SqlExecutor,
  limit: FreeTierLimit,
  addedCount: number,
): Promise<void> {
  if (addedCount > 0 && addedCount > (await getRemainingCount(executor, limit))) {
    throw new FreeTierLimitError(limit);
  }
}
