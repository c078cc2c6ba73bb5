import { useLocalSearchParams } from 'expo-router';

import { ArchitectureMapScreen } from '@/features/architecture-map/architecture-map-screen';

export default function ArchitectureMapRoute() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <ArchitectureMapScreen projectId={projectId} />;
}
