import { useLocalSearchParams } from 'expo-router';

import { ExportScreen } from '@/features/environments/export/export-screen';

export default function ExportDotenvRoute() {
  const { projectId, environmentId } = useLocalSearchParams<{
    projectId: string;
    environmentId?: string;
  }>();
  return <ExportScreen projectId={projectId} environmentId={environmentId} />;
}
