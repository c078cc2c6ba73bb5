import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  AuthenticationResult,
  DeviceAuthentication,
} from '@/platform/authentication/authentication';

type PromptResult = AuthenticationResult | 'no-passcode';

/**
 * A focused gate prompts only in `locked`. An unsuccessful prompt becomes the status, so the gate
 * waits for the Unlock button or the next entry.
 */
export type LockStatus = 'locked' | 'prompting' | 'unlocked' | Exclude<PromptResult, 'success'>;

export interface LockState {
  status: LockStatus;
  lock: () => void;
  /** Prompts and opens every gate on success. Does nothing while prompting or unlocked. */
  unlock: () => Promise<void>;
  /** Prompts for one action and leaves `status` unchanged. Concurrent calls share one prompt. */
  authenticate: (promptMessage: string) => Promise<PromptResult>;
}

async function showPrompt(
  authentication: DeviceAuthentication,
  promptMessage: string,
): Promise<PromptResult> {
  try {
    if ((await authentication.getMethod()) === 'none') return 'no-passcode';
    return await authentication.authenticate(promptMessage);
  } catch {
    return 'failed';
  }
}

export function createLockStore(authentication: DeviceAuthentication): StoreApi<LockState> {
  let pendingPrompt: Promise<PromptResult> | null = null;
  let wasLockedDuringPrompt = false;

  return createStore<LockState>((set, get) => ({
    status: 'locked',

    lock() {
      if (get().status === 'prompting') wasLockedDuringPrompt = true;
      else set({ status: 'locked' });
    },

    async unlock() {
      const { status, authenticate } = get();
      if (status === 'prompting' || status === 'unlocked') return;
      wasLockedDuringPrompt = false;
      set({ status: 'prompting' });
      const result = await authenticate('Unlock your credentials');
      if (wasLockedDuringPrompt) set({ status: 'locked' });
      else set({ status: result === 'success' ? 'unlocked' : result });
    },

    authenticate(promptMessage) {
      pendingPrompt ??= showPrompt(authentication, promptMessage).finally(() => {
        pendingPrompt = null;
      });
      return pendingPrompt;
    },
  }));
}
