import type { SyncSummary } from '@/sync/load-sync-summary';
import type { SyncOutcome } from '@/sync/run-sync';

import { describeSyncStatus } from './sync-status';

const NOW = Date.UTC(2027, 0, 11, 12);
const SUMMARY = {
  isEnabled: true,
  email: 'dev@example.com',
  lastSyncedAt: NOW,
  queuedCount: 0,
  quarantinedCount: 0,
  rejections: [],
};
const SYNCED: SyncOutcome = { status: 'synced', hasUnfinishedLogos: false, areKeysShared: true };

test.each<[Partial<SyncSummary>, SyncOutcome, boolean, string]>([
  [{ isEnabled: false }, { status: 'offline' }, false, 'Sync is off'],
  [{}, SYNCED, false, 'Synced just now'],
  [{ lastSyncedAt: NOW - 5 * 60_000 }, SYNCED, false, 'Synced 5 min ago'],
  [{}, SYNCED, true, 'Syncing…'],
  [{ queuedCount: 1 }, SYNCED, false, '1 change waiting'],
  [{ quarantinedCount: 2 }, SYNCED, false, '2 items didn’t sync'],
  [{ queuedCount: 3 }, { status: 'offline' }, false, 'Offline'],
  [{}, { status: 'failed' }, false, 'Couldn’t sync'],
  [{}, { status: 'sign-in-required' }, false, 'Sign in again'],
  [{}, { status: 'cloud-wiped', generation: 2 }, false, 'Sync stopped'],
])(
  'summary %j with outcome %j and isRunning %j reads %j',
  (overrides, outcome, isRunning, expected) => {
    const { title } = describeSyncStatus({ ...SUMMARY, ...overrides }, { outcome, isRunning }, NOW);
    expect(title).toBe(expected);
  },
);
