import type { KeyValueStore } from '../device-storage/device-storage';
import type { ChannelPermission, NotificationPermission } from '../notifications/notification-permission';

export type ReminderPermission = NotificationPermission;

export interface Reminder {
  id: string;
  documentId: string;
  /** Epoch milliseconds. */
  fireAt: number;
  /** Holds no personal data. */
  title: string;
  body: string;
}

export interface ReminderSchedule {
  /** The reminders that were scheduled and that the system has not delivered. */
  listPending: () => Promise<Reminder[]>;
  /** Replaces a pending reminder with the same `id`. */
  scheduleReminder: (reminder: Reminder) => Promise<void>;
  cancelReminder: (id: string) => Promise<void>;
  /** Cancels the pending reminders and dismisses the delivered ones. */
  clearReminders: () => Promise<void>;
}

export interface ScheduleOptions {
  /** Holds the schedule on a platform that has none of its own. */
  values: KeyValueStore;
  /** Called once per tapped reminder, including the one that launched the app, until `signal` aborts. */
  onOpen: (documentId: string) => void;
  signal: AbortSignal;
}

export interface ReminderService extends ChannelPermission {
  /** Whether `scheduleReminder` needs a granted permission. */
  requiresPermission: boolean;
  /** Null where an app cannot open the system's settings. */
  openSettings: (() => Promise<void>) | null;
  openSchedule: (options: ScheduleOptions) => ReminderSchedule;
}
