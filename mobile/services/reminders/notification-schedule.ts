import * as Notifications from 'expo-notifications';
import { subscribeToTaps } from '../notifications/notification-taps';
import type { Reminder, ReminderSchedule, ScheduleOptions } from './reminder-service';

export const CHANNEL_ID = 'expiry-reminders';
/** Distinguishes reminders from the app's other notifications, and versions their `data`. */
const IDENTIFIER_PREFIX = 'reminder-v1:';

function isReminderRequest({ identifier }: Notifications.NotificationRequest): boolean {
  return identifier.startsWith(IDENTIFIER_PREFIX);
}

/** `fireAt` is read from `data` because iOS reports a date trigger as a relative interval. */
function toReminder({ identifier, content }: Notifications.NotificationRequest): Reminder {
  return {
    id: identifier.slice(IDENTIFIER_PREFIX.length),
    documentId: String(content.data?.documentId),
    fireAt: Number(content.data?.fireAt),
    title: content.title ?? '',
    body: content.body ?? '',
  };
}

async function listPending(): Promise<Reminder[]> {
  return (await Notifications.getAllScheduledNotificationsAsync()).filter(isReminderRequest).map(toReminder);
}

async function scheduleReminder({ id, documentId, fireAt, title, body }: Reminder): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: IDENTIFIER_PREFIX + id,
    content: { title, body, sound: true, data: { documentId, fireAt } },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL_ID },
  });
}

function cancelReminder(id: string): Promise<void> {
  return Notifications.cancelScheduledNotificationAsync(IDENTIFIER_PREFIX + id);
}

async function clearReminders(): Promise<void> {
  for (const { id } of await listPending()) await cancelReminder(id);
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (isReminderRequest(request)) await Notifications.dismissNotificationAsync(request.identifier);
  }
}

/** Sets no foreground handler: there is one per app, and the library's default shows every notification. */
export function openNotificationSchedule({ onOpen, signal }: ScheduleOptions): ReminderSchedule {
  subscribeToTaps(isReminderRequest, (request) => onOpen(toReminder(request).documentId), signal);
  return { listPending, scheduleReminder, cancelReminder, clearReminders };
}
