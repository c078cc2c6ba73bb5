import { useWatch } from 'react-hook-form';

import { ProjectServiceField } from '@/features/services/project-service-field';
import type { VariableEditorData } from '@/operations/variables/load-variable-editor-data';
import { Section, SelectRow } from '@/ui';

import { GroupField } from '../group-field';
import type { VariableForm } from './variable-form';

export function PlacementSection({ form, data }: { form: VariableForm; data: VariableEditorData }) {
  const [environmentId, envGroupId, projectServiceId] = useWatch({
    control: form.control,
    name: ['environmentId', 'envGroupId', 'projectServiceId'],
  });
  return (
    <Section>
      {data.environmentId === null && (
        <SelectRow
          label="Environment"
          options={data.environments.map(({ id, name }) => ({ value: id, label: name }))}
          value={environmentId}
          error={form.formState.errors.environmentId?.message}
          onChange={(id) => {
            form.setValue('environmentId', id, { shouldDirty: true });
            form.setValue('envGroupId', null);
          }}
        />
      )}
      <GroupField
        label="Group"
        groups={data.groups.filter((group) => group.environmentId === environmentId)}
        value={envGroupId}
        onChange={(id) => form.setValue('envGroupId', id, { shouldDirty: true })}
      />
      <ProjectServiceField
        projectId={data.projectId}
        isOptional
        value={projectServiceId}
        onChange={(id) => form.setValue('projectServiceId', id, { shouldDirty: true })}
      />
    </Section>
  );
}
