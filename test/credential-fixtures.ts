import { act } from '@testing-library/react-native';

import { updateSettings } from '@/db/repositories/settings';
import {
  createCredential,
  type CredentialWithValue,
} from '@/operations/credentials/save-credential';

import { createTestContext } from './create-test-context';
import type { TestDependencies } from './create-test-dependencies';

export const CREDENTIAL_NAME = 'Deploy token';
export const CREDENTIAL_VALUE = 'ghp_first_value';

/** Creates a device that holds one credential. */
export async function createCredentialFixture({
  isLockOn = false,
  ...fields
}: Partial<CredentialWithValue> & { isLockOn?: boolean } = {}) {
  const context = await createTestContext();
  await updateSettings(context.database, { lockCredentials: isLockOn });
  const credential = await createCredential(context, {
    name: CREDENTIAL_NAME,
    value: CREDENTIAL_VALUE,
    ...fields,
  });
  return { ...context, context, credential };
}

export async function leaveAndResumeApp({ appState }: TestDependencies): Promise<void> {
  await act(async () => appState.setStatus('background'));
  await act(async () => appState.setStatus('active'));
}
