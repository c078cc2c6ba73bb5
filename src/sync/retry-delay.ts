const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * 60_000;

/** Doubles with each failure. The upper half is random, so devices do not retry in step. */
export function getRetryDelayMs(failureCount: number, random: number = Math.random()): number {
  const ceilingMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return (ceilingMs * (1 + random)) / 2;
}
