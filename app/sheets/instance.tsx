import { useLocalSearchParams } from 'expo-router';

import {
  InstanceSheet,
  type InstanceSheetProps,
} from '@/features/architecture-map/editors/instance-sheet';

export default function InstanceRoute() {
  const { instanceId, projectId, environmentId } = useLocalSearchParams<InstanceSheetProps>();
  return (
    <InstanceSheet instanceId={instanceId} projectId={projectId} environmentId={environmentId} />
  );
}
