import { useMemo } from 'react';

import type { Database } from '@/db/database';
import { useDatabase } from '@/db/database-context';
import type { AppDependencies } from '@/platform/app-dependencies';
import { useDependencies } from '@/platform/dependencies-context';

/** The first argument of every operation. */
export interface OperationContext {
  database: Database;
  dependencies: AppDependencies;
}

export function useOperationContext(): OperationContext {
  const database = useDatabase();
  const dependencies = useDependencies();
  return useMemo(() => ({ database, dependencies }), [database, dependencies]);
}
