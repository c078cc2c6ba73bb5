import { useNow } from '@/platform/clock/use-now';
import type { SyncSummary } from '@/sync/load-sync-summary';

import { useSyncSnapshot } from './sync-context';
import { describeSyncStatus, type SyncStatus } from './sync-status';

const REFRESH_INTERVAL_MS = 30_000;

export function useSyncStatus(summary: SyncSummary): SyncStatus {
  return describeSyncStatus(summary, useSyncSnapshot(), useNow(REFRESH_INTERVAL_MS));
}
