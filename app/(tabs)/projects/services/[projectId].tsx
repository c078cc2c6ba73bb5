import { useLocalSearchParams } from 'expo-router';

import { ProjectServicesScreen } from '@/features/projects/detail/project-services-screen';

export default function ProjectServicesRoute() {
  const { projectId = '' } = useLocalSearchParams<{ projectId?: string }>();
  return <ProjectServicesScreen projectId={projectId} />;
}
