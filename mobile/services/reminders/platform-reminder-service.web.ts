import type {
  Reminder,
  ReminderPermission,
  ReminderSchedule,
  ReminderService,
  ScheduleOptions,
} from './reminder-service';

const STORAGE_KEY = 'reminder-schedule-v1';
const POLL_INTERVAL_MS = 60_000;

/** Safari on iOS has no Notification API in a tab. */
function hasNotificationApi(): boolean {
  return 'Notification' in window;
}

function readPermission(): ReminderPermission {
  if (!hasNotificationApi() || Notification.permission === 'default') return 'undetermined';
  return Notification.permission;
}

/**
 * Points the user to a hidden tab when a reminder falls due. The notification omits `body`, because the
 * system's notification history outlives the tab.
 */
function notifyWhileHidden(listPending: () => Promise<Reminder[]>, signal: AbortSignal): void {
  const notifiedIds = new Set<string>();

  async function notifyDueReminders(): Promise<void> {
    if (!document.hidden || readPermission() !== 'granted') return;
    for (const { id, fireAt, title } of await listPending()) {
      if (fireAt > Date.now() || notifiedIds.has(id)) continue;
      notifiedIds.add(id);
      new Notification(title, { tag: title }).addEventListener('click', () => window.focus());
    }
  }

  const timer = setInterval(() => void notifyDueReminders().catch(console.warn), POLL_INTERVAL_MS);
  signal.addEventListener('abort', () => clearInterval(timer));
}

/** A browser cannot schedule a notification, so a reminder stays pending until the app shows it. */
function openStoredSchedule({ values, signal }: ScheduleOptions): ReminderSchedule {
  async function listPending(): Promise<Reminder[]> {
    return JSON.parse((await values.readValue(STORAGE_KEY)) ?? '[]') as Reminder[];
  }

  async function replaceReminder(id: string, replacements: Reminder[]): Promise<void> {
    const otherReminders = (await listPending()).filter((reminder) => reminder.id !== id);
    await values.writeValue(STORAGE_KEY, JSON.stringify([...otherReminders, ...replacements]));
  }

  notifyWhileHidden(listPending, signal);
  return {
    listPending,
    scheduleReminder: (reminder) => replaceReminder(reminder.id, [reminder]),
    cancelReminder: (id) => replaceReminder(id, []),
    clearReminders: () => values.deleteValue(STORAGE_KEY),
  };
}

export function createReminderService(): ReminderService {
  return {
    requiresPermission: false,
    registerChannel: () => Promise.resolve(),
    getPermission: () => Promise.resolve(readPermission()),
    requestPermission: async () => {
      if (hasNotificationApi()) await Notification.requestPermission();
    },
    openSettings: null,
    openSchedule: openStoredSchedule,
  };
}
