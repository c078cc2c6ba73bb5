import { screen, waitFor } from '@testing-library/react-native';

import { FakeSyncServer } from '../../../test/sync/fake-sync-server';
import { renderSyncApp } from '../../../test/sync/render-sync-app';
import { createSignedInDevice, createSyncDevice } from '../../../test/sync/sync-device';
import { pressButton } from '../../../test/user-actions';

test.each([
  ['Sign in to sync', '/sheets/sign-in'],
  ['Restore a backup', '/sheets/restore-backup'],
])('a new device offers %s', async (label, expectedPath) => {
  const app = await renderSyncApp(await createSyncDevice(new FakeSyncServer()), '/projects');
  await pressButton(label);
  await waitFor(() => expect(app.getPathname()).toBe(expectedPath));
});

test('a signed-in device does not offer to sign in', async () => {
  await renderSyncApp(await createSignedInDevice(new FakeSyncServer()), '/projects');
  await screen.findByText('No projects yet');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Sign in to sync' })).toBeNull());
});
