import type { ReactNode } from 'react';

import type { QueryState } from '@/domain/query-state';

import { SkeletonRows } from './skeleton';
import { ErrorState } from './states';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  if (query.status === 'loading') return skeleton ?? <SkeletonRows />;
  if (query.status === 'error') return <ErrorState onRetry={query.retry} />;
  return children(query.data);
}
