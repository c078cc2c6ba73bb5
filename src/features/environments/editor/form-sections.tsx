import { useWatch } from 'react-hook-form';

import { VARIABLE_KEY_PATTERN } from '@/domain/records/variable';
import { convertToVariableKey } from '@/domain/variables/convert-key';
import { ProjectServiceField } from '@/features/services/project-service-field';
import type { VariableEditorData } from '@/operations/variables/load-environments';
import { Row, Section, SelectRow, TextField } from '@/ui';

import { GroupField } from '../group-field';
import type { VariableForm } from './variable-form';

export function KeySection({ form, autoFocus }: { form: VariableForm; autoFocus: boolean }) {
  const key = useWatch({ control: form.control, name: 'key' }).trim();
  const convertedKey = convertToVariableKey(key);
  return (
    <Section>
      <TextField
        control={form.control}
        name="key"
        label="Key"
        kind="code"
        autoCapitalize="characters"
        autoFocus={autoFocus}
        placeholder="DATABASE_URL"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('value')}
      />
      {convertedKey !== key && VARIABLE_KEY_PATTERN.test(convertedKey) && (
        <Row
          title={`Use ${convertedKey}`}
          titleColor="accent"
          onPress={() =>
            form.setValue('key', convertedKey, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
    </Section>
  );
}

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
