import { createI18n } from '@/lib/i18n';
import { createReminderScheduler } from '@/lib/reminder-scheduler';
import { createFeedbackStore } from '@/store/feedback-store';
import { createMemoryKeyValueStore } from '@/test-support/memory-device-storage';
import { createMemoryReminderService } from '@/test-support/memory-reminder-service';
import { shiftByDays, toIsoDate } from '@berthbook/domain/dates/iso-date';
import { AppState } from 'react-native';

const PASSPORT = { id: 'passport', title: 'Passport', expiryDate: '2027-06-30', alertLeadDays: 29 };

let service;
let scheduler;
let controller;
let i18n;
let feedbackStore;
let openDocument;

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

async function reconcileDocuments(documents) {
  scheduler.reconcile(documents);
  await flushPromises();
}

async function enterForeground() {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;
  listener('active');
  await flushPromises();
}

async function requestPermission() {
  scheduler.requestPermission();
  await flushPromises();
}

function listScheduledDates() {
  return service.listScheduled().map(({ fireAt }) => toIsoDate(new Date(fireAt)));
}

function startScheduler() {
  controller = new AbortController();
  const values = createMemoryKeyValueStore();
  const { signal } = controller;
  scheduler = createReminderScheduler({ service, i18n, feedbackStore, values, openDocument, signal });
}

beforeEach(async () => {
  i18n = await createI18n('en');
  jest.useFakeTimers({ now: new Date('2027-03-01T12:00:00') });
  service = createMemoryReminderService();
  service.setPermission('granted');
  feedbackStore = createFeedbackStore();
  openDocument = jest.fn();
  startScheduler();
});

describe('the schedule', () => {
  test('a document has a reminder at its lead and one on its expiry date', async () => {
    await reconcileDocuments([PASSPORT]);
    const body = 'Passport expires on 30 Jun 2027.';
    expect(service.listScheduled()).toMatchObject([
      { fireAt: Date.parse('2027-06-01T09:00:00'), title: 'A document is due for renewal', body },
      { fireAt: Date.parse('2027-06-30T09:00:00'), title: 'A document expires today', body },
    ]);
  });

  test('35 documents get the soonest 60 reminders, and the rest once those are delivered', async () => {
    const dates = Array.from({ length: 70 }, (_, index) => shiftByDays('2027-04-01', index));
    await reconcileDocuments(
      Array.from({ length: 35 }, (_, index) => ({
        id: `document-${index}`,
        title: `Certificate ${index}`,
        expiryDate: dates[2 * index + 1],
        alertLeadDays: 1,
      })).reverse(),
    );
    expect(listScheduledDates()).toEqual(dates.slice(0, 60));

    jest.setSystemTime(new Date('2027-04-10T12:00:00'));
    service.deliverDueReminders();
    await enterForeground();
    expect(listScheduledDates()).toEqual(dates.slice(10));
  });

  test('a new expiry date moves the reminders', async () => {
    await reconcileDocuments([PASSPORT]);
    await reconcileDocuments([{ ...PASSPORT, expiryDate: '2028-06-30' }]);
    expect(listScheduledDates()).toEqual(['2028-06-01', '2028-06-30']);
  });

  test('a new title rewrites the reminders', async () => {
    await reconcileDocuments([PASSPORT]);
    await reconcileDocuments([{ ...PASSPORT, title: 'Visa' }]);
    expect(service.listScheduled()[0].body).toBe('Visa expires on 30 Jun 2027.');
  });

  test('a language change rewrites the reminders', async () => {
    await reconcileDocuments([PASSPORT]);
    i18n.addResource('es', 'translation', 'reminders.leadTitle', 'Renovación pendiente');
    await i18n.changeLanguage('es');
    await flushPromises();
    expect(service.listScheduled()[0].title).toBe('Renovación pendiente');
  });

  test('a deleted document loses its reminders', async () => {
    await reconcileDocuments([PASSPORT]);
    await reconcileDocuments([]);
    expect(listScheduledDates()).toEqual([]);
  });

  test('an unchanged reminder is not scheduled again', async () => {
    await reconcileDocuments([PASSPORT]);
    const [, expiryReminder] = service.listScheduled();
    await reconcileDocuments([{ ...PASSPORT, alertLeadDays: 10 }]);
    expect(service.listScheduled()[1]).toBe(expiryReminder);
  });

  test('a launch cancels nothing before the documents are known', async () => {
    await reconcileDocuments([PASSPORT]);
    controller.abort();
    startScheduler();
    await enterForeground();
    expect(listScheduledDates()).toHaveLength(2);
  });

  test('an ended session keeps its reminders when its cache is emptied', async () => {
    await reconcileDocuments([PASSPORT]);
    controller.abort();
    await reconcileDocuments([]);
    expect(listScheduledDates()).toHaveLength(2);
  });

  test('cancelAll also removes what a running reconciliation adds', async () => {
    scheduler.reconcile([PASSPORT]);
    while (service.listScheduled().length === 0) await Promise.resolve();
    controller.abort();
    await scheduler.cancelAll();
    await flushPromises();
    expect(listScheduledDates()).toEqual([]);
  });
});

