import { act, screen, waitFor } from '@testing-library/react-native';

import { insertProject } from '@/db/repositories/projects';
import { signOut } from '@/sync/account';

import { FakeSyncServer } from '../../../../test/sync/fake-sync-server';
import { renderSyncApp } from '../../../../test/sync/render-sync-app';
import {
  createSignedInDevice,
  createSyncDevice,
  TEST_EMAIL,
} from '../../../../test/sync/sync-device';
import { pressAlertButton } from '../../../../test/system-controls';
import { enterText, pressButton, setSwitch } from '../../../../test/user-actions';

async function openSignIn({ wasSignedIn = false } = {}) {
  const server = new FakeSyncServer();
  const device = await (wasSignedIn ? createSignedInDevice : createSyncDevice)(server);
  if (wasSignedIn) await signOut(device);
  await insertProject(device.database, { name: 'Acme' });
  const app = await renderSyncApp(device, '/settings');
  await setSwitch('Cloud sync', true);
  return { server, device, app };
}

async function requestCode(email = TEST_EMAIL) {
  await enterText('Email', email);
  await pressButton('Send code');
}

async function enterSentCode(server: FakeSyncServer, email = TEST_EMAIL) {
  await screen.findByLabelText('Code');
  await enterText('Code', server.codes.get(email)?.code ?? '');
}

test('says what the server can read before any request', async () => {
  const { device } = await openSignIn();

  expect(await screen.findByText('The server can read your data')).toBeOnTheScreen();
  expect(device.connection.requests).toEqual([]);
});

test('signs in with the sixth digit and uploads the data', async () => {
  const { server } = await openSignIn();

  await requestCode(' Dev@Example.com ');
  await enterSentCode(server);

  expect(await screen.findByText('Synced just now')).toBeOnTheScreen();
  expect(server.getAccount(TEST_EMAIL).entries.size).toBe(1);
});

test('shows an invalid address under the field', async () => {
  await openSignIn();

  await requestCode('dev@example');

  expect(await screen.findByText('Enter a valid email address.')).toBeOnTheScreen();
});

test('says when the server cannot be reached', async () => {
  const { device } = await openSignIn();
  device.connection.isOffline = true;

  await requestCode();

  expect(await screen.findByText(/Couldn’t reach the server/)).toBeOnTheScreen();
});

test('says how long a rate limit lasts', async () => {
  const { device } = await openSignIn();
  device.connection.stubbedResponses.set('POST /auth/code', {
    status: 429,
    headers: { 'retry-after': '700' },
  });

  await requestCode();

  expect(await screen.findByText('Too many attempts. Try again in 12 minutes.')).toBeOnTheScreen();
});

test.each([
  ['wrong', () => undefined, /That code isn’t right/],
  ['expired', (server: FakeSyncServer) => server.codes.clear(), /That code has expired/],
])('explains a %s code', async (_description, prepare, expectedMessage) => {
  const { server } = await openSignIn();
  await requestCode();
  await screen.findByLabelText('Code');
  prepare(server);

  await enterText('Code', '000000');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('offers a new code after the countdown', async () => {
  const { device } = await openSignIn();
  await requestCode();
  expect(await screen.findByText('Send a new code in 0:30')).toBeOnTheScreen();

  device.dependencies.clock.advance(30_000);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await pressButton('Send a new code');

  await waitFor(() =>
    expect(device.connection.requests).toEqual(['POST /auth/code', 'POST /auth/code']),
  );
});

test.each([
  ['Upload', 1],
  ['Cancel', 0],
])('a different account asks first: %s uploads %i records', async (buttonLabel, expectedCount) => {
  const { server, app } = await openSignIn({ wasSignedIn: true });
  await requestCode('other@example.com');
  await enterSentCode(server, 'other@example.com');

  await pressAlertButton(buttonLabel);
  await waitFor(() => expect(app.getPathname()).toBe('/settings'));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(server.getAccount('other@example.com').entries.size).toBe(expectedCount);
});
