import { useLocalSearchParams } from 'expo-router';

import {
  InstanceEditorScreen,
  type InstanceEditorParams,
} from '@/features/architecture-map/editors/instance-editor-screen';

export default function InstanceRoute() {
  const { instanceId, projectId, environmentId } = useLocalSearchParams<InstanceEditorParams>();
  return (
    <InstanceEditorScreen
      instanceId={instanceId}
      projectId={projectId}
      environmentId={environmentId}
    />
  );
}
