import { useWatch } from 'react-hook-form';

import type { CredentialVersion } from '@/domain/credentials/credential-versions';
import { requirePlaintext } from '@/operations/credentials/read-credential-values';
import { useDependencies } from '@/platform/dependencies-context';
import { IconButton, Row, showErrorToast, showToast, TextField } from '@/ui';

import { MaskedValue } from '../masked-value';
import type { CredentialForm } from './credential-form';

interface ValueFieldProps {
  form: CredentialForm;
  isNewCredential: boolean;
  currentVersion: CredentialVersion | undefined;
}

export function ValueField({ form, isNewCredential, currentVersion }: ValueFieldProps) {
  const dependencies = useDependencies();
  const value = useWatch({ control: form.control, name: 'value' });

  function setValue(nextValue: string | null): void {
    form.setValue('value', nextValue, { shouldDirty: true });
    form.clearErrors('value');
  }

  async function pasteValue(): Promise<void> {
    const text = await dependencies.clipboard.readText();
    if (text === '') showToast('There’s no text to paste.', 'error');
    else setValue(text);
  }

  if (value === null) {
    return (
      <>
        <Row title="Value" subtitle={<MaskedValue isSecondary />} />
        <Row title="Replace value" titleColor="accent" onPress={() => setValue('')} />
        {currentVersion && (
          <Row
            title="Edit current value"
            titleColor="accent"
            onPress={() =>
              void requirePlaintext(dependencies, currentVersion).then(setValue, showErrorToast)
            }
          />
        )}
      </>
    );
  }

  return (
    <>
      <TextField
        control={form.control}
        name="value"
        label="Value"
        placeholder="Key, token or password"
        kind="code"
        multiline
        importantForAutofill="no"
        trailing={
          <IconButton
            label="Paste value"
            icon="paste"
            color="accent"
            onPress={() => void pasteValue().catch(showErrorToast)}
          />
        }
      />
      {!isNewCredential && (
        <Row title="Keep current value" titleColor="accent" onPress={() => setValue(null)} />
      )}
    </>
  );
}
