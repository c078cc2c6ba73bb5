import { createSerialQueue } from '@/platform/serial-queue';

import { getRetryDelayMs } from './retry-delay';

/** Bounds a mistaken header, and stays below the largest delay that `setTimeout` accepts. */
const MAX_RETRY_AFTER_MS = 60 * 60_000;

/** What a run resolves to when it must be repeated. `retryAfterMs` is the server's minimum delay. */
export interface RetryRequest {
  retryAfterMs?: number;
}

export interface RunScheduler {
  /** Runs now, or after the current run. Ends a backoff, but not the server's `Retry-After`. */
  requestRun(): void;
  isWaitingToRetry(): boolean;
  /** Aborts the current run and the retry, then runs `action` while no run is in progress. */
  interrupt(action?: () => Promise<void>): Promise<void>;
}

/** Schedules `run`, which must not reject, one at a time. */
export function createRunScheduler(
  run: (signal: AbortSignal) => Promise<RetryRequest | null>,
): RunScheduler {
  const enqueue = createSerialQueue();
  let controller = new AbortController();
  let isRunQueued = false;
  let failureCount = 0;
  let retry: { timer: ReturnType<typeof setTimeout>; isRequiredByServer: boolean } | null = null;

  function cancelRetry(): void {
    if (retry) clearTimeout(retry.timer);
    retry = null;
  }

  function scheduleRetry({ retryAfterMs = 0 }: RetryRequest): void {
    failureCount += 1;
    const delayMs = Math.max(
      getRetryDelayMs(failureCount),
      Math.min(retryAfterMs, MAX_RETRY_AFTER_MS),
    );
    const timer = setTimeout(() => {
      retry = null;
      requestRun();
    }, delayMs);
    retry = { timer, isRequiredByServer: retryAfterMs > 0 };
  }

  function requestRun(): void {
    if (isRunQueued) return;
    isRunQueued = true;
    const { signal } = controller;
    void enqueue(async () => {
      if (signal.aborted) return;
      isRunQueued = false;
      if (retry?.isRequiredByServer) return;
      cancelRetry();
      const retryRequest = await run(signal);
      if (signal.aborted) return;
      if (retryRequest) scheduleRetry(retryRequest);
      else failureCount = 0;
    });
  }

  return {
    requestRun,
    isWaitingToRetry: () => retry !== null,
    interrupt(action = async () => undefined) {
      controller.abort();
      controller = new AbortController();
      isRunQueued = false;
      failureCount = 0;
      cancelRetry();
      return enqueue(action);
    },
  };
}
