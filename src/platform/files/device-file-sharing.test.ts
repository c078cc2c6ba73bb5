import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createTestPresence } from '../../../test/create-test-presence';
import { ANDROID_DELETION_DELAY_MS, createDeviceFileSharing } from './device-file-sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'export-1' }));
jest.useFakeTimers();

const EXPORT_URI = 'file:///mock/cache/exports/export-1/.env';
const fileSharing = createDeviceFileSharing(createTestPresence());
const shareDotenv = () =>
  fileSharing.shareFile({ name: '.env', bytes: new TextEncoder().encode('A=1\n') });

afterEach(async () => {
  jest.resetAllMocks();
  await fileSharing.deleteTemporaryFiles();
});

test('shares the file under its own name, with no MIME type', async () => {
  await shareDotenv();
  expect(jest.mocked(shareAsync).mock.calls).toEqual([[EXPORT_URI]]);
});

test('keeps the file readable after the sheet closes on Android only', async () => {
  await shareDotenv();
  expect(new File(EXPORT_URI).exists).toBe(Platform.OS === 'android');
});

test('deletes the file when sharing fails', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('Another share request is being processed'));
  await expect(shareDotenv()).rejects.toThrow('Another share request');
  jest.advanceTimersByTime(ANDROID_DELETION_DELAY_MS);
  expect(new File(EXPORT_URI).exists).toBe(false);
});

test('deletes a file left by an interrupted export', async () => {
  new File(EXPORT_URI).create({ intermediates: true });
  await fileSharing.deleteTemporaryFiles();
  expect(new File(EXPORT_URI).exists).toBe(false);
});
