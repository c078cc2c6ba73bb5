import { useMemo } from 'react';

import { listProjectServices } from '@/db/repositories/project-services';
import { listProjects } from '@/db/repositories/projects';
import type { SqlExecutor } from '@/db/sql-executor';
import { useQuery } from '@/db/use-query';
import { groupBy } from '@/domain/group-by';
import { ServiceLogo } from '@/features/catalog/service-logo';
import { PickerRow, QueryRow, sizes, type PickerOption } from '@/ui';

import { AddServiceRow } from './add-service-row';

async function loadServiceChoices(executor: SqlExecutor, projectId: string | undefined) {
  const projects = (await listProjects(executor)).filter(({ id }) => id === (projectId ?? id));
  const servicesByProjectId = groupBy(
    await listProjectServices(executor, { projectId }),
    (service) => service.projectId,
  );
  const services = projects.flatMap(({ id, name }) =>
    (servicesByProjectId.get(id) ?? []).map((service) => ({ ...service, projectName: name })),
  );
  return { projects, services };
}

interface ProjectServiceFieldProps {
  value: string | null;
  onChange: (projectServiceId: string | null) => void;
  error?: string;
  /** Offers only this project's services. */
  projectId?: string | null;
  /** Adds the option "None". */
  isOptional?: boolean;
  isReadOnly?: boolean;
}

/** A form row that selects one of the projects' services. */
export function ProjectServiceField({
  projectId,
  isOptional,
  ...rowProps
}: ProjectServiceFieldProps) {
  const query = useQuery(loadServiceChoices, projectId ?? undefined);
  const options = useMemo<PickerOption<string | null>[]>(
    () => [
      ...(isOptional ? [{ value: null, label: 'None' }] : []),
      ...(query.status === 'success' ? query.data.services : []).map((service) => ({
        value: service.id,
        label: service.catalogService.name,
        subtitle: service.projectName,
        leading: <ServiceLogo service={service.catalogService} size={sizes.rowLogo} />,
      })),
    ],
    [query, isOptional],
  );
  return (
    <QueryRow title="Service" query={query}>
      {({ projects, services }) => {
        const selected = services.find(({ id }) => id === rowProps.value)?.catalogService;
        return (
          <>
            <PickerRow
              {...rowProps}
              label="Service"
              options={options}
              valueIcon={selected && <ServiceLogo service={selected} size={sizes.smallLogo} />}
              emptyMessage="Add a service to one of your projects first."
            />
            {!selected && !isOptional && (
              <AddServiceRow
                projects={projects}
                projectServiceIds={services.map(({ id }) => id)}
                onAdd={rowProps.onChange}
              />
            )}
          </>
        );
      }}
    </QueryRow>
  );
}
