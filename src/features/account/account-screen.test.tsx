import { act, screen, waitFor } from '@testing-library/react-native';

import { openDatabase } from '@/db/open-database';
import { insertProject, listProjects } from '@/db/repositories/projects';

import { renderSyncApp } from '../../../test/sync/render-sync-app';
import { createDevicePair, syncInOrder } from '../../../test/sync/sync-device';
import { pressAlertButton } from '../../../test/system-controls';
import { enterText, pressButton } from '../../../test/user-actions';

async function launchSyncedApp(path = '/settings') {
  const { server, account, deviceA, deviceB } = await createDevicePair();
  await insertProject(deviceA.database, { name: 'Acme' });
  await syncInOrder(deviceA);
  const app = await renderSyncApp(deviceA, path);
  return { server, account, deviceB, connection: deviceA.connection, ...app };
}

async function openAccount() {
  const app = await launchSyncedApp();
  await pressButton(/Account/);
  await screen.findByText('Everything is up to date.');
  return app;
}

test("an open screen shows another device's change", async () => {
  const { deviceB } = await launchSyncedApp('/projects');
  await screen.findByText('Acme');

  await insertProject(deviceB.database, { name: 'From device B' });
  await act(() => syncInOrder(deviceB));

  expect(await screen.findByText('From device B')).toBeOnTheScreen();
});

test('counts the changes that wait while offline', async () => {
  const { connection, database } = await openAccount();
  connection.isOffline = true;
  await act(() => insertProject(database, { name: 'Queued' }));

  await pressButton('Sync now');

  expect(
    await screen.findByText('1 change waiting. Sync resumes once you’re online.'),
  ).toBeOnTheScreen();
});

test('offers sign-in after a 401', async () => {
  const { connection } = await openAccount();
  connection.isUnauthorized = true;

  await pressButton('Sync now');
  await pressButton('Sign in');

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('dev@example.com');
});

test('names a record that the server refused', async () => {
  const { account, database } = await openAccount();
  const { id } = await act(() => insertProject(database, { name: 'Refused' }));
  account.refusedIds.add(id);

  await pressButton('Sync now');

  expect(await screen.findByText('The server didn’t accept this project')).toBeOnTheScreen();
});

test.each([
  ['Sign out', 'Sign out', 1],
  ['Delete account', 'Delete', 0],
])(
  '%s turns sync off and keeps the local data',
  async (label, confirmLabel, expectedSessionCount) => {
    const { server, database } = await openAccount();

    await pressButton(label);
    await pressAlertButton(confirmLabel);

    expect(await screen.findByText('Everything stays on this device')).toBeOnTheScreen();
    expect(await listProjects(database)).toHaveLength(1);
    expect(server.sessions.size).toBe(expectedSessionCount);
  },
);

test('shows a failure to delete the account', async () => {
  const { connection } = await openAccount();
  connection.isOffline = true;

  await pressButton('Delete account');
  await pressAlertButton('Delete');

  expect(await screen.findByText(/Couldn’t reach the server/)).toBeOnTheScreen();
});

describe('after another device wiped the account', () => {
  async function reviewWipe() {
    const app = await launchSyncedApp();
    await screen.findByText('Synced just now');
    await act(async () => app.account.wipe('key'));
    await pressAlertButton('Review');
    return app;
  }

  test('the data can be uploaded again', async () => {
    const { account } = await reviewWipe();

    await pressButton('Keep and upload again');

    await waitFor(() => expect(account.entries.size).toBe(1));
  });

  test('the device can be erased without a second cloud wipe', async () => {
    const { account, dependencies } = await reviewWipe();

    await pressButton('Erase this device too');
    await pressAlertButton('Erase');

    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
    expect(await listProjects(await openDatabase(dependencies))).toEqual([]);
    expect(account.generation).toBe(2);
  });
});

test('an offline Wipe Data says that the cloud copy remains, and deletes it on reconnect', async () => {
  const { account, dependencies } = await launchSyncedApp();
  await act(async () => dependencies.network.setState({ isOnline: false }));
  await pressButton('Wipe Data');
  await enterText('Type WIPE to confirm', 'WIPE');
  await pressButton('Wipe all data');
  expect(await pressAlertButton('OK')).toMatchObject({ title: 'Cloud copy not deleted yet' });
  expect(account.entries.size).toBe(1);

  await act(async () => dependencies.network.setState({ isOnline: true }));

  await waitFor(() => expect(account.entries.size).toBe(0));
});
