import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { readRecoveryCode, saveBackupFile, submitRecoveryCode } from '../backup/backup-screens';
import { renderApp } from '../render-app';
import { pressButton } from '../user-actions';
import { createMarkerDevice, findMarker } from './marker-device';

test('a recovery code that is shown and typed is left in no route, store, log line or view', async () => {
  const device = await createMarkerDevice();
  const { filePicker, fileSharing } = device.dependencies;
  await renderApp({ context: device, path: '/settings' });
  const routerSpies = (['push', 'replace', 'navigate', 'setParams'] as const).map((method) =>
    jest.spyOn(router, method),
  );

  await pressButton(/Back up/);
  await pressButton('Create backup');
  const recoveryCode = await readRecoveryCode();
  await saveBackupFile();
  await pressButton('Done');

  filePicker.document = fileSharing.sharedFiles[0] ?? null;
  await pressButton('Restore from a backup');
  await submitRecoveryCode(recoveryCode);
  await screen.findByText('Nothing to restore');

  const digits = recoveryCode.replaceAll('-', '');
  const markers = [recoveryCode, digits, digits.toLowerCase()];
  const routes = routerSpies.flatMap((spy) => spy.mock.calls.flat());
  const renderedViews = JSON.stringify(screen.toJSON());
  expect(routes).toEqual(['/sheets/create-backup', '/sheets/restore-backup']);
  expect([...findMarker({ renderedViews }, markers), ...device.findLeaks(markers)]).toEqual([]);
});
