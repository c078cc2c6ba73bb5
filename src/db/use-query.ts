import { useEffect, useEffectEvent, useState } from 'react';

import type { QueryState } from '@/domain/query-state';

import { useDatabase } from './database-context';
import type { SqlExecutor } from './sql-executor';
import { watchQuery } from './watch-query';

/**
 * Loads data and reloads it when a table that `load` read changes. While new `loadArguments` load,
 * the previous data stays. `load` must be a module-level function that only reads through its
 * executor. `loadArguments` are compared as JSON.
 */
export function useQuery<Arguments extends unknown[], Data>(
  load: (executor: SqlExecutor, ...loadArguments: Arguments) => Promise<Data>,
  ...loadArguments: Arguments
): QueryState<Data> {
  const database = useDatabase();
  const [state, setState] = useState<QueryState<Data>>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);
  const argumentsKey = JSON.stringify(loadArguments);
  const getArguments = useEffectEvent(() => loadArguments);

  useEffect(() => {
    function retry(): void {
      setState({ status: 'loading' });
      setAttemptCount((count) => count + 1);
    }
    const currentArguments = getArguments();
    return watchQuery(database, (executor) => load(executor, ...currentArguments), {
      onData: (data) => setState({ status: 'success', data }),
      onError: () => setState({ status: 'error', retry }),
    });
  }, [database, load, argumentsKey, attemptCount]);

  return state;
}
