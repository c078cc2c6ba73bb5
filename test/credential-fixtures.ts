import { updateSettings } from '@/db/repositories/settings';
import {
  createCredential,
  type CredentialWithValue,
} from '@/operations/credentials/save-credential';

import { createTestContext } from './create-test-context';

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
