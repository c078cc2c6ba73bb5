import { useLocalSearchParams } from 'expo-router';

import { CredentialsScreen } from '@/features/credentials/credentials-screen';

export default function ProjectCredentialsRoute() {
  const { projectServiceId, query } = useLocalSearchParams<{
    projectServiceId?: string;
    query?: string;
  }>();
  return (
    <CredentialsScreen tab="projects" projectServiceId={projectServiceId} initialQuery={query} />
  );
}
