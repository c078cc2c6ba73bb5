import { useEffect, useEffectEvent, useState } from 'react';

import { listCatalogServices } from '@/db/repositories/custom-services';
import { findProjectService } from '@/db/repositories/project-services';
import { findProject } from '@/db/repositories/projects';
import type { SqlExecutor } from '@/db/sql-executor';
import { useQuery } from '@/db/use-query';
import { SERVICE_CATEGORY_LABELS, type CatalogService } from '@/domain/catalog/catalog';
import type { ProjectService } from '@/domain/records/project-service';
import { CustomServicePrompt } from '@/features/catalog/custom-service-prompt';
import { ServiceLogo } from '@/features/catalog/service-logo';
import { ServiceCostsSection } from '@/features/costs/service-costs-section';
import { ServiceCredentialsSection } from '@/features/credentials/service-credentials-section';
import { ServiceVariablesSection } from '@/features/environments/service-variables-section';
import { Hero, QueryScreen, Screen, showToast, sizes, useCloseScreen, type MenuItem } from '@/ui';

import { ServiceNotesSection } from './service-notes-section';
import { useRemoveService } from './use-remove-service';

async function loadService(executor: SqlExecutor, projectServiceId: string) {
  const service = await findProjectService(executor, projectServiceId);
  const project = service && (await findProject(executor, service.projectId));
  if (!service || !project) return null;
  return {
    service,
    projectName: project.name,
    catalogServices: await listCatalogServices(executor),
  };
}

interface LoadedServiceProps {
  service: ProjectService;
  projectName: string;
  catalogServices: readonly CatalogService[];
  highlightedVariableId?: string;
}

function LoadedService(props: LoadedServiceProps) {
  const { service, projectName, catalogServices, highlightedVariableId } = props;
  const { catalogService } = service;
  const removeService = useRemoveService(service);
  const [isEditing, setIsEditing] = useState(false);
  const isEditable = catalogServices.some(
    ({ id, isCustom }) => isCustom && id === catalogService.id,
  );
  const editItem: MenuItem = {
    label: 'Edit service',
    icon: 'edit',
    onSelect: () => setIsEditing(true),
  };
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
            ...(isEditable ? [editItem] : []),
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
      {isEditing && (
        <CustomServicePrompt
          draft={catalogService}
          catalogServices={catalogServices}
          onClose={() => setIsEditing(false)}
        />
      )}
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
