import { createReminderService } from '@/services/reminders/platform-reminder-service';
import { createMemoryKeyValueStore } from '@/test-support/memory-device-storage';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// On Android the library requires native modules that jest-expo does not mock.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  PermissionStatus: require('expo').PermissionStatus,
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const IS_ANDROID = Platform.OS === 'android';
const REMINDER = { id: 'a:2027-06-01', documentId: 'a', fireAt: 1811840400000, title: 'Title', body: 'Body' };
const REMINDER_REQUEST = {
  identifier: 'reminder-v1:a:2027-06-01',
  content: { title: 'Title', body: 'Body', sound: true, data: { documentId: 'a', fireAt: REMINDER.fireAt } },
  trigger: { type: 'date', date: REMINDER.fireAt, channelId: 'expiry-reminders' },
};
const PUSH_REQUEST = { identifier: 'push-1', content: { data: { threadId: 'thread-1' } } };

const notifications = jest.mocked(Notifications);
const removeListener = jest.fn();
const onOpen = jest.fn();

function createResponse(request) {
  return { notification: { request, date: REMINDER.fireAt } };
}

function openSchedule(signal = new AbortController().signal) {
  return createReminderService().openSchedule({ values: createMemoryKeyValueStore(), onOpen, signal });
}

function tapNotification(request) {
  const [listener] = notifications.addNotificationResponseReceivedListener.mock.lastCall;
  listener(createResponse(request));
}

function setSystemPermission(status, canAskAgain) {
  notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain, granted: status === 'granted' });
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove: removeListener });
  notifications.getLastNotificationResponse.mockReturnValue(null);
  notifications.getNotificationChannelAsync.mockResolvedValue(null);
  notifications.getAllScheduledNotificationsAsync.mockResolvedValue([REMINDER_REQUEST, PUSH_REQUEST]);
});

describe('the permission', () => {
  test.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'undetermined'],
    ['denied', false, 'denied'],
    ['denied', true, 'undetermined'],
  ])('before any prompt, status %s with canAskAgain %s is %s', async (status, canAskAgain, expected) => {
    setSystemPermission(status, canAskAgain);
    expect(await createReminderService().getPermission()).toBe(expected);
  });

  test('a refusal holds after a restart, although Android could ask again', async () => {
    setSystemPermission('denied', true);
    await createReminderService().requestPermission();
    expect(await createReminderService().getPermission()).toBe('denied');
  });

  test('a blocked Android channel counts as denied', async () => {
    setSystemPermission('granted', true);
    const importance = Notifications.AndroidImportance.NONE;
    notifications.getNotificationChannelAsync.mockResolvedValue({ importance });
    expect(await createReminderService().getPermission()).toBe(IS_ANDROID ? 'denied' : 'granted');
  });

  test('only Android registers a channel', async () => {
    await createReminderService().registerChannel('Reminders');
    const channel = { name: 'Reminders', importance: Notifications.AndroidImportance.HIGH };
    expect(notifications.setNotificationChannelAsync.mock.calls).toEqual(
      IS_ANDROID ? [['expiry-reminders', channel]] : [],
    );
  });
});

describe('the schedule', () => {
  test('a reminder is scheduled with a date trigger on its channel', async () => {
    await openSchedule().scheduleReminder(REMINDER);
    expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith(REMINDER_REQUEST);
  });

  test('listPending returns reminders and no other notification', async () => {
    expect(await openSchedule().listPending()).toEqual([REMINDER]);
  });

  test('clearReminders removes pending and delivered reminders and no other notification', async () => {
    notifications.getPresentedNotificationsAsync.mockResolvedValue([
      { request: REMINDER_REQUEST },
      { request: PUSH_REQUEST },
    ]);
    await openSchedule().clearReminders();
    expect(notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([
      [REMINDER_REQUEST.identifier],
    ]);
    expect(notifications.dismissNotificationAsync.mock.calls).toEqual([[REMINDER_REQUEST.identifier]]);
  });
});

describe('a tap', () => {
  test('on a reminder opens its document', () => {
    openSchedule();
    tapNotification(REMINDER_REQUEST);
    expect(onOpen.mock.calls).toEqual([['a']]);
  });

  test('that launched the app opens its document and is consumed', () => {
    notifications.getLastNotificationResponse.mockReturnValue(createResponse(REMINDER_REQUEST));
    openSchedule();
    expect(onOpen.mock.calls).toEqual([['a']]);
    expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('that is reported twice opens its document once', () => {
    notifications.getLastNotificationResponse.mockReturnValue(createResponse(REMINDER_REQUEST));
    openSchedule();
    tapNotification(REMINDER_REQUEST);
    expect(onOpen).toHaveBeenCalledTimes(1);
  });

  test('on another notification is left for its own listener', () => {
    notifications.getLastNotificationResponse.mockReturnValue(createResponse(PUSH_REQUEST));
    openSchedule();
    tapNotification(PUSH_REQUEST);
    expect(onOpen).not.toHaveBeenCalled();
    expect(notifications.clearLastNotificationResponse).not.toHaveBeenCalled();
  });

  test('is not observed after the session has ended', () => {
    const controller = new AbortController();
    openSchedule(controller.signal);
    controller.abort();
    expect(removeListener).toHaveBeenCalled();
  });
});
