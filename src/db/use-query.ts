import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { QueryState } from '@/domain/query-state';

import { useDatabase } from './database-context';
import type { SqlExecutor } from './sql-executor';
import { watchQuery, type QueryWatcher } from './watch-query';

type Loader<Arguments extends unknown[], Data> = (
  executor: SqlExecutor,
  ...loadArguments: Arguments
) => Promise<Data>;

/**
 * Loads data and reloads it when a table that `load` read changes. While new `loadArguments` load,
 * the previous data stays. `load` must be a module-level function that only reads through its
 * executor. `loadArguments` are compared as JSON.
 */
export function useQuery<Arguments extends unknown[], Data>(
  load: Loader<Arguments, Data>,
  ...loadArguments: Arguments
): QueryState<Data> {
  return usePausableQuery(load, loadArguments, false).state;
}

/**
 * `useQuery` for a screen that reads a whole table. While another screen covers it, a reload waits
 * until it is focused again, so that a save does not wait for screens that nobody sees.
 */
export function useFocusedQuery<Arguments extends unknown[], Data>(
  load: Loader<Arguments, Data>,
  ...loadArguments: Arguments
): QueryState<Data> {
  const { state, setPaused } = usePausableQuery(load, loadArguments, true);
  // Unlike `useIsFocused`, this does not render the screen again on each change of focus.
  useFocusEffect(
    useCallback(() => {
      setPaused(false);
      return () => setPaused(true);
    }, [setPaused]),
  );
  return state;
}

function usePausableQuery<Arguments extends unknown[], Data>(
  load: Loader<Arguments, Data>,
  loadArguments: Arguments,
  startsPaused: boolean,
) {
  const database = useDatabase();
  const [state, setState] = useState<QueryState<Data>>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);
  const watcherRef = useRef<QueryWatcher>(null);
  const isPausedRef = useRef(startsPaused);
  const argumentsKey = JSON.stringify(loadArguments);
  const getArguments = useEffectEvent(() => loadArguments);

  useEffect(() => {
    function retry(): void {
      setState({ status: 'loading' });
      setAttemptCount((count) => count + 1);
    }
    const currentArguments = getArguments();
    const watcher = watchQuery(database, (executor) => load(executor, ...currentArguments), {
      onData: (data) => setState({ status: 'success', data }),
      onError: () => setState({ status: 'error', retry }),
    });
    watcher.setPaused(isPausedRef.current);
    watcherRef.current = watcher;
    return watcher.stop;
  }, [database, load, argumentsKey, attemptCount]);

  const setPaused = useCallback((isPaused: boolean) => {
    isPausedRef.current = isPaused;
    watcherRef.current?.setPaused(isPaused);
  }, []);

  return { state, setPaused };
}
