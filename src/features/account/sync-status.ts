import { formatTimeAgo } from '@/domain/dates/format-time-ago';
import { formatCount } from '@/domain/format-count';
import type { SyncSummary } from '@/sync/load-sync-summary';
import type { SyncSnapshot } from '@/sync/sync-store';
import type { IconName, TileColor } from '@/ui';

export interface SyncStatus {
  title: string;
  detail: string;
  icon: IconName;
  color: TileColor;
}

export function describeSyncStatus(
  { isEnabled, lastSyncedAt, queuedCount, quarantinedCount, rejections }: SyncSummary,
  { outcome, isRunning }: Pick<SyncSnapshot, 'outcome' | 'isRunning'>,
  now: number,
): SyncStatus {
  const waitingText = `${formatCount(queuedCount, 'change')} waiting`;
  const prependQueuedCount = (text: string) => (queuedCount > 0 ? `${waitingText}. ${text}` : text);

  if (!isEnabled) {
    return {
      title: 'Sync is off',
      detail: 'Changes stay on this device.',
      icon: 'cloudOff',
      color: 'gray',
    };
  }
  if (outcome?.status === 'cloud-wiped') {
    return {
      title: 'Sync stopped',
      detail: 'Your cloud data was erased.',
      icon: 'warning',
      color: 'red',
    };
  }
  if (outcome?.status === 'sign-in-required') {
    return {
      title: 'Sign in again',
      detail: prependQueuedCount('Your session has ended.'),
      icon: 'account',
      color: 'amber',
    };
  }
  if (isRunning || outcome === null) {
    return {
      title: 'Syncing…',
      detail: prependQueuedCount('You can keep using the app.'),
      icon: 'sync',
      color: 'blue',
    };
  }
  if (outcome.status === 'offline') {
    return {
      title: 'Offline',
      detail: prependQueuedCount('Sync resumes once you’re online.'),
      icon: 'wifiOff',
      color: 'gray',
    };
  }
  if (outcome.status === 'failed') {
    return {
      title: 'Couldn’t sync',
      detail: prependQueuedCount('Stacktally will try again shortly.'),
      icon: 'warning',
      color: 'amber',
    };
  }
  if (queuedCount > 0) {
    return { title: waitingText, detail: 'Sync starts in a moment.', icon: 'clock', color: 'blue' };
  }
  const problemCount = rejections.length + quarantinedCount;
  if (problemCount > 0) {
    const title = `${formatCount(problemCount, 'item')} didn’t sync`;
    return { title, detail: 'Everything else is up to date.', icon: 'warning', color: 'amber' };
  }
  const title = `Synced ${formatTimeAgo(lastSyncedAt ?? now, now)}`;
  return { title, detail: 'Everything is up to date.', icon: 'checkCircle', color: 'green' };
}
