import { useLocalSearchParams } from 'expo-router';

import { ConnectionEditorScreen } from '@/features/architecture-map/editors/connection-editor-screen';

export default function ConnectionRoute() {
  const { connectionId = '' } = useLocalSearchParams<{ connectionId?: string }>();
  return <ConnectionEditorScreen connectionId={connectionId} />;
}
