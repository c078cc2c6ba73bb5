import type { QueryState } from '@/domain/query-state';
import type { Settings } from '@/domain/records/settings';

import { getSettings } from './repositories/settings';
import { useQuery } from './use-query';

export function useSettings(): QueryState<Settings> {
  return useQuery(getSettings);
}
