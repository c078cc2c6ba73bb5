import assert from 'node:assert';

import { listCredentials, updateCredentialFields } from '@/db/repositories/credentials';
import { updateSettings } from '@/db/repositories/settings';
import { listVariables } from '@/db/repositories/variables';

import { createToolContext } from '../../../test/mcp/create-tool-context';

const DESTINATION = { project: 'Acme', environment: 'Production', group: 'payments' };
const PORT = { key: 'PORT', value: '3000' };
const SECRET = { key: 'STRIPE_SECRET_KEY', value: 'sk_test_example' };

async function createContextWithCredential(aiCredentialAccessGlobal: boolean, aiAccess: boolean) {
  const context = await createToolContext();
  await context.callTool('add_variables', { ...DESTINATION, variables: [SECRET] });
  const [credential] = await listCredentials(context.database);
  assert(credential);
  await updateCredentialFields(context.database, credential.id, {
    aiAccess,
    expiresAt: '2027-03-01',
  });
  await updateSettings(context.database, { aiCredentialAccessGlobal });
  return context;
}

test('add_variables encrypts a secret-looking value, also with isSecret false', async () => {
  const { callTool, database, projectServiceId } = await createToolContext();
  await callTool('add_variables', {
    ...DESTINATION,
    service: 'vercel',
    variables: [PORT, { ...SECRET, isSecret: false }],
  });
  expect(await listVariables(database)).toMatchObject([
    { ...PORT, credentialId: null, projectServiceId },
    { key: SECRET.key, value: '', credentialId: expect.any(String), projectServiceId },
  ]);
});

test('add_variables saves nothing when one key exists', async () => {
  const { callTool, database } = await createToolContext();
  await callTool('add_variables', { ...DESTINATION, variables: [PORT] });
  await expect(
    callTool('add_variables', { ...DESTINATION, variables: [SECRET, { ...PORT, value: '80' }] }),
  ).rejects.toThrow(/isError.*PORT.*overwrite: true/);
  expect(await listVariables(database)).toMatchObject([PORT]);
  expect(await listCredentials(database)).toEqual([]);
});

test('add_variables replaces a value with overwrite', async () => {
  const { callTool, database } = await createToolContext();
  await callTool('add_variables', { ...DESTINATION, variables: [PORT] });
  await callTool('add_variables', {
    ...DESTINATION,
    variables: [{ ...PORT, value: '80' }],
    overwrite: true,
  });
  expect(await listVariables(database)).toMatchObject([{ key: 'PORT', value: '80' }]);
});

test.each([
  ['variables[1].key', [PORT, { key: 'db.host', value: '' }]],
  ['variables[1].key', [PORT, PORT]],
  ['variables[0].value', [{ key: 'PORT', value: 3000 }]],
  ['variables', []],
])('add_variables names %s as invalid in %j', async (field, variables) => {
  const { callTool } = await createToolContext();
  await expect(callTool('add_variables', { ...DESTINATION, variables })).rejects.toMatchObject({
    code: -32602,
    message: expect.stringContaining(`${field}:`),
  });
});

test.each([
  [{ environment: 'prod' }, 'Its environments: "production"'],
  [{ service: 'Stripe' }, 'Call attach_service first'],
])('add_variables explains the unknown %j', async (override, expectedText) => {
  const { callTool } = await createToolContext();
  await expect(
    callTool('add_variables', { ...DESTINATION, ...override, variables: [PORT] }),
  ).rejects.toThrow(expectedText);
});

test('an unexpected failure does not reveal its message', async () => {
  const { callTool, dependencies } = await createToolContext();
  dependencies.cryptography = {
    ...dependencies.cryptography,
    encrypt: () => Promise.reject(new Error(SECRET.value)),
  };
  await expect(callTool('add_variables', { ...DESTINATION, variables: [SECRET] })).rejects.toThrow(
    /^isError: Stacktally could not complete the call/,
  );
});

test('list_credentials returns exactly name, tags and expiresAt', async () => {
  const { callTool } = await createContextWithCredential(true, true);
  expect(await callTool('list_credentials')).toStrictEqual({
    credentials: [{ name: SECRET.key, tags: ['production'], expiresAt: '2027-03-01' }],
  });
});

test.each([
  [false, true],
  [true, false],
])('global access %s with credential access %s hides a credential', async (isGlobal, aiAccess) => {
  const { callTool } = await createContextWithCredential(isGlobal, aiAccess);
  expect(await callTool('list_credentials')).toEqual({ credentials: [] });
  expect(await callTool('search', { query: 'stripe', kind: 'credential' })).toEqual({
    matchCount: 0,
    matches: [],
  });
});

test('search locates a variable and only names a credential', async () => {
  const { callTool, projectId } = await createContextWithCredential(true, true);
  expect(await callTool('search', { query: 'stripe' })).toHaveProperty('matches', [
    {
      kind: 'variable',
      name: SECRET.key,
      projectId,
      projectName: 'Acme',
      environmentName: 'production',
      groupName: 'payments',
    },
    { kind: 'credential', name: SECRET.key },
  ]);
});

test('search counts the matches beyond its limit', async () => {
  const { callTool } = await createContextWithCredential(true, true);
  expect(await callTool('search', { query: 'stripe', limit: 1 })).toMatchObject({
    matchCount: 2,
    matches: [{ kind: 'variable' }],
  });
});

test('search does not match a value', async () => {
  const { callTool } = await createToolContext();
  await callTool('add_variables', { ...DESTINATION, variables: [PORT] });
  expect(await callTool('search', { query: '3000' })).toEqual({ matchCount: 0, matches: [] });
});
