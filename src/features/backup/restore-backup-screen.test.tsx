import { screen, waitFor } from '@testing-library/react-native';

import { listProjects } from '@/db/repositories/projects';
import { updateSettings } from '@/db/repositories/settings';
import { createBackup } from '@/operations/backup/create-backup';

import { createSeededDevice, restoreFile } from '../../../test/backup/backup-fixtures';
import { submitRecoveryCode } from '../../../test/backup/backup-screens';
import { createTestContext } from '../../../test/create-test-context';
import { renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';

async function openSheet({ lockCredentials = false, isAlreadyRestored = false } = {}) {
  const backup = await createBackup(await createSeededDevice());
  const context = await createTestContext();
  await updateSettings(context.database, { lockCredentials });
  if (isAlreadyRestored) await restoreFile(context, backup);
  context.dependencies.filePicker.document = backup.file;
  const app = await renderApp({ context, path: '/settings' });
  await pressButton('Restore from a backup');
  return { ...app, ...backup };
}

test('previews the contents before it changes anything', async () => {
  const { database, recoveryCode } = await openSheet();
  await submitRecoveryCode(recoveryCode);
  expect(await screen.findByText('2 services · 2 instances')).toBeOnTheScreen();
  expect(await listProjects(database)).toEqual([]);
});

test('restores on the free plan with a code in lower case and spaces', async () => {
  const { database, recoveryCode } = await openSheet();
  await submitRecoveryCode(recoveryCode.toLowerCase().replaceAll('-', ' '));
  await pressButton('Restore');
  await screen.findByText('Backup restored');
  expect(await listProjects(database)).toMatchObject([{ name: 'Acme' }]);
});

test('reports a wrong code and keeps the input', async () => {
  await openSheet();
  await submitRecoveryCode('0'.repeat(32));
  await screen.findByText(/^This code doesn’t open this backup/);
  expect(screen.getByLabelText('Recovery code')).toHaveDisplayValue('0'.repeat(32));
});

test('reports a truncated file before asking for the code', async () => {
  const { dependencies, file } = await openSheet();
  dependencies.filePicker.document = { ...file, bytes: file.bytes.subarray(0, -1) };
  await pressButton('Choose file');
  await screen.findByText(/^This backup is incomplete/);
  expect(screen.queryByLabelText('Recovery code')).toBeNull();
});

test('prevents screen capture while the code is typed', async () => {
  const { dependencies } = await openSheet();
  await pressButton('Choose file');
  await screen.findByLabelText('Recovery code');
  expect(dependencies.screenGuard.captureHoldCount).toBe(1);
});

test('restores nothing when the lock prompt is cancelled', async () => {
  const { database, dependencies, recoveryCode } = await openSheet({ lockCredentials: true });
  dependencies.authentication.result = 'cancelled';
  await submitRecoveryCode(recoveryCode);
  await pressButton('Restore');
  await waitFor(() => expect(dependencies.authentication.promptCount).toBe(1));
  await screen.findByRole('button', { name: 'Restore' });
  expect(await listProjects(database)).toEqual([]);
});

test('offers no restore when the device has everything', async () => {
  const { recoveryCode } = await openSheet({ isAlreadyRestored: true });
  await submitRecoveryCode(recoveryCode);
  await screen.findByText('Nothing to restore');
  expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
});

test('shows a failed restore and succeeds on a retry', async () => {
  const { dependencies, recoveryCode } = await openSheet();
  jest.spyOn(dependencies.fileStore, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await submitRecoveryCode(recoveryCode);
  await pressButton('Restore');
  await screen.findByText(/^Couldn’t restore, and your data is unchanged/);
  await pressButton('Restore');
  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
});
