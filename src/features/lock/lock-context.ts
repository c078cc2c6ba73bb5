import type { StoreApi } from 'zustand';

import type { QueryState } from '@/domain/query-state';
import type { Settings } from '@/domain/records/settings';
import { createRequiredContext } from '@/platform/required-context';

import type { LockState } from './lock-store';

interface LockContextValue {
  store: StoreApi<LockState>;
  /** Loaded once for all gates, so a gate knows on its first render whether the lock is on. */
  settings: QueryState<Settings>;
}

export const [LockContext, useLockContext] = createRequiredContext<LockContextValue>('LockContext');
