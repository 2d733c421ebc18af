import { createPushService } from '@/services/push/platform-push-service';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  PermissionStatus: require('expo').PermissionStatus,
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addPushTokenListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'native-token' })),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const PUSH = { date: 1, request: { identifier: 'push-1', content: { data: { threadId: 'thread-1' } } } };
const REMINDER = {
  date: 1,
  request: { identifier: 'reminder-v1:a', content: { data: { documentId: 'a' } } },
};

const notifications = jest.mocked(Notifications);
const listener = jest.fn();
let service;
let controller;

function emitEvent(addListener, event) {
  const [nativeListener] = addListener.mock.lastCall;
  nativeListener(event);
}

function setPermissionStatus(status) {
  notifications.getPermissionsAsync.mockResolvedValue({ status, granted: status === 'granted' });
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  setPermissionStatus('granted');
  service = createPushService();
  controller = new AbortController();
});

test('register returns the native token and the platform', async () => {
  expect(await service.register()).toEqual({ pushToken: 'native-token', platform: Platform.OS });
});

test.each(['undetermined', 'denied'])('register returns null while the permission is %s', async (status) => {
  setPermissionStatus(status);
  expect(await service.register()).toBeNull();
});

test.each([
  ['undetermined', 1],
  ['denied', 0],
  ['granted', 0],
])('requestPermission with status %s prompts %i times', async (status, expectedPromptCount) => {
  setPermissionStatus(status);
  await service.requestPermission();
  expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(expectedPromptCount);
});

test('Android registers the channel that the server names', async () => {
  await service.registerChannel('Messages');
  const channelIds = notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['messages'] : []);
});

test('onTokenChange ignores the event that register itself causes', async () => {
  service.onTokenChange(listener, controller.signal);
  await service.register();
  emitEvent(notifications.addPushTokenListener, { data: 'native-token' });
  expect(listener).not.toHaveBeenCalled();
});

test('onTokenChange reports a new token once', () => {
  service.onTokenChange(listener, controller.signal);
  emitEvent(notifications.addPushTokenListener, { data: 'new-token' });
  emitEvent(notifications.addPushTokenListener, { data: 'new-token' });
  expect(listener).toHaveBeenCalledTimes(1);
});

test('onReceive reports pushes and no reminders', () => {
  service.onReceive(listener, controller.signal);
  emitEvent(notifications.addNotificationReceivedListener, REMINDER);
  emitEvent(notifications.addNotificationReceivedListener, PUSH);
  expect(listener.mock.calls).toEqual([['thread-1']]);
});

test('onOpen reports a launch tap once when it also arrives as an event', () => {
  notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: PUSH });
  service.onOpen(listener, controller.signal);
  emitEvent(notifications.addNotificationResponseReceivedListener, { notification: PUSH });
  expect(listener.mock.calls).toEqual([['thread-1']]);
});

test('onOpen reports a later push that reuses the identifier, as a collapsed push does', () => {
  service.onOpen(listener, controller.signal);
  emitEvent(notifications.addNotificationResponseReceivedListener, { notification: PUSH });
  emitEvent(notifications.addNotificationResponseReceivedListener, { notification: { ...PUSH, date: 2 } });
  expect(listener).toHaveBeenCalledTimes(2);
});

test.each([
  ['onTokenChange', 'addPushTokenListener'],
  ['onReceive', 'addNotificationReceivedListener'],
  ['onOpen', 'addNotificationResponseReceivedListener'],
])('%s unsubscribes when the signal aborts', (methodName, libraryFunctionName) => {
  service[methodName](listener, controller.signal);
  controller.abort();
  expect(notifications[libraryFunctionName].mock.results[0].value.remove).toHaveBeenCalled();
});

test('unregister invalidates the native token', async () => {
  await service.unregister();
  expect(notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
});
