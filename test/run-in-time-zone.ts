import { runInThisContext } from 'node:vm';

/** Runs a synchronous action as on a device set to `timeZone`. */
export function runInTimeZone<Result>(timeZone: string, action: () => Result): Result {
  // Jest gives each test a copy of process.env; only the original changes the zone of Date.
  const { env }: NodeJS.Process = runInThisContext('process');
  const originalTimeZone = env.TZ;
  env.TZ = timeZone;
  try {
    return action();
  } finally {
    if (originalTimeZone === undefined) delete env.TZ;
    else env.TZ = originalTimeZone;
  }
}
