import { useLocalSearchParams } from 'expo-router';

import { ServiceScreen } from '@/features/services/service-screen';

export default function ServiceRoute() {
  const { projectServiceId, highlightedVariableId } = useLocalSearchParams<{
    projectServiceId: string;
    highlightedVariableId?: string;
  }>();
  return (
    <ServiceScreen
      projectServiceId={projectServiceId}
      highlightedVariableId={highlightedVariableId}
    />
  );
}
