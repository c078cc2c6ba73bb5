import { insertCredentials } from '@/db/repositories/credentials';
import { createEnvGroup } from '@/db/repositories/env-groups';
import { createEnvironment } from '@/db/repositories/environments';
import { attachServices } from '@/db/repositories/project-services';
import { insertProject } from '@/db/repositories/projects';
import type { SqlExecutor } from '@/db/sql-executor';
import type { CredentialInput } from '@/domain/records/credential';

import { createTestContext, type TestContextOptions } from './create-test-context';

/** Saves a project with one service, one environment and one group, and returns their IDs. */
export async function createTestStack(executor: SqlExecutor, name = 'Acme') {
  const { id: projectId } = await insertProject(executor, { name });
  const [service] = await attachServices(executor, projectId, ['vercel']);
  if (!service) throw new Error('attachServices returned no service for "vercel"');
  const { id: environmentId } = await createEnvironment(executor, {
    projectId,
    name: 'production',
  });
  const { id: envGroupId } = await createEnvGroup(executor, { environmentId, name: 'general' });
  return { projectId, projectServiceId: service.id, environmentId, envGroupId };
}

/** Creates a device that holds the records of `createTestStack`. */
export async function createStackContext(options?: TestContextOptions) {
  const context = await createTestContext(options);
  return { context, ...context, ...(await createTestStack(context.database)) };
}

/** Valid to store, but no key decrypts it. */
export const TEST_ENCRYPTED_VALUE = {
  keyId: 'test',
  cipherText: 'AAAA',
  iv: 'AAAA',
  authTag: 'AAAA',
};

/** Saves a credential that holds `TEST_ENCRYPTED_VALUE`, and returns its ID. */
export async function insertTestCredential(
  executor: SqlExecutor,
  fields: Partial<CredentialInput> = {},
) {
  const id = executor.createUuid();
  await insertCredentials(executor, [
    { id, name: 'API key', encryptedValue: TEST_ENCRYPTED_VALUE, ...fields },
  ]);
  return id;
}
