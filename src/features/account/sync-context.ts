import { useStore } from 'zustand';

import { createRequiredContext } from '@/platform/required-context';
import type { SyncEngine } from '@/sync/sync-engine';
import type { SyncSnapshot } from '@/sync/sync-store';

export const [SyncEngineContext, useSyncEngine] =
  createRequiredContext<SyncEngine>('SyncEngineContext');

export function useSyncSnapshot(): SyncSnapshot {
  return useStore(useSyncEngine().store);
}
