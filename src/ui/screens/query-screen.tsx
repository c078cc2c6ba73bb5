import type { ReactNode } from 'react';

import type { QueryState } from '@/domain/query-state';

import { QueryView } from '../feedback/query-view';
import { NotFoundState } from '../feedback/states';
import { Screen } from './screen';
import { Sheet } from './sheet';

interface QueryScreenProps<Data> {
  query: QueryState<Data | null | undefined>;
  /** Names the record in the not-found state, in lower case: "project". */
  recordName: string;
  isSheet?: boolean;
  /** Renders the whole screen or sheet once the record has loaded. */
  children: (data: Data) => ReactNode;
}

/** Shows the loading, error and not-found states of a screen that is about one record. */
export function QueryScreen<Data>({
  query,
  recordName,
  isSheet,
  children,
}: QueryScreenProps<Data>) {
  if (query.status === 'success' && query.data !== null && query.data !== undefined) {
    return children(query.data);
  }
  const Container = isSheet ? Sheet : Screen;
  return (
    <Container title="">
      <QueryView query={query}>{() => <NotFoundState recordName={recordName} />}</QueryView>
    </Container>
  );
}
