import { useLocalSearchParams } from 'expo-router';

import { EnvironmentScreen } from '@/features/environments/environment/environment-screen';

export default function EnvironmentRoute() {
  const { environmentId, highlightedVariableId } = useLocalSearchParams<{
    environmentId: string;
    highlightedVariableId?: string;
  }>();
  return (
    <EnvironmentScreen
      environmentId={environmentId}
      highlightedVariableId={highlightedVariableId}
    />
  );
}
