import { useEffect, useEffectEvent, useState } from 'react';

import { findProjectService } from '@/db/repositories/project-services';
import { findProject } from '@/db/repositories/projects';
import type { SqlExecutor } from '@/db/sql-executor';
import { useQuery } from '@/db/use-query';
import { SERVICE_CATEGORY_LABELS } from '@/domain/catalog/catalog';
import type { ProjectService } from '@/domain/records/project-service';
import { ServiceLogo } from '@/features/catalog/service-logo';
import { ServiceCostsSection } from '@/features/costs/service-costs-section';
import { ServiceCredentialsSection } from '@/features/credentials/service-credentials-section';
import { ServiceVariablesSection } from '@/features/environments/service-variables-section';
import { Hero, QueryScreen, Screen, showToast, sizes, useCloseScreen } from '@/ui';

import { ServiceNotesSection } from './service-notes-section';
import { useRemoveService } from './use-remove-service';

async function loadService(executor: SqlExecutor, projectServiceId: string) {
  const service = await findProjectService(executor, projectServiceId);
  const project = service && (await findProject(executor, service.projectId));
  return service && project && { service, projectName: project.name };
}

interface LoadedServiceProps {
  service: ProjectService;
  projectName: string;
  highlightedVariableId?: string;
}

function LoadedService({ service, projectName, highlightedVariableId }: LoadedServiceProps) {
  const { catalogService } = service;
  const removeService = useRemoveService(service);
  const variablesSection = (
    <ServiceVariablesSection
      projectServiceId={service.id}
      highlightedVariableId={highlightedVariableId}
    />
  );
  return (
    <Screen
      title={catalogService.name}
      titleStyle="hidden"
      actions={[
        {
          label: 'Service actions',
          icon: 'more',
          items: [
            {
              label: 'Remove service',
              icon: 'delete',
              isDestructive: true,
              onSelect: removeService,
            },
          ],
        },
      ]}
    >
      <Hero
        leading={<ServiceLogo service={catalogService} size={sizes.heroLogo} />}
        title={catalogService.name}
        subtitle={`${projectName} · ${SERVICE_CATEGORY_LABELS[catalogService.category]}`}
      />
      {/* A variable opened from search is shown without scrolling. */}
      {highlightedVariableId ? variablesSection : null}
      <ServiceCostsSection projectServiceId={service.id} />
      {!highlightedVariableId && variablesSection}
      <ServiceCredentialsSection projectServiceId={service.id} />
      <ServiceNotesSection service={service} />
    </Screen>
  );
}

/** Closes the service's screen and its child screens when it mounts. */
function RemovedService() {
  const closeScreen = useCloseScreen();
  const leaveScreen = useEffectEvent(() => {
    closeScreen();
    showToast('Service removed');
  });
  useEffect(() => leaveScreen(), []);
  return null;
}

interface ServiceScreenProps {
  projectServiceId: string;
  highlightedVariableId?: string;
}

/** Closes when the service is removed, on any device. A stale link shows the not-found state. */
export function ServiceScreen({ projectServiceId, highlightedVariableId }: ServiceScreenProps) {
  const query = useQuery(loadService, projectServiceId);
  const [wasFound, setWasFound] = useState(false);
  if (query.status === 'success' && query.data !== null && !wasFound) setWasFound(true);
  if (query.status === 'success' && query.data === null && wasFound) return <RemovedService />;

  return (
    <QueryScreen query={query} recordName="service">
      {(data) => <LoadedService {...data} highlightedVariableId={highlightedVariableId} />}
    </QueryScreen>
  );
}
