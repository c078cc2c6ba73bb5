import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { pickChangedFields } from '@/domain/records/changed-fields';
import { usePaywall } from '@/features/billing/use-paywall';
import { LockedState } from '@/features/lock/locked-state';
import { useCaptureProtection } from '@/features/lock/use-capture-protection';
import { useCredentialGate } from '@/features/lock/use-credential-gate';
import { useReminders } from '@/features/reminders/reminders-context';
import type { CredentialDetail } from '@/operations/credentials/load-credentials';
import { createCredential, updateCredential } from '@/operations/credentials/save-credential';
import { useOperationContext } from '@/operations/operation-context';
import { FormSheet, Section, SwitchRow, TagsField, TextField, type SaveResult } from '@/ui';

import {
  credentialFormSchema,
  type CredentialFormInput,
  type CredentialFormOutput,
} from './credential-form';
import { ExpirySection } from './expiry-section';
import { ProjectAndServiceFields } from './project-and-service-fields';
import { ValueField } from './value-field';

interface CredentialEditorProps {
  /** Absent for a new credential. */
  detail?: CredentialDetail;
  defaultValues: CredentialFormInput;
}

export function CredentialEditor({ detail, defaultValues }: CredentialEditorProps) {
  const context = useOperationContext();
  const { runWithPaywall } = usePaywall();
  const reminders = useReminders();
  const [initialCredential] = useState(detail?.credential);
  // The form is above the gate, so its input survives a trip to another app to copy a key.
  const form = useForm({ resolver: zodResolver(credentialFormSchema), defaultValues });
  const isUnlocked = useCredentialGate();
  useCaptureProtection();

  async function saveCredential({ value, ...fields }: CredentialFormOutput): Promise<SaveResult> {
    if (initialCredential) {
      const changes = {
        ...pickChangedFields(initialCredential, fields),
        value: value ?? undefined,
      };
      await updateCredential(context, initialCredential.id, changes);
    } else {
      const input = { ...fields, value: value ?? '' };
      const { isCompleted } = await runWithPaywall(() => createCredential(context, input));
      if (!isCompleted) return 'keep-open';
    }
    if (fields.expiresAt !== null) await reminders.requestPermission();
  }

  const fields = (
    <>
      <Section footer="Encrypted on this device, exactly as entered.">
        <TextField
          control={form.control}
          name="name"
          label="Name"
          placeholder="Required"
          autoCorrect={false}
        />
        <ValueField form={form} isNewCredential={!detail} currentVersion={detail?.versions[0]} />
      </Section>
      <Section>
        <ProjectAndServiceFields form={form} />
        <TagsField control={form.control} name="tags" />
      </Section>
      <ExpirySection form={form} />
      <Section>
        <Controller
          control={form.control}
          name="aiAccess"
          render={({ field }) => (
            <SwitchRow
              title="Assistant access"
              subtitle="Name, tags and expiry only"
              value={field.value === true}
              onChange={field.onChange}
            />
          )}
        />
      </Section>
    </>
  );

  return (
    <FormSheet
      title={detail ? 'Edit credential' : 'New credential'}
      form={form}
      isSaveDisabled={!isUnlocked}
      onSave={saveCredential}
    >
      {isUnlocked ? fields : <LockedState />}
    </FormSheet>
  );
}