describe('the permission', () => {
  beforeEach(async () => {
    service.setPermission('undetermined');
    await reconcileDocuments([PASSPORT]);
  });

  test('granting it at the prompt schedules the reminders', async () => {
    expect(listScheduledDates()).toHaveLength(0);
    await requestPermission();
    expect(listScheduledDates()).toHaveLength(2);
  });

  test('granting it in settings schedules the reminders on foreground', async () => {
    service.setPermission('granted');
    await enterForeground();
    expect(listScheduledDates()).toHaveLength(2);
  });

  test.each(['granted', 'denied', 'undetermined'])(
    'a prompt that ends %s is not repeated',
    async (result) => {
      service.setPromptResult(result);
      await requestPermission();
      await requestPermission();
      expect(service.requestPermission).toHaveBeenCalledTimes(1);
    },
  );
});

describe('a due reminder', () => {
  beforeEach(async () => {
    await reconcileDocuments([PASSPORT]);
    jest.setSystemTime(new Date('2027-06-01T09:05:00'));
  });

  test('is not repeated in the app once the system has delivered it', async () => {
    service.deliverDueReminders();
    await enterForeground();
    expect(feedbackStore.getState().dialog).toBeNull();
  });

  test('is shown in the app once when the system has not delivered it', async () => {
    await enterForeground();
    expect(feedbackStore.getState().dialog.message).toBe('Passport expires on 30 Jun 2027.');
    feedbackStore.getState().dialog.closeDialog('cancel');
    await enterForeground();
    expect(feedbackStore.getState().dialog).toBeNull();
  });

  test('is shown again when the app closed before the user dismissed it', async () => {
    await enterForeground();
    controller.abort();
    feedbackStore = createFeedbackStore();
    startScheduler();
    await reconcileDocuments([PASSPORT]);
    expect(feedbackStore.getState().dialog.title).toBe('Expiry reminder');
  });

  test('names an expired document once when both of its reminders were missed', async () => {
    jest.setSystemTime(new Date('2027-07-05T12:00:00'));
    await enterForeground();
    expect(feedbackStore.getState().dialog.message).toBe('Passport expired on 30 Jun 2027.');
  });

  test('waits for an open dialog to close', async () => {
    void feedbackStore.getState().showDialog({ title: 'Discard?', message: '', confirmLabel: 'Discard' });
    await enterForeground();
    expect(feedbackStore.getState().dialog.title).toBe('Discard?');
    feedbackStore.getState().dialog.closeDialog('cancel');
    await flushPromises();
    expect(feedbackStore.getState().dialog.title).toBe('Expiry reminder');
  });
});
