import { useRouter } from 'expo-router';

import { useQuery } from '@/db/use-query';
import { useToday } from '@/features/costs/use-today';
import { loadProjectDetail } from '@/operations/projects/load-project-detail';
import { EmptyState, ListScreen, QueryScreen } from '@/ui';

import { ServiceRow } from './service-row';

export function ProjectServicesScreen({ projectId }: { projectId: string }) {
  const router = useRouter();
  const query = useQuery(loadProjectDetail, projectId, useToday());
  const openCatalog = () => router.navigate({ pathname: '/sheets/catalog', params: { projectId } });
  return (
    <QueryScreen query={query} recordName="project">
      {({ services }) => (
        <ListScreen
          title="Services"
          actions={[{ label: 'Add services', icon: 'add', onPress: openCatalog }]}
          sections={[{ key: 'services', footer: 'Amounts are per month.', items: services }]}
          getKey={({ service }) => service.id}
          renderItem={(summary) => <ServiceRow summary={summary} />}
          placeholder={
            <EmptyState
              icon="layers"
              title="No services"
              message="Add the languages, clouds and tools this project runs on."
              action={{ label: 'Browse the catalog', onPress: openCatalog }}
            />
          }
        />
      )}
    </QueryScreen>
  );
}
