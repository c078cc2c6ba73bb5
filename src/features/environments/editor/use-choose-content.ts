import { countVariablesByCredential } from '@/db/queries/variable-counts';
import { formatCount } from '@/domain/format-count';
import type { Variable } from '@/domain/records/variable';
import { useRequestUnlock } from '@/features/lock/use-request-unlock';
import { useOperationContext } from '@/operations/operation-context';
import { findCredentialsByValue } from '@/operations/variables/find-credentials-by-value';
import type { VariableContent } from '@/operations/variables/write-variables';
import { useAlert } from '@/ui';

import { shouldEncrypt, type VariableFormValues } from './variable-form';

/**
 * Returns a function that decides how the form's value is stored, asking the user where that
 * affects a credential. It resolves to null when the user cancels.
 */
export function useChooseContent(savedVariable: Variable | null) {
  const context = useOperationContext();
  const requestUnlock = useRequestUnlock();
  const showAlert = useAlert();
  const linkedId = savedVariable?.credentialId ?? null;

  /** Resolves to the index of the chosen label, or to null for Cancel. */
  async function askToChoose(title: string, message: string, labels: [string, string]) {
    const buttons = [
      ...labels.map((label) => ({ label })),
      { label: 'Cancel', style: 'cancel' as const },
    ];
    const buttonIndex = await showAlert({ title, message, buttons });
    return buttonIndex === labels.length ? null : buttonIndex;
  }

  async function chooseRotation(
    value: string,
    credentialId: string,
  ): Promise<VariableContent | null> {
    const counts = await countVariablesByCredential(context.database, [credentialId]);
    const otherCount = (counts.get(credentialId) ?? 1) - 1;
    if (otherCount === 0) return { kind: 'secret', value, rotation: 'if-unshared' };
    const choice = await askToChoose(
      'This credential is shared',
      `It is also used by ${formatCount(otherCount, 'other variable')}. Rotating changes the value for all of them.`,
      ['Only this variable', 'Rotate for all'],
    );
    if (choice === null) return null;
    return { kind: 'secret', value, rotation: choice === 0 ? 'never' : 'always' };
  }

  async function chooseSecretContent(value: string): Promise<VariableContent | null> {
    const match = (await findCredentialsByValue(context, [value])).get(value);
    const involvesCredential = match !== undefined || linkedId !== null;
    if (involvesCredential && !(await requestUnlock('Unlock to save this secret'))) return null;
    if (match?.id === linkedId) return { kind: 'unchanged' };
    if (match) {
      const choice = await askToChoose(
        'You already store this secret',
        `“${match.name}” has the same value. Link it, and you only have to rotate it once.`,
        ['Link it', 'Keep separate'],
      );
      if (choice === null) return null;
      if (choice === 0) return { kind: 'link', credentialId: match.id };
    }
    return linkedId === null
      ? { kind: 'secret', value, rotation: 'never' }
      : chooseRotation(value, linkedId);
  }

  return async function chooseContent(values: VariableFormValues): Promise<VariableContent | null> {
    const { value, credentialId } = values;
    if (credentialId !== null) {
      return credentialId === linkedId ? { kind: 'unchanged' } : { kind: 'link', credentialId };
    }
    if (!shouldEncrypt(values, savedVariable)) {
      const isUnchanged = linkedId === null && value === savedVariable?.value;
      return isUnchanged ? { kind: 'unchanged' } : { kind: 'plain', value };
    }
    // An empty value has nothing to encrypt, and does not replace a link.
    if (value === '')
      return savedVariable?.value ? { kind: 'plain', value } : { kind: 'unchanged' };
    return chooseSecretContent(value);
  };
}
