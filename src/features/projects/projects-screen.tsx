import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useQuery } from '@/db/use-query';
import { useToday } from '@/features/costs/use-today';
import { loadProjectSummaries } from '@/operations/projects/load-project-summaries';
import { ListScreen, QueryView, SearchField } from '@/ui';

import { NoProjectsState } from './no-projects-state';
import { ProjectCard, ProjectCardsSkeleton } from './project-card';

export function ProjectsScreen() {
  const router = useRouter();
  const query = useQuery(loadProjectSummaries, useToday());
  const [searchText, setSearchText] = useState('');
  const summaries = query.status === 'success' ? query.data : [];

  return (
    <ListScreen
      title="Projects"
      titleStyle="large"
      actions={[
        {
          label: 'New project',
          icon: 'add',
          onPress: () => router.navigate('/sheets/new-project'),
        },
      ]}
      header={
        summaries.length > 0 && (
          <SearchField
            label="Search"
            placeholder="Projects, services, variables"
            value={searchText}
            onChangeText={setSearchText}
          />
        )
      }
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
