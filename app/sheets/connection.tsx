import { useLocalSearchParams } from 'expo-router';

import { ConnectionSheet } from '@/features/architecture-map/editors/connection-sheet';

export default function ConnectionRoute() {
  const { connectionId = '' } = useLocalSearchParams<{ connectionId?: string }>();
  return <ConnectionSheet connectionId={connectionId} />;
}
