import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { useDatabase } from '@/db/database-context';
import { createInstance, deleteInstance, updateInstance } from '@/db/repositories/instances';
import { useQuery } from '@/db/use-query';
import { formatCount } from '@/domain/format-count';
import { pickChangedFields } from '@/domain/records/changed-fields';
import { instanceSchema, type Instance, type InstanceInput } from '@/domain/records/instance';
import { ProjectServiceField } from '@/features/services/project-service-field';
import {
  loadInstanceEditorData,
  type InstanceEditorData,
} from '@/operations/architecture-map/load-editor-data';
import type { ProjectMap } from '@/operations/architecture-map/load-project-map';
import { DeleteRow, FormSheet, QueryScreen, Section, SelectRow, TextField } from '@/ui';

/** `instanceId` edits an instance. `projectId` adds one, by default to `environmentId`. */
export type InstanceEditorParams = {
  instanceId?: string;
  projectId?: string;
  environmentId?: string;
};

export function InstanceEditorScreen({
  instanceId,
  projectId,
  environmentId,
}: InstanceEditorParams) {
  const query = useQuery(loadInstanceEditorData, { instanceId, projectId });
  return (
    <QueryScreen isSheet query={query} recordName={instanceId ? 'instance' : 'project'}>
      {(data) => <InstanceEditor {...data} environmentId={environmentId} />}
    </QueryScreen>
  );
}

function InstanceEditor({
  map,
  instance,
  environmentId,
}: InstanceEditorData & { environmentId?: string }) {
  const database = useDatabase();
  const [initialInstance] = useState(instance);
  const form = useForm({
    resolver: zodResolver(instanceSchema),
    defaultValues: {
      environmentId: instance?.environmentId ?? environmentId ?? map.environments[0]?.id ?? '',
      projectServiceId: instance?.projectServiceId ?? null,
      name: instance?.name ?? '',
      host: instance?.host ?? '',
      region: instance?.region ?? '',
    },
  });
  const { control } = form;

  async function saveInstance(values: InstanceInput): Promise<void> {
    if (initialInstance) {
      const changes = pickChangedFields<InstanceInput>(initialInstance, values);
      await updateInstance(database, initialInstance.id, changes);
    } else {
      await createInstance(database, values);
    }
  }

  function suggestName(projectServiceId: string | null): void {
    const service = map.services.find(({ id }) => id === projectServiceId);
    if (!service || form.getValues('name') !== '') return;
    form.setValue('name', service.catalogService.name, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormSheet
      title={instance ? 'Edit instance' : 'New instance'}
      form={form}
      onSave={saveInstance}
    >
      <Section>
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="Required"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Controller
          control={control}
          name="projectServiceId"
          render={({ field }) => (
            <ProjectServiceField
              isOptional
              projectId={map.projectId}
              value={field.value ?? null}
              onChange={(projectServiceId) => {
                field.onChange(projectServiceId);
                suggestName(projectServiceId);
              }}
            />
          )}
        />
        <Controller
          control={control}
          name="environmentId"
          render={({ field, fieldState }) => (
            <SelectRow
              label="Environment"
              options={map.environments.map(({ id, name }) => ({
                value: id,
                label: name,
              }))}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </Section>
      <Section footer="Host and region are optional.">
        <TextField
          control={control}
          name="host"
          label="Host"
          kind="url"
          isMonospace
          placeholder="api.example.com"
        />
        <TextField
          control={control}
          name="region"
          label="Region"
          kind="code"
          placeholder="us-east-1"
        />
      </Section>
      {instance && <DeleteInstanceSection map={map} instance={instance} />}
    </FormSheet>
  );
}

function DeleteInstanceSection({ map, instance }: { map: ProjectMap; instance: Instance }) {
  const database = useDatabase();
  const connectionCount = map.connections.filter(({ fromInstanceId, toInstanceId }) =>
    [fromInstanceId, toInstanceId].includes(instance.id),
  ).length;
  const message =
    connectionCount === 0
      ? 'It has no connections.'
      : `This also deletes ${formatCount(connectionCount, 'connection')}.`;
  return (
    <Section>
      <DeleteRow
        label="Delete instance"
        confirmation={{ title: `Delete ${instance.name}?`, message }}
        onDelete={() => deleteInstance(database, instance.id)}
      />
    </Section>
  );
}
