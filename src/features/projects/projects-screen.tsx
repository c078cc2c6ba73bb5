import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useFocusedQuery } from '@/db/use-query';
import { useToday } from '@/features/costs/use-today';
import { useSearchResults } from '@/features/search/use-search-results';
import { loadProjectSummaries } from '@/operations/projects/load-project-summaries';
import { ListScreen, QueryView, SearchField } from '@/ui';

import { NoProjectsState } from './no-projects-state';
import { ProjectCard } from './project-card';
import { ProjectCardsSkeleton } from './project-cards-skeleton';

export function ProjectsScreen() {
  const router = useRouter();
  const query = useFocusedQuery(loadProjectSummaries, useToday());
  const [searchText, setSearchText] = useState('');
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const searchResults = useSearchResults(searchText, isSearchFocused);
  const summaries = query.status === 'success' ? query.data : [];
  const openNewProject = () => router.navigate('/sheets/new-project');

  const screenProps = {
    title: 'Projects',
    titleStyle: 'large',
    actions: [{ label: 'New project', icon: 'add', onPress: openNewProject }],
    header: (summaries.length > 0 || searchText !== '') && (
      <SearchField
        label="Search"
        placeholder="Projects, services, variables"
        value={searchText}
        onChangeText={setSearchText}
        onFocus={() => setIsSearchFocused(true)}
        onBlur={() => setIsSearchFocused(false)}
      />
    ),
  } as const;

  // Both branches render a `ListScreen`, so the search field stays mounted and keeps its focus.
  if (searchText.trim() !== '') return <ListScreen {...screenProps} {...searchResults} />;
  return (
    <ListScreen
      {...screenProps}
      itemLayout="cards"
      sections={[{ key: 'projects', items: summaries }]}
      getKey={({ project }) => project.id}
      renderItem={(summary) => <ProjectCard summary={summary} />}
      placeholder={
        <QueryView query={query} skeleton={<ProjectCardsSkeleton />}>
          {() => <NoProjectsState />}
        </QueryView>
      }
    />
  );
}
