import type { ReactNode } from 'react';

import type { QueryState } from '@/domain/query-state';

import { Row } from '../lists/row';
import { spacing } from '../theme/tokens';
import { SkeletonBlock } from './skeleton';

interface QueryRowProps<Data> {
  title: string;
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** A `QueryView` whose loading and error states are one row high. */
export function QueryRow<Data>({ title, query, children }: QueryRowProps<Data>) {
  if (query.status === 'success') return children(query.data);
  if (query.status === 'error') {
    return <Row title={title} subtitle="Couldn’t load this." value="Retry" onPress={query.retry} />;
  }
  return <Row title={title} trailing={<SkeletonBlock width="25%" height={spacing.md} />} />;
}
