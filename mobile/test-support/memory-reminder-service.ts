import type { Reminder, ReminderPermission, ReminderService } from '@/services/reminders/reminder-service';

export interface MemoryReminderService extends ReminderService {
  /** Changes the permission as the system's settings do. */
  setPermission: (permission: ReminderPermission) => void;
  /** Sets the user's answer to the permission prompt. The default is `granted`. */
  setPromptResult: (permission: ReminderPermission) => void;
  /** Earliest first. */
  listScheduled: () => Reminder[];
  /** Removes the reminders whose time has come from the schedule, and returns them. */
  deliverDueReminders: () => Reminder[];
  /** With no session listening, the tap goes to the next one, as on a cold start. */
  tapReminder: (documentId: string) => void;
}

export function createMemoryReminderService(): MemoryReminderService {
  const remindersById = new Map<string, Reminder>();
  let permission: ReminderPermission = 'undetermined';
  let promptResult: ReminderPermission = 'granted';
  let tapListener: ((documentId: string) => void) | null = null;
  let launchDocumentId: string | null = null;

  function listScheduled(): Reminder[] {
    return [...remindersById.values()].sort((first, second) => first.fireAt - second.fireAt);
  }

  return {
    requiresPermission: true,
    registerChannel: jest.fn(async () => undefined),
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => {
      permission = promptResult;
    }),
    openSettings: jest.fn(async () => undefined),
    openSchedule({ onOpen, signal }) {
      tapListener = onOpen;
      signal.addEventListener('abort', () => {
        tapListener = null;
      });
      if (launchDocumentId !== null) onOpen(launchDocumentId);
      launchDocumentId = null;
      return {
        listPending: async () => listScheduled(),
        scheduleReminder: async (reminder) => void remindersById.set(reminder.id, reminder),
        cancelReminder: async (id) => void remindersById.delete(id),
        clearReminders: async () => remindersById.clear(),
      };
    },
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    setPromptResult(result) {
      promptResult = result;
    },
    listScheduled,
    deliverDueReminders() {
      const dueReminders = listScheduled().filter(({ fireAt }) => fireAt <= Date.now());
      for (const { id } of dueReminders) remindersById.delete(id);
      return dueReminders;
    },
    tapReminder(documentId) {
      if (tapListener) tapListener(documentId);
      else launchDocumentId = documentId;
    },
  };
}
