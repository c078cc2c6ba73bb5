import { act, screen, waitFor } from '@testing-library/react-native';

import { openDatabase } from '@/db/open-database';
import { listProjects } from '@/db/repositories/projects';
import { getSettings, updateSettings } from '@/db/repositories/settings';
import { resetSyncState } from '@/db/repositories/sync-state';

import { createTestContext } from '../../../test/create-test-context';
import { createTestStack } from '../../../test/create-test-stack';
import { renderApp } from '../../../test/render-app';
import { enterText, pressButton } from '../../../test/user-actions';

async function openWipeSheet(settings = {}) {
  const context = await createTestContext({ isPro: true });
  await createTestStack(context.database);
  await updateSettings(context.database, settings);
  const app = await renderApp({ context, path: '/settings' });
  await pressButton('Wipe Data');
  return app;
}

async function confirmWipe() {
  await enterText('Type WIPE to confirm', 'wipe ');
  await pressButton('Wipe all data');
}

test('disables the wipe until the word is typed', async () => {
  await openWipeSheet();
  await enterText('Type WIPE to confirm', 'WIP');
  expect(screen.getByRole('button', { name: 'Wipe all data' })).toBeDisabled();
});

test('erases nothing when the lock prompt is cancelled', async () => {
  const { database, dependencies } = await openWipeSheet({ lockCredentials: true });
  dependencies.authentication.result = 'cancelled';
  await confirmWipe();
  await waitFor(() => expect(dependencies.authentication.promptCount).toBe(1));
  expect(await listProjects(database)).toHaveLength(1);
});

test('reads Pro from the store again after the wipe', async () => {
  const { dependencies } = await openWipeSheet();
  await confirmWipe();
  await screen.findByText('No projects yet');
  expect((await getSettings(await openDatabase(dependencies))).entitlement).toBe('pro');
});

test('names the cloud copy while sync is on', async () => {
  await openWipeSheet({ syncEnabled: true });
  expect(await screen.findByText('Your cloud copy')).toBeOnTheScreen();
});

test('says that the cloud copy stays after sync was turned off', async () => {
  const { database } = await openWipeSheet();
  const account = { accountId: 'account-1', email: 'dev@example.com', generation: 1 };
  await act(() => resetSyncState(database, account));
  expect(await screen.findByText(/any cloud copy stays/)).toBeOnTheScreen();
});
