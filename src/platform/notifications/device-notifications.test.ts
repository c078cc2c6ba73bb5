import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createTestPresence } from '../../../test/create-test-presence';
import { createDeviceNotifications } from './device-notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(ExpoNotifications);
const NOTIFICATION = { id: 'a', title: 'Title', body: 'Body', deliverAt: 5_000, path: '/costs' };

function createNotifications() {
  return createDeviceNotifications(createTestPresence());
}

function createPermission(granted: boolean, canAskAgain: boolean) {
  return { granted, canAskAgain } as ExpoNotifications.NotificationPermissionsStatus;
}

function createResponse(data: unknown) {
  return {
    notification: { request: { content: { data } } },
  } as ExpoNotifications.NotificationResponse;
}

beforeEach(() => {
  for (const member of Object.values(library)) if (jest.isMockFunction(member)) member.mockReset();
});

test.each([
  [true, true, 'granted'],
  [false, true, 'undetermined'],
  [false, false, 'denied'],
])('maps granted %s and canAskAgain %s to %s', async (granted, canAskAgain, expected) => {
  library.getPermissionsAsync.mockResolvedValue(createPermission(granted, canAskAgain));
  expect(await createNotifications().getPermission()).toBe(expected);
});

test('reports a refused request as denied', async () => {
  library.requestPermissionsAsync.mockResolvedValue(createPermission(false, true));
  expect(await createNotifications().requestPermission()).toBe('denied');
});

test('creates the channel on Android only', async () => {
  await createNotifications().replaceScheduled([]);
  expect(library.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === 'android' ? [['reminders', { name: 'Reminders', importance: 5 }]] : [],
  );
});

test('schedules a date trigger that carries the path', async () => {
  await createNotifications().replaceScheduled([NOTIFICATION]);
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a',
    content: { title: 'Title', body: 'Body', sound: true, data: { path: '/costs' } },
    trigger: { type: 'date', date: 5_000, channelId: 'reminders' },
  });
});

test('leaves nothing pending when clearAll overlaps replaceScheduled', async () => {
  let pendingCount = 0;
  library.scheduleNotificationAsync.mockImplementation(async () => String(++pendingCount));
  library.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
    pendingCount = 0;
  });
  const notifications = createNotifications();
  await Promise.all([notifications.replaceScheduled([NOTIFICATION]), notifications.clearAll()]);
  expect(pendingCount).toBe(0);
});

test('dismisses delivered notifications on clearAll', async () => {
  await createNotifications().clearAll();
  expect(library.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('rejects when scheduling fails', async () => {
  library.scheduleNotificationAsync.mockRejectedValue(new Error('Failed to schedule'));
  await expect(createNotifications().replaceScheduled([NOTIFICATION])).rejects.toThrow('Failed');
});

test('reports and clears the tap that launched the app', () => {
  library.getLastNotificationResponse.mockReturnValue(createResponse({ path: '/costs' }));
  const listener = jest.fn();
  createNotifications().subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([['/costs']]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test.each([
  [{ path: '/costs' }, [['/costs']]],
  [{ path: 1 }, []],
  [undefined, []],
])('reports a tap with data %j as %j', (data, expectedCalls) => {
  const listener = jest.fn();
  createNotifications().subscribeToTaps(listener);
  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](createResponse(data));
  expect(listener.mock.calls).toEqual(expectedCalls);
});
