import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { deleteVariables } from '@/db/repositories/variables';
import { useQuery } from '@/db/use-query';
import { DuplicateError } from '@/domain/errors';
import { VARIABLE_KEY_PATTERN } from '@/domain/records/variable';
import { convertToVariableKey } from '@/domain/variables/convert-key';
import { usePaywall } from '@/features/billing/use-paywall';
import { ProjectServiceField } from '@/features/services/project-service-field';
import { useOperationContext } from '@/operations/operation-context';
import {
  findVariableEditorData,
  type VariableEditorData,
  type VariableLocator,
} from '@/operations/variables/load-environments';
import { saveVariable } from '@/operations/variables/save-variable';
import {
  Banner,
  DeleteRow,
  FormSheet,
  QueryScreen,
  Row,
  Section,
  SelectRow,
  TextField,
  type SaveResult,
} from '@/ui';

import { GroupField } from '../group-field';
import { useChooseContent } from './use-choose-content';
import { ValueSection } from './value-section';
import { variableFormSchema, type VariableFormValues } from './variable-form';

type VariableForm = UseFormReturn<VariableFormValues>;

export function VariableEditorScreen(locator: VariableLocator) {
  const query = useQuery(findVariableEditorData, locator);
  return (
    <QueryScreen query={query} recordName={locator.variableId ? 'variable' : 'environment'} isSheet>
      {(data) => <VariableEditor data={data} locator={locator} />}
    </QueryScreen>
  );
}

function VariableEditor({ data, locator }: { data: VariableEditorData; locator: VariableLocator }) {
  const { variable } = data;
  const context = useOperationContext();
  const { runWithPaywall } = usePaywall();
  const chooseContent = useChooseContent(variable);
  const form = useForm<VariableFormValues>({
    resolver: zodResolver(variableFormSchema),
    defaultValues: {
      key: variable?.key ?? '',
      value: variable?.value ?? '',
      encryptionChoice: null,
      credentialId: variable?.credentialId ?? null,
      environmentId: data.environmentId ?? data.environments[0]?.id ?? '',
      envGroupId: variable?.envGroupId ?? locator.envGroupId ?? null,
      projectServiceId: variable?.projectServiceId ?? locator.projectServiceId ?? null,
    },
  });

  async function saveForm(values: VariableFormValues): Promise<SaveResult> {
    const content = await chooseContent(values);
    if (!content) return 'keep-open';
    const { key, environmentId, envGroupId, projectServiceId } = values;
    const input = {
      variableId: variable?.id,
      key,
      environmentId,
      envGroupId,
      projectServiceId,
      content,
    };
    try {
      const { isCompleted } = await runWithPaywall(() => saveVariable(context, input));
      return isCompleted ? undefined : 'keep-open';
    } catch (error) {
      if (!(error instanceof DuplicateError)) throw error;
      form.setError('key', { message: error.message }, { shouldFocus: true });
      return 'keep-open';
    }
  }

  return (
    <FormSheet title={variable ? 'Edit variable' : 'New variable'} form={form} onSave={saveForm}>
      {variable?.hasMissingCredential && (
        <Banner message="This variable’s credential was deleted or hasn’t synced yet. Enter a value or link another credential." />
      )}
      <KeySection form={form} autoFocus={!variable} />
      <ValueSection form={form} savedVariable={variable} />
      <PlacementSection form={form} data={data} />
      {variable && (
        <Section>
          <DeleteRow
            label="Delete variable"
            confirmation={{
              title: `Delete ${variable.key}?`,
              message: variable.credentialId === null ? undefined : 'Its credential is kept.',
            }}
            onDelete={() => deleteVariables(context.database, [variable.id])}
          />
        </Section>
      )}
    </FormSheet>
  );
}

function KeySection({ form, autoFocus }: { form: VariableForm; autoFocus: boolean }) {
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

function PlacementSection({ form, data }: { form: VariableForm; data: VariableEditorData }) {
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
