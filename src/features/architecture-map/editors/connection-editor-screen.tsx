import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import type { z } from 'zod/v4';

import { useDatabase } from '@/db/database-context';
import { deleteConnection, updateConnection } from '@/db/repositories/connections';
import { useQuery } from '@/db/use-query';
import type { ArchitectureMap } from '@/domain/architecture-map/architecture-map';
import { pickChangedFields } from '@/domain/records/changed-fields';
import { connectionSchema, type ConnectionInput } from '@/domain/records/connection';
import {
  loadConnectionEditorData,
  type ConnectionEditorData,
} from '@/operations/architecture-map/load-editor-data';
import { DeleteRow, FormSheet, PickerRow, QueryScreen, Row, Section, sizes, TextField } from '@/ui';

import { InstanceLogo } from '../instance-logo';

export function ConnectionEditorScreen({ connectionId }: { connectionId: string }) {
  const query = useQuery(loadConnectionEditorData, connectionId);
  return (
    <QueryScreen isSheet query={query} recordName="connection">
      {(data) => <ConnectionEditor {...data} />}
    </QueryScreen>
  );
}

function ConnectionEditor({ map, connection }: ConnectionEditorData) {
  const database = useDatabase();
  const [initialConnection] = useState(connection);
  const form = useForm({
    resolver: zodResolver(connectionSchema),
    defaultValues: {
      fromInstanceId: connection.fromInstanceId,
      toInstanceId: connection.toInstanceId,
      label: connection.label ?? '',
    },
  });
  const { control } = form;

  async function saveConnection(values: ConnectionInput): Promise<void> {
    const changes = pickChangedFields<ConnectionInput>(initialConnection, values);
    await updateConnection(database, connection.id, changes);
  }

  function reverseDirection(): void {
    const { fromInstanceId, toInstanceId } = form.getValues();
    form.setValue('fromInstanceId', toInstanceId, { shouldDirty: true });
    form.setValue('toInstanceId', fromInstanceId, { shouldDirty: true });
  }

  return (
    <FormSheet title="Edit connection" form={form} onSave={saveConnection}>
      <Section footer="Shown on the arrow, such as a protocol or a port.">
        <TextField
          control={control}
          name="label"
          label="Label"
          placeholder="HTTPS"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Section>
      <Section>
        <InstanceField control={control} name="fromInstanceId" label="From" map={map} />
        <InstanceField control={control} name="toInstanceId" label="To" map={map} />
        <Row title="Reverse direction" titleColor="accent" onPress={reverseDirection} />
      </Section>
      <Section>
        <DeleteRow
          label="Delete connection"
          confirmation={{
            title: 'Delete this connection?',
            message: 'Both instances stay on the map.',
          }}
          onDelete={() => deleteConnection(database, connection.id)}
        />
      </Section>
    </FormSheet>
  );
}

interface InstanceFieldProps {
  control: Control<ConnectionInput, unknown, z.output<typeof connectionSchema>>;
  name: 'fromInstanceId' | 'toInstanceId';
  label: string;
  map: ArchitectureMap;
}

function InstanceField({ control, name, label, map }: InstanceFieldProps) {
  const { field, fieldState } = useController({ control, name });
  const selected = map.instances.find(({ id }) => id === field.value);
  const options = map.environments.flatMap((environment) =>
    map.instances
      .filter(({ environmentId }) => environmentId === environment.id)
      .map((instance) => ({
        value: instance.id,
        label: instance.name,
        subtitle: environment.name,
        leading: <InstanceLogo service={instance.service} />,
      })),
  );
  return (
    <PickerRow
      label={label}
      options={options}
      value={field.value}
      onChange={field.onChange}
      valueIcon={selected && <InstanceLogo service={selected.service} size={sizes.smallLogo} />}
      error={fieldState.error?.message}
    />
  );
}
