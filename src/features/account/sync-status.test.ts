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

test.each([
  [{ isEnabled: false }, 'offline', false, 'Sync is off'],
  [{}, 'synced', false, 'Synced just now'],
  [{ lastSyncedAt: NOW - 5 * 60_000 }, 'synced', false, 'Synced 5 min ago'],
  [{}, 'synced', true, 'Syncing…'],
  [{ queuedCount: 1 }, 'synced', false, '1 change waiting'],
  [{ quarantinedCount: 2 }, 'synced', false, '2 items didn’t sync'],
  [{ queuedCount: 3 }, 'offline', false, 'Offline'],
  [{}, 'failed', false, 'Couldn’t sync'],
  [{}, 'sign-in-required', false, 'Sign in again'],
  [{}, 'cloud-wiped', false, 'Sync stopped'],
])(
  'summary %j with outcome %s and isRunning %j reads %j',
  (overrides, status, isRunning, expected) => {
    const { title } = describeSyncStatus(
      { ...SUMMARY, ...overrides },
      { outcome: { status }, isRunning },
      NOW,
    );
    expect(title).toBe(expected);
  },
);
