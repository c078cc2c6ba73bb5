import { useRouter } from 'expo-router';

import { useQuery } from '@/db/use-query';
import { ProjectArchitectureSection } from '@/features/architecture-map/project-architecture-section';
import { ProjectCostsSection } from '@/features/costs/project-costs-section';
import { useToday } from '@/features/costs/use-today';
import { ProjectEnvironmentsSection } from '@/features/environments/project-environments-section';
import { loadProjectDetail, type ProjectDetail } from '@/operations/projects/load-project-detail';
import { QueryScreen, Screen } from '@/ui';

import { LinksSection } from './links-section';
import { ProjectHeader } from './project-header';
import { ProjectStats } from './project-stats';
import { ServicesSection } from './services-section';
import { useDeleteProject } from './use-delete-project';

function LoadedProject({ detail }: { detail: ProjectDetail }) {
  const { project } = detail;
  const router = useRouter();
  const deleteProject = useDeleteProject(project);
  const params = { projectId: project.id };
  const openEditor = () => router.navigate({ pathname: '/sheets/edit-project', params });
  const openExport = () => router.navigate({ pathname: '/sheets/export-dotenv', params });

  return (
    <Screen
      title={project.name}
      titleStyle="hidden"
      actions={[
        { label: 'Export .env', icon: 'share', onPress: openExport },
        {
          label: 'Project actions',
          icon: 'more',
          items: [
            { label: 'Edit project', icon: 'edit', onSelect: openEditor },
            {
              label: 'Delete project',
              icon: 'delete',
              isDestructive: true,
              onSelect: deleteProject,
            },
          ],
        },
      ]}
    >
      <ProjectHeader project={project} />
      <ProjectStats detail={detail} />
      <ServicesSection detail={detail} />
      <ProjectEnvironmentsSection projectId={project.id} />
      <ProjectArchitectureSection projectId={project.id} />
      <ProjectCostsSection projectId={project.id} />
      <LinksSection links={project.links} onEdit={openEditor} />
    </Screen>
  );
}

export function ProjectScreen({ projectId }: { projectId: string }) {
  const query = useQuery(loadProjectDetail, projectId, useToday());
  return (
    <QueryScreen query={query} recordName="project">
      {(detail) => <LoadedProject detail={detail} />}
    </QueryScreen>
  );
}
