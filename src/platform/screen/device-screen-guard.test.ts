import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { deviceScreenGuard } from './device-screen-guard';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

const screenCapture = jest.mocked(ScreenCapture);

function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

beforeEach(async () => {
  await flushPromises();
  jest.clearAllMocks();
});

test('prevents capture until the last hold is released', async () => {
  const releaseFirst = deviceScreenGuard.preventCapture();
  const releaseSecond = deviceScreenGuard.preventCapture();
  releaseFirst();
  releaseFirst();
  await flushPromises();
  expect(screenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
  expect(screenCapture.allowScreenCaptureAsync).not.toHaveBeenCalled();
  releaseSecond();
  await flushPromises();
  expect(screenCapture.allowScreenCaptureAsync).toHaveBeenCalledTimes(1);
});

test('blurs the app switcher on iOS only', async () => {
  deviceScreenGuard.preventCapture()();
  await flushPromises();
  expect(screenCapture.enableAppSwitcherProtectionAsync.mock.calls).toEqual(
    Platform.OS === 'ios' ? [[1]] : [],
  );
});

test('reports a native failure and applies the next change', async () => {
  const onError = jest.fn();
  screenCapture.preventScreenCaptureAsync.mockRejectedValueOnce(new Error('NoKeyWindow'));
  deviceScreenGuard.preventCapture(onError)();
  await flushPromises();
  expect(onError).toHaveBeenCalledTimes(1);
  expect(screenCapture.allowScreenCaptureAsync).toHaveBeenCalledTimes(1);
});

test('keeps the screen awake for the length of a hold', async () => {
  const release = deviceScreenGuard.keepAwake();
  await flushPromises();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  release();
  await flushPromises();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
