import { act, screen, waitFor } from '@testing-library/react-native';

import { updateSettings } from '@/db/repositories/settings';

import { createSeededDevice, openFile } from '../../../test/backup/backup-fixtures';
import { readRecoveryCode, saveBackupFile } from '../../../test/backup/backup-screens';
import { insertTestCredential } from '../../../test/create-test-stack';
import { renderApp } from '../../../test/render-app';
import { pressAlertButton } from '../../../test/system-controls';
import { leaveAndResumeApp, pressButton } from '../../../test/user-actions';

async function openSheet({ lockCredentials = false } = {}) {
  const context = await createSeededDevice();
  await updateSettings(context.database, { lockCredentials });
  const app = await renderApp({ context, path: '/settings' });
  await pressButton(/Back up/);
  return app;
}

test('has nothing to back up in a fresh install', async () => {
  await renderApp({ path: '/sheets/create-backup' });
  expect(await screen.findByText('Nothing to back up yet')).toBeOnTheScreen();
});

test('shares a file that the displayed code opens', async () => {
  const { context, dependencies } = await openSheet();
  await pressButton('Create backup');
  const recoveryCode = await readRecoveryCode();
  await saveBackupFile();
  await screen.findByRole('button', { name: 'Done' });
  const backups = dependencies.fileSharing.sharedFiles.map((file) =>
    openFile(context, { file, recoveryCode }),
  );
  expect((await Promise.all(backups)).map(({ records }) => records.length)).toEqual([15]);
});

test('disables saving until the code is confirmed as stored', async () => {
  await openSheet();
  await pressButton('Create backup');
  expect(await screen.findByRole('button', { name: 'Save backup file' })).toBeDisabled();
});

test('copies the code for 60 seconds', async () => {
  const { dependencies } = await openSheet();
  await pressButton('Create backup');
  await pressButton('Copy code');
  expect(dependencies.clipboard).toMatchObject({
    text: await readRecoveryCode(),
    lifetimeMs: 60_000,
  });
});

test('prevents screen capture until the code is discarded', async () => {
  const { dependencies } = await openSheet();
  await pressButton('Create backup');
  await readRecoveryCode();
  expect(dependencies.screenGuard.captureHoldCount).toBe(1);
  await pressButton('Close');
  await pressAlertButton('Discard');
  await waitFor(() => expect(dependencies.screenGuard.captureHoldCount).toBe(0));
});

test('creates nothing when the lock prompt is cancelled', async () => {
  const { dependencies } = await openSheet({ lockCredentials: true });
  dependencies.authentication.result = 'cancelled';
  await pressButton('Create backup');
  await waitFor(() => expect(dependencies.authentication.promptCount).toBe(1));
  expect(await screen.findByRole('button', { name: 'Create backup' })).toBeEnabled();
});

test('hides the code after leaving the app, and shows the same one after an unlock', async () => {
  const { dependencies } = await openSheet({ lockCredentials: true });
  await pressButton('Create backup');
  const recoveryCode = await readRecoveryCode();
  await leaveAndResumeApp(dependencies);
  expect(screen.queryByLabelText(/^Recovery code/)).toBeNull();
  await pressButton('Unlock');
  expect(await readRecoveryCode()).toBe(recoveryCode);
});

test('names a credential that it could not decrypt', async () => {
  const { database } = await openSheet();
  await act(() => insertTestCredential(database, { name: 'Other phone' }));
  await pressButton('Create backup');
  expect(await screen.findByText(/^Other phone\. The backup holds/)).toBeOnTheScreen();
});

test('keeps the code when sharing fails', async () => {
  const { dependencies } = await openSheet();
  jest.spyOn(dependencies.fileSharing, 'shareFile').mockRejectedValue(new Error('ENOSPC'));
  await pressButton('Create backup');
  const recoveryCode = await readRecoveryCode();
  await saveBackupFile();
  await screen.findByText('Something went wrong. Try again.');
  expect(await readRecoveryCode()).toBe(recoveryCode);
});
