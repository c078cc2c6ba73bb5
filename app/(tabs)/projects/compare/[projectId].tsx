import { useLocalSearchParams } from 'expo-router';

import { CompareScreen } from '@/features/environments/compare/compare-screen';

export default function CompareRoute() {
  const { projectId, environmentId } = useLocalSearchParams<{
    projectId: string;
    environmentId?: string;
  }>();
  return <CompareScreen projectId={projectId} environmentId={environmentId} />;
}
