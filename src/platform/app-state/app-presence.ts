import type { Clock } from '../clock/clock';
import { createEmitter } from '../emitter';
import type { Unsubscribe } from '../unsubscribe';
import type { AppState, AppStatus } from './app-state';

/** An overlay that covers the app for longer than this counts as leaving it. */
export const OVERLAY_TIMEOUT_MS = 60_000;

/** Tells whether the user is in the app, ignoring prompts and pickers that the app opened. */
export interface AppPresence {
  isPresent(): boolean;
  subscribe(listener: (isPresent: boolean) => void): Unsubscribe;
  /** Runs an action that opens a system overlay. */
  runWithOverlay<Result>(action: () => Promise<Result>): Promise<Result>;
}

export function createAppPresence(appState: AppState, clock: Clock): AppPresence {
  const changes = createEmitter<boolean>();
  let isPresent = appState.getStatus() !== 'background';
  let overlayCount = 0;
  let coveredAt: number | null = null;

  function setPresent(nextIsPresent: boolean): void {
    if (isPresent === nextIsPresent) return;
    isPresent = nextIsPresent;
    changes.emit(isPresent);
  }

  function handleStatus(status: AppStatus): void {
    if (status === 'background') {
      if (overlayCount > 0 && appState.reportsOverlaysAsBackground) coveredAt = clock.now();
      else setPresent(false);
    }
    if (status === 'active') {
      // Android pauses JavaScript timers in the background, so the timeout is checked on return.
      if (coveredAt !== null && clock.now() - coveredAt > OVERLAY_TIMEOUT_MS) setPresent(false);
      coveredAt = null;
      setPresent(true);
    }
  }

  appState.subscribe(handleStatus);

  return {
    isPresent: () => isPresent,
    subscribe: changes.subscribe,
    async runWithOverlay(action) {
      overlayCount += 1;
      try {
        return await action();
      } finally {
        overlayCount -= 1;
      }
    },
  };
}
