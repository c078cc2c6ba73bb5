import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { QueryState } from '@/domain/query-state';

import { Row } from '../lists/row';
import { Section, SectionHeader } from '../lists/section';
import { SkeletonRows } from './skeleton';

interface QuerySectionProps<Data> {
  title: string;
  query: QueryState<Data>;
  /** Renders the whole section, with its title, once the data has loaded. */
  children: (data: Data) => ReactNode;
}

/** A `QueryView` for one section of a screen. Its title stays while it loads or after it fails. */
export function QuerySection<Data>({ title, query, children }: QuerySectionProps<Data>) {
  if (query.status === 'success') return children(query.data);
  if (query.status === 'error') {
    return (
      <Section title={title}>
        <Row icon="warning" title="Couldn’t load this" value="Retry" onPress={query.retry} />
      </Section>
    );
  }
  return (
    <View>
      <SectionHeader title={title} />
      <SkeletonRows rowCount={2} />
    </View>
  );
}
