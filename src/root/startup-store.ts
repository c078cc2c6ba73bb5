import { createStore } from 'zustand';

import type { Database } from '@/db/database';
import { DatabaseOpenError, openDatabase } from '@/db/open-database';
import { saveWipeRequest, type WipeRequest } from '@/operations/wipe/wipe-device';
import type { AppDependencies } from '@/platform/app-dependencies';

import { prepareDevice, type WipeOutcome } from './prepare-device';

export type StartupFailure = DatabaseOpenError['reason'] | 'preparation';

type StartupPhase =
  | { status: 'starting' | 'wiping' }
  | { status: 'failed'; failure: StartupFailure }
  | { status: 'ready'; database: Database; wipeOutcome: WipeOutcome };

interface StartupState {
  phase: StartupPhase;
  /** Does the work of the `starting` and `wiping` phases. No feature may be mounted. */
  start: () => Promise<void>;
  retry: () => void;
  requestWipe: (request: WipeRequest) => Promise<void>;
}

export function createStartupStore(dependencies: AppDependencies) {
  let database: Database | undefined;

  return createStore<StartupState>((set) => ({
    phase: { status: 'starting' },
    async start() {
      try {
        // An unmounted feature may still have a call in flight, which must not write after a wipe.
        database = await (database?.transferConnection() ?? openDatabase(dependencies));
        const wipeOutcome = await prepareDevice({ database, dependencies });
        set({ phase: { status: 'ready', database, wipeOutcome } });
      } catch (error) {
        const failure = error instanceof DatabaseOpenError ? error.reason : 'preparation';
        set({ phase: { status: 'failed', failure } });
      }
    },
    retry: () => set({ phase: { status: 'starting' } }),
    async requestWipe(request) {
      await saveWipeRequest(dependencies, request);
      set({ phase: { status: 'wiping' } });
    },
  }));
}
