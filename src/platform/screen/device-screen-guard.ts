import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createSerialQueue } from '../serial-queue';
import type { Unsubscribe } from '../unsubscribe';
import type { ScreenGuard } from './screen-guard';

const MAXIMUM_BLUR_INTENSITY = 1;

function ignoreError(): void {}

/** Returns a function that takes a hold. `enable` runs for the first hold, `disable` after the last. */
function createHoldCounter(enable: () => Promise<void>, disable: () => Promise<void>) {
  const holds = new Set<symbol>();
  const enqueue = createSerialQueue();

  return (onError: () => void = ignoreError): Unsubscribe => {
    const hold = Symbol();
    if (holds.add(hold).size === 1) enqueue(enable).catch(onError);
    return () => {
      // `disable` fails only when the app has no window, and then nothing is left to undo.
      if (holds.delete(hold) && holds.size === 0) enqueue(disable).catch(ignoreError);
    };
  };
}

// On Android, FLAG_SECURE covers the app switcher too. iOS needs a separate blur.
async function preventCapture(): Promise<void> {
  if (Platform.OS === 'ios') {
    await ScreenCapture.enableAppSwitcherProtectionAsync(MAXIMUM_BLUR_INTENSITY);
  }
  await ScreenCapture.preventScreenCaptureAsync();
}

async function allowCapture(): Promise<void> {
  if (Platform.OS === 'ios') await ScreenCapture.disableAppSwitcherProtectionAsync();
  await ScreenCapture.allowScreenCaptureAsync();
}

export const deviceScreenGuard: ScreenGuard = {
  preventCapture: createHoldCounter(preventCapture, allowCapture),
  keepAwake: createHoldCounter(activateKeepAwakeAsync, deactivateKeepAwake),
};
