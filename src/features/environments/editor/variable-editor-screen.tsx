import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { deleteVariables } from '@/db/repositories/variables';
import { useQuery } from '@/db/use-query';
import { DuplicateError } from '@/domain/errors';
import { pickChangedFields } from '@/domain/records/changed-fields';
import { usePaywall } from '@/features/billing/use-paywall';
import { useOperationContext } from '@/operations/operation-context';
import {
  loadVariableEditorData,
  type VariableEditorData,
  type VariableLocator,
} from '@/operations/variables/load-variable-editor-data';
import { saveVariable } from '@/operations/variables/save-variable';
import { Banner, DeleteRow, FormSheet, QueryScreen, Section, type SaveResult } from '@/ui';

import { KeySection } from './key-section';
import { PlacementSection } from './placement-section';
import { useChooseContent } from './use-choose-content';
import { ValueSection } from './value-section';
import { variableFormSchema, type VariableFormValues } from './variable-form';

export function VariableEditorScreen(locator: VariableLocator) {
  const query = useQuery(loadVariableEditorData, locator);
  return (
    <QueryScreen query={query} recordName={locator.variableId ? 'variable' : 'environment'} isSheet>
      {(data) => <VariableEditor data={data} locator={locator} />}
    </QueryScreen>
  );
}

function VariableEditor({ data, locator }: { data: VariableEditorData; locator: VariableLocator }) {
  // Edits are detected against the variable with which the editor opened.
  const [variable] = useState(data.variable);
  const context = useOperationContext();
  const { runWithPaywall } = usePaywall();
  const chooseContent = useChooseContent(variable);
  const defaultValues: VariableFormValues = {
    key: variable?.key ?? '',
    value: variable?.value ?? '',
    encryptionChoice: null,
    credentialId: variable?.credentialId ?? null,
    environmentId: data.environmentId ?? data.environments[0]?.id ?? '',
    envGroupId: variable?.envGroupId ?? locator.envGroupId ?? null,
    projectServiceId: variable?.projectServiceId ?? locator.projectServiceId ?? null,
  };
  const form = useForm<VariableFormValues>({
    resolver: zodResolver(variableFormSchema),
    defaultValues,
  });

  async function saveForm(values: VariableFormValues): Promise<SaveResult> {
    const content = await chooseContent(values);
    if (!content) return 'keep-open';
    const changes = pickChangedFields(defaultValues, values);
    const { key, envGroupId, projectServiceId } = { ...(data.variable ?? values), ...changes };
    const input = {
      variableId: variable?.id,
      key,
      environmentId: values.environmentId,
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
      {data.variable?.hasMissingCredential && (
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
