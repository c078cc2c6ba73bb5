import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import type { Variable } from '@/domain/records/variable';
import { isLikelySecret } from '@/domain/variables/detect-secret';
import { useCaptureProtection } from '@/features/lock/use-capture-protection';
import { useRequestUnlock } from '@/features/lock/use-request-unlock';
import { useOnAppLeave } from '@/platform/app-state/use-on-app-leave';
import { Row, Section, showErrorToast, SwitchRow, TextField, useEditorAction } from '@/ui';

import { CredentialPicker } from './credential-picker';
import { shouldEncrypt, type VariableForm } from './variable-form';

interface ValueSectionProps {
  form: VariableForm;
  savedVariable: Variable | null;
}

function getStorageNote(isEncrypted: boolean, looksSecret: boolean): string {
  if (isEncrypted) return 'Saved as a credential, encrypted on this device.';
  return looksSecret
    ? 'This looks like a secret. Without encryption it is stored and synced as plain text.'
    : 'Stored as plain text.';
}

/** The variable's value: typed, or linked to a credential. */
export function ValueSection({ form, savedVariable }: ValueSectionProps) {
  const { control, setValue } = form;
  const [key, value, encryptionChoice, credentialId] = useWatch({
    control,
    name: ['key', 'value', 'encryptionChoice', 'credentialId'],
  });
  const { isDirty } = useFormState({ control });
  const requestUnlock = useRequestUnlock();
  const runEditorAction = useEditorAction();
  const [isPicking, setIsPicking] = useState(false);
  const [pickedName, setPickedName] = useState<string | null>(null);
  const isEncrypted = shouldEncrypt({ key, value, encryptionChoice }, savedVariable);
  const looksSecret = isLikelySecret({ key, value });
  useCaptureProtection(isPicking || isEncrypted || looksSecret);
  // Leaving the app ends the unlock that opened the picker.
  useOnAppLeave(() => setIsPicking(false));

  function openPicker() {
    requestUnlock('Unlock to choose a credential').then(setIsPicking, showErrorToast);
  }

  function openCredential() {
    void runEditorAction(async () => ({ nextRoute: `/projects/credential/${credentialId}` }));
  }

  return (
    <>
      {credentialId === null ? (
        <Section footer={getStorageNote(isEncrypted, looksSecret)}>
          <TextField
            control={control}
            name="value"
            label="Value"
            kind="code"
            multiline
            placeholder={
              savedVariable?.credentialId && isEncrypted
                ? 'Leave empty to keep the current value'
                : undefined
            }
          />
          <SwitchRow
            title="Store encrypted"
            icon="lock"
            iconColor="green"
            value={isEncrypted}
            onChange={(isOn) => setValue('encryptionChoice', isOn, { shouldDirty: true })}
          />
          <Row
            title="Link a credential"
            icon="key"
            iconColor="amber"
            hasChevron
            onPress={openPicker}
          />
        </Section>
      ) : (
        <Section footer="The value is kept in a credential, encrypted on this device.">
          <Row
            title={pickedName ?? 'Linked credential'}
            subtitle="Encrypted"
            icon="lock"
            iconColor="green"
            hasChevron={!isDirty}
            onPress={isDirty ? undefined : openCredential}
          />
          <Row
            title="Enter a new value"
            titleColor="accent"
            onPress={() => setValue('credentialId', null, { shouldDirty: true })}
          />
          <Row title="Link another credential" titleColor="accent" onPress={openPicker} />
        </Section>
      )}
      {isPicking && (
        <CredentialPicker
          value={credentialId}
          onChange={({ id, name }) => {
            setPickedName(name);
            setValue('credentialId', id, { shouldDirty: true });
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
