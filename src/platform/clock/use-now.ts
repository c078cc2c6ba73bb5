import { useEffect, useState } from 'react';

import { useDependencies } from '../dependencies-context';

/** Returns the clock's time, refreshed every `intervalMs`. */
export function useNow(intervalMs: number): number {
  const { clock } = useDependencies();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return now;
}
