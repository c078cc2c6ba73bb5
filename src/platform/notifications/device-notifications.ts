import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { AppPresence } from '../app-state/app-presence';
import { createSerialQueue } from '../serial-queue';
import type { Notifications, ScheduledNotification } from './notifications';

const CHANNEL_ID = 'reminders';

/** Android delivers through a channel, and shows its permission prompt only once one exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

function scheduleNotification({ id, title, body, deliverAt, path }: ScheduledNotification) {
  return ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { path } },
    trigger: {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      date: deliverAt,
      channelId: CHANNEL_ID,
    },
  });
}

export function createDeviceNotifications(appPresence: AppPresence): Notifications {
  const enqueue = createSerialQueue();

  // Without a handler, a reminder that is due while the app is open is not shown.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
      if (granted) return 'granted';
      // `status` is not used: Android reports `denied` before its first prompt.
      return canAskAgain ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      await createChannel();
      const { granted } = await appPresence.runWithOverlay(() =>
        ExpoNotifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      );
      return granted ? 'granted' : 'denied';
    },

    replaceScheduled: (notifications) =>
      enqueue(async () => {
        await createChannel();
        await ExpoNotifications.cancelAllScheduledNotificationsAsync();
        for (const notification of notifications) await scheduleNotification(notification);
      }),

    clearAll: () =>
      enqueue(async () => {
        await ExpoNotifications.cancelAllScheduledNotificationsAsync();
        await ExpoNotifications.dismissAllNotificationsAsync();
      }),

    subscribeToTaps(listener) {
      function handleResponse({ notification }: ExpoNotifications.NotificationResponse): void {
        // Otherwise the next subscriber would receive this tap again.
        ExpoNotifications.clearLastNotificationResponse();
        const path = notification.request.content.data?.path;
        if (typeof path === 'string') listener(path);
      }

      const launchResponse = ExpoNotifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription =
        ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
