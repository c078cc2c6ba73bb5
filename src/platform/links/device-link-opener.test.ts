import { Linking } from 'react-native';

import { deviceLinkOpener } from './device-link-opener';

test('passes the URL to the system', async () => {
  await deviceLinkOpener.openUrl('https://example.com');
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com');
});

test('rejects when no app opens the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found'));
  await expect(deviceLinkOpener.openUrl('https://example.com')).rejects.toThrow('No Activity');
});
