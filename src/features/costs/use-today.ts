import { useEffect, useState } from 'react';

import { addDays, toCalendarDate, toLocalDate } from '@/domain/dates/calendar-date';
import { useDependencies } from '@/platform/dependencies-context';

/** Returns the device's calendar date, updated at midnight and when the app resumes. */
export function useToday(): string {
  const { appState, clock } = useDependencies();
  const [today, setToday] = useState(() => toCalendarDate(clock.now()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function scheduleUpdate(): void {
      const nextMidnight = toLocalDate(addDays(toCalendarDate(clock.now()), 1), 0);
      timer = setTimeout(updateToday, nextMidnight.getTime() - clock.now());
    }

    function updateToday(): void {
      clearTimeout(timer);
      setToday(toCalendarDate(clock.now()));
      scheduleUpdate();
    }

    scheduleUpdate();
    const unsubscribe = appState.subscribe(updateToday);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appState, clock]);

  return today;
}
