import { useRouter } from 'expo-router';
import { useMemo } from 'react';

import { getSettings } from '@/db/repositories/settings';
import type { SqlExecutor } from '@/db/sql-executor';
import { useQuery } from '@/db/use-query';
import type { SearchEntry, SearchKind } from '@/domain/search/search-entry';
import { querySearchIndex } from '@/domain/search/search-index';
import { loadSearchIndex } from '@/operations/search/search-records';
import { NoResultsState, QueryView, Row, Section, SkeletonRows } from '@/ui';

import { SearchResultRow } from './search-result-row';

const GROUP_TITLES: Record<SearchKind, string> = {
  project: 'Projects',
  service: 'Services',
  instance: 'Instances',
  variable: 'Variables',
  credential: 'Credentials',
};

/** Reads nothing until a search starts, so that saves elsewhere do not rebuild the index. */
async function loadSearchData(executor: SqlExecutor, isSearching: boolean) {
  if (!isSearching) return null;
  const { lockCredentials } = await getSettings(executor);
  const index = await loadSearchIndex(executor);
  // The lock guards the list of credential names, so it also guards matches among them.
  const visibleIndex = index.filter(({ kind }) => !(lockCredentials && kind === 'credential'));
  return { index: visibleIndex, areCredentialsLocked: lockCredentials };
}

function getEntryKey({ id }: SearchEntry): string {
  return id;
}

function renderEntry(entry: SearchEntry) {
  return <SearchResultRow entry={entry} />;
}

function LockedCredentialsSection({ searchText }: { searchText: string }) {
  const router = useRouter();
  return (
    <Section>
      <Row
        icon="lock"
        iconColor="green"
        title="Search credentials too"
        subtitle="Their names are hidden until you unlock"
        hasChevron
        onPress={() =>
          router.navigate({ pathname: '/projects/credential', params: { query: searchText } })
        }
      />
    </Section>
  );
}

/**
 * Returns the props with which a `ListScreen` shows the results for `searchText`. The index loads
 * as soon as `isFieldFocused` is true, while the keyboard opens.
 */
export function useSearchResults(searchText: string, isFieldFocused: boolean) {
  const query = useQuery(loadSearchData, isFieldFocused || searchText.trim() !== '');
  const data = query.status === 'success' ? query.data : null;
  const sections = useMemo(
    () =>
      querySearchIndex(data?.index ?? [], searchText).map(({ kind, entries }) => ({
        key: kind,
        title: GROUP_TITLES[kind],
        items: entries,
      })),
    [data, searchText],
  );

  return {
    sections,
    getKey: getEntryKey,
    renderItem: renderEntry,
    placeholder: (
      <QueryView query={query}>
        {() => (data ? <NoResultsState query={searchText} /> : <SkeletonRows />)}
      </QueryView>
    ),
    footer: data?.areCredentialsLocked && (
      <LockedCredentialsSection searchText={searchText.trim()} />
    ),
  };
}
