import { useRouter } from 'expo-router';

import { formatCount } from '@/domain/format-count';
import { createServiceInstances } from '@/operations/architecture-map/create-service-instances';
import type { ProjectMap } from '@/operations/architecture-map/load-project-map';
import { useOperationContext } from '@/operations/operation-context';
import { EmptyState, Screen, showErrorToast, useCloseScreen } from '@/ui';

function MapEmptyState({ map: { projectId, services, environments } }: { map: ProjectMap }) {
  const router = useRouter();
  const closeScreen = useCloseScreen();
  const context = useOperationContext();
  const addInstanceAction = {
    label: 'Add an instance',
    onPress: () => router.push({ pathname: '/sheets/instance', params: { projectId } }),
  };

  if (environments.length === 0) {
    return (
      <EmptyState
        icon="architecture"
        title="No environments"
        message="Instances run in an environment. Add one to the project first."
        action={{ label: 'Back to project', onPress: closeScreen }}
      />
    );
  }

  const hasServices = services.length > 0;
  const createFromServicesAction = {
    label: `Create from ${formatCount(services.length, 'service')}`,
    onPress: () => void createServiceInstances(context, projectId).catch(showErrorToast),
  };
  return (
    <EmptyState
      icon="architecture"
      title="Nothing mapped yet"
      message="Add the servers, databases and apps this project runs, then draw how they connect."
      action={hasServices ? createFromServicesAction : addInstanceAction}
      secondaryAction={hasServices ? addInstanceAction : undefined}
    />
  );
}

export function MapEmptyScreen({ map }: { map: ProjectMap }) {
  return (
    <Screen title="Architecture">
      <MapEmptyState map={map} />
    </Screen>
  );
}
