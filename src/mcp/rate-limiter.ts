import type { Clock } from '@/platform/clock/clock';

const WINDOW_MS = 60_000;

export interface RateLimiter {
  /** Counts `requestCount` requests and returns null, or returns the seconds until a retry. */
  consumeQuota(key: string, requestCount?: number): number | null;
  resetQuota(key: string): void;
}

/** Allows each key `maxRequestCount` requests in any 60 seconds. Refused requests do not count. */
export function createRateLimiter(clock: Clock, maxRequestCount: number): RateLimiter {
  let requests: { key: string; receivedAt: number }[] = [];

  return {
    consumeQuota(key, requestCount = 1) {
      const now = clock.now();
      // A request from the future means that the clock was set back.
      requests = requests.filter(
        ({ receivedAt }) => receivedAt > now - WINDOW_MS && receivedAt <= now,
      );
      const ownRequests = requests.filter((request) => request.key === key);
      const excessCount = ownRequests.length + requestCount - maxRequestCount;
      if (excessCount > 0) {
        const blockingReceivedAt = ownRequests[excessCount - 1]?.receivedAt ?? now;
        return Math.ceil((blockingReceivedAt + WINDOW_MS - now) / 1000);
      }
      requests.push(...Array.from({ length: requestCount }, () => ({ key, receivedAt: now })));
      return null;
    },

    resetQuota(key) {
      requests = requests.filter((request) => request.key !== key);
    },
  };
}
