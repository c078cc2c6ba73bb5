import { act, screen, waitFor } from '@testing-library/react-native';

import { createRecord } from '@/db/records/write-records';
import { listCredentials } from '@/db/repositories/credentials';
import { listEnvGroups } from '@/db/repositories/env-groups';
import { deleteEnvironment } from '@/db/repositories/environments';
import { palettes } from '@/ui/theme/tokens';

import { createTestEnvironment } from '../../../../test/create-test-environment';
import { renderApp } from '../../../../test/render-app';
import { renderEnvironment, type TestEnvironment } from '../../../../test/render-environment';
import { pressAlertButton, selectMenuItem } from '../../../../test/system-controls';
import { enterText, pressButton } from '../../../../test/user-actions';

const addPaymentsGroup = ({ addValues }: TestEnvironment) =>
  addValues({ CURRENCY: 'usd' }, 'payments');

test('shows plain values and no secret', async () => {
  await renderEnvironment({ PORT: '3000', API_KEY: 'hunter2' });

  expect(await screen.findByText('3000')).toBeOnTheScreen();
  expect(screen.getByText('Encrypted')).toBeOnTheScreen();
  expect(screen.queryByText(/hunter2/)).toBeNull();
});

test('masks and flags a secret that is stored as plain text', async () => {
  await renderEnvironment({}, ({ database, envGroupId }) =>
    createRecord(database, 'variable', { envGroupId, key: 'API_KEY', value: 'hunter2' }),
  );

  expect(await screen.findByText('Not encrypted')).toBeOnTheScreen();
  expect(screen.queryByText(/hunter2/)).toBeNull();
});

test('filters variables by key', async () => {
  await renderEnvironment(
    Object.fromEntries([...'ABCDEFGH'].map((letter) => [`VAR_${letter}`, '1'])),
  );

  await enterText('Search keys', 'var c');

  expect(await screen.findByText('VAR_C')).toBeOnTheScreen();
  expect(screen.queryByText('VAR_A')).toBeNull();
});

test('highlights the variable that the route names', async () => {
  const { context, environmentId, getVariable } = await createTestEnvironment({ A: '1', B: '2' });
  const { id } = await getVariable('B');

  await renderApp({
    context,
    path: `/projects/environment/${environmentId}?highlightedVariableId=${id}`,
  });

  const highlight = { backgroundColor: palettes.light.accentSurface };
  expect((await screen.findByRole('button', { name: /^B 2/ })).parent).toHaveStyle(highlight);
  expect(screen.getByRole('button', { name: /^A 1/ }).parent).not.toHaveStyle(highlight);
});

test('creates a group', async () => {
  await renderEnvironment();

  await selectMenuItem('Environment actions', 'New group');
  await enterText('Name', 'Payments');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Payments' })).toBeOnTheScreen();
});

test('refuses to rename a group to the name of another', async () => {
  await renderEnvironment({}, addPaymentsGroup);

  await selectMenuItem('Edit group payments', 'Rename');
  await enterText('Name', 'general');
  await pressButton('Save');

  expect(await screen.findByText(/“general” already exists/)).toBeOnTheScreen();
});

test('moves a group up', async () => {
  const { database } = await renderEnvironment({}, addPaymentsGroup);

  await selectMenuItem('Edit group payments', 'Move up');

  expect(await listEnvGroups(database)).toMatchObject([{ name: 'payments' }, { name: 'general' }]);
});

test('counts the variables of a group before it is deleted', async () => {
  await renderEnvironment({ PORT: '3000', API_KEY: 'abc' });

  await selectMenuItem('Edit group general', 'Delete group');

  expect((await pressAlertButton('Cancel')).message).toBe(
    'This also deletes 2 variables. Credentials are kept.',
  );
});

test('keeps the credentials of a deleted group', async () => {
  const { database } = await renderEnvironment({ API_KEY: 'abc' });

  await selectMenuItem('Edit group general', 'Delete group');
  await pressAlertButton('Delete');

  expect(await screen.findByText('No variables yet')).toBeOnTheScreen();
  expect(await listCredentials(database)).toHaveLength(1);
});

test('renames the environment', async () => {
  await renderEnvironment();

  await selectMenuItem('Environment actions', 'Rename');
  await enterText('Name', 'Live');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Live' })).toBeOnTheScreen();
});

test('closes after the environment is deleted', async () => {
  const { getPathname } = await renderEnvironment();

  await selectMenuItem('Environment actions', 'Delete environment');
  await pressAlertButton('Delete');

  await waitFor(() => expect(getPathname()).toBe('/projects'));
});

test('says when the environment was deleted elsewhere', async () => {
  const { database, environmentId } = await renderEnvironment();

  await act(() => deleteEnvironment(database, environmentId));

  expect(await screen.findByText('This environment is gone')).toBeOnTheScreen();
});

test('resolves a key that sync put in one group twice', async () => {
  const { readValues } = await renderEnvironment({ PORT: '3000' }, ({ database, envGroupId }) =>
    createRecord(database, 'variable', { envGroupId, key: 'PORT', value: '4000' }),
  );

  await pressButton('Resolve');
  await pressButton(/^Keep PORT with the value 4000/);
  await pressAlertButton('Keep this one');

  expect(await screen.findByText('No conflicts left')).toBeOnTheScreen();
  expect(await readValues()).toEqual({ PORT: '4000' });
});

test('opens the credential of a conflicting encrypted variable', async () => {
  const { getPathname, context } = await renderEnvironment(
    { API_KEY: 'hunter2' },
    ({ database, envGroupId }) =>
      createRecord(database, 'variable', { envGroupId, key: 'API_KEY', value: '' }),
  );
  const [credential] = await listCredentials(context.database);

  await pressButton('Resolve');
  await pressButton(/^View value of API_KEY/);

  await waitFor(() => expect(getPathname()).toBe(`/projects/credential/${credential?.id}`));
});
