import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';

import { getClipboardTimerModule } from '../../../modules/clipboard-timer';
import type { Clipboard } from './clipboard';

export const deviceClipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
    if (Platform.OS === 'android') await getClipboardTimerModule().cancelClear();
  },

  async copySecret(text, lifetimeMs) {
    // The timer is set first, so a secret is never copied without one.
    if (Platform.OS === 'android') await getClipboardTimerModule().scheduleClear(lifetimeMs);
    await setStringAsync(text, {
      android: { isSensitive: true },
      // `localOnly` keeps the secret out of Universal Clipboard, where this app cannot clear it.
      ios: { expiresAt: new Date(Date.now() + lifetimeMs), localOnly: true },
    });
  },

  readText: () => getStringAsync(),
};
