import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../render-app';
import { selectMenuItem } from '../system-controls';
import { enterText, navigateTo, pressButton } from '../user-actions';
import { createMarkerDevice, findMarker, MARKER } from './marker-device';

test('a secret that passes through the screens is left in no store, log line or view', async () => {
  const device = await createMarkerDevice();
  const { clipboard, fileSharing } = device.dependencies;
  await renderApp({ context: device, path: '/credentials' });

  await pressButton('New credential');
  await enterText('Name', 'Deploy token');
  await enterText('Value', `${MARKER}1`);
  await pressButton('Expires: Never');
  await pressButton('Save');
  await pressButton(/Deploy token/);
  await pressButton('Reveal');
  await screen.findByText(`${MARKER}1`);
  await pressButton('Copy');
  await waitFor(() => expect(clipboard.text).toBe(`${MARKER}1`));

  await navigateTo(`/projects/environment/${device.environmentId}`);
  await selectMenuItem('Environment actions', 'Import .env');
  await enterText('.env text', `API_KEY=${MARKER}2`);
  await pressButton('Preview');
  await pressButton('Import');
  await screen.findByText(/^Imported 1 variable/);
  await pressButton('Export .env');
  await pressButton('Export production');
  await waitFor(() => expect(fileSharing.sharedFiles).toHaveLength(1));

  for (const path of [`/projects/compare/${device.projectId}`, '/costs', '/settings']) {
    await navigateTo(path);
  }

  const renderedViews = JSON.stringify(screen.toJSON());
  expect([...findMarker({ renderedViews }), ...device.findLeaks()]).toEqual([]);
});
