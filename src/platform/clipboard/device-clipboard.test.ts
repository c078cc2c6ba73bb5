import { setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';

import { deviceClipboard } from './device-clipboard';

const mockTimer = { scheduleClear: jest.fn(), cancelClear: jest.fn() };
jest.mock('../../../modules/clipboard-timer', () => ({ getClipboardTimerModule: () => mockTimer }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(), getStringAsync: async () => 'a' }));

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test('marks a secret as sensitive, local and expiring', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(1_000);
  await deviceClipboard.copySecret('secret', 60_000);
  expect(setStringAsync).toHaveBeenCalledWith('secret', {
    android: { isSensitive: true },
    ios: { expiresAt: new Date(61_000), localOnly: true },
  });
});

test('reads text', async () => {
  expect(await deviceClipboard.readText()).toBe('a');
});

test('starts no native timer on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await deviceClipboard.copySecret('secret', 60_000);
  expect(mockTimer.scheduleClear).not.toHaveBeenCalled();
});

describe('on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  test('starts the native timer for a secret', async () => {
    await deviceClipboard.copySecret('secret', 60_000);
    expect(mockTimer.scheduleClear).toHaveBeenCalledWith(60_000);
  });

  test('copies nothing when the timer fails', async () => {
    mockTimer.scheduleClear.mockRejectedValueOnce(new Error('ReactContextLost'));
    await expect(deviceClipboard.copySecret('secret', 60_000)).rejects.toThrow('ReactContextLost');
    expect(setStringAsync).not.toHaveBeenCalled();
  });

  test('cancels the timer when plain text replaces the secret', async () => {
    await deviceClipboard.copyText('text');
    expect(mockTimer.cancelClear).toHaveBeenCalledTimes(1);
  });
});
