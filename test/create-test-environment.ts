import { createEnvironment } from '@/db/repositories/environments';
import { listVariables } from '@/db/repositories/variables';
import { addVariables } from '@/operations/variables/add-variables';
import { readCurrentPlaintexts } from '@/operations/variables/read-plaintexts';

import { createTestContext } from './create-test-context';
import { createTestStack } from './create-test-stack';

type Values = Record<string, string>;

/** A device whose production environment holds `values`, secrets encrypted, beside an empty staging. */
export async function createTestEnvironment(
  values: Values = {},
  options?: Parameters<typeof createTestContext>[0],
) {
  const context = await createTestContext(options);
  const stack = await createTestStack(context.database);
  const { projectId, environmentId } = stack;
  const staging = await createEnvironment(context.database, { projectId, name: 'staging' });

  function addValues(newValues: Values, groupName = 'general', targetId = environmentId) {
    const variables = Object.entries(newValues).map(([key, value]) => ({ key, value }));
    return addVariables(context, { environmentId: targetId, groupName, variables });
  }

  async function getVariable(key: string) {
    const variables = await listVariables(context.database, { environmentId });
    const variable = variables.find((candidate) => candidate.key === key);
    if (!variable) throw new Error(`Environment ${environmentId} has no variable with key ${key}`);
    return variable;
  }

  /** Maps each key to its plain value, or to `encrypted:` and its credential's plaintext. */
  async function readValues(targetId = environmentId): Promise<Values> {
    const plaintexts = await readCurrentPlaintexts(context.database, context.dependencies);
    const variables = await listVariables(context.database, { environmentId: targetId });
    return Object.fromEntries(
      variables.map(({ key, value, credentialId }) => [
        key,
        credentialId === null ? value : `encrypted:${plaintexts.get(credentialId)}`,
      ]),
    );
  }

  await addValues(values);
  return {
    ...stack,
    ...context,
    context,
    stagingId: staging.id,
    addValues,
    getVariable,
    readValues,
    listSharedTexts: () =>
      context.dependencies.fileSharing.sharedFiles.map(({ bytes }) =>
        new TextDecoder().decode(bytes),
      ),
  };
}
