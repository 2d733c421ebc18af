import type { KeyValueStore } from '@/services/device-storage/device-storage';
import type { ReminderPermission, ReminderService } from '@/services/reminders/reminder-service';
import type { FeedbackStore } from '@/store/feedback-store';
import { reconcileReminders, type OverdueReminder, type ReminderDocument } from '@/sync/reminder-reconciler';
import { toIsoDate } from '@berthbook/domain/dates/iso-date';
import { compareByExpiry } from '@berthbook/domain/rules/document-status';
import type { i18n } from 'i18next';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { formatNotification, formatOverdueDialog } from './reminder-content';

export interface ReminderScheduler {
  permissionStore: StoreApi<ReminderPermission>;
  /** `documents` is the complete list: the reminders of any other document are cancelled. */
  reconcile: (documents: readonly ReminderDocument[]) => void;
  /** Prompts only while the permission is undetermined, and once per session. Never throws. */
  requestPermission: () => void;
  openSettings: ReminderService['openSettings'];
  /** Call it after `signal` has aborted, or the next reconciliation restores the reminders. */
  cancelAll: () => Promise<void>;
}

interface SchedulerDependencies {
  service: ReminderService;
  i18n: i18n;
  feedbackStore: FeedbackStore;
  values: KeyValueStore;
  openDocument: (documentId: string) => void;
  signal: AbortSignal;
}

export function createReminderScheduler(dependencies: SchedulerDependencies): ReminderScheduler {
  const { service, i18n, feedbackStore, values, openDocument, signal } = dependencies;
  const schedule = service.openSchedule({ values, onOpen: openDocument, signal });
  const permissionStore = createStore<ReminderPermission>(() => 'undetermined');
  const acknowledgedIds = new Set<string>();
  // Null until the list has loaded, so that a launch without a cache cancels nothing.
  let knownDocuments: readonly ReminderDocument[] | null = null;
  let hasPrompted = false;
  let isRunQueued = false;
  let lastRun = Promise.resolve();

  async function showOverdue(reminders: OverdueReminder[]): Promise<void> {
    const { dialog, showDialog } = feedbackStore.getState();
    const documents = [...new Set(reminders.map(({ document }) => document))].sort(compareByExpiry);
    const [firstDocument] = documents;
    if (!firstDocument || dialog || signal.aborted) return;
    const result = await showDialog(formatOverdueDialog(i18n.t, documents, toIsoDate(new Date())));
    for (const { id } of reminders) acknowledgedIds.add(id);
    if (result === 'confirm') openDocument(firstDocument.id);
  }

  async function refreshPermission(): Promise<ReminderPermission> {
    await service.registerChannel(i18n.t('reminders.channelName'));
    const permission = await service.getPermission();
    permissionStore.setState(permission);
    return permission;
  }

  async function runReconciliation(): Promise<void> {
    isRunQueued = false;
    const permission = await refreshPermission();
    if (knownDocuments === null || signal.aborted) return;
    const overdueReminders = await reconcileReminders({
      schedule,
      documents: knownDocuments,
      now: new Date(),
      canSchedule: permission === 'granted' || !service.requiresPermission,
      formatContent: (reminder) => formatNotification(i18n.t, reminder),
      acknowledgedIds,
    });
    void showOverdue(overdueReminders);
  }

  function queueReconciliation(): void {
    // A queued run reads the latest state when it starts. A failed run is repeated by the next trigger.
    if (isRunQueued) return;
    isRunQueued = true;
    lastRun = lastRun.then(runReconciliation).catch(console.warn);
  }

  async function promptForPermission(): Promise<void> {
    if ((await refreshPermission()) !== 'undetermined' || hasPrompted) return;
    hasPrompted = true;
    await service.requestPermission();
  }

  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') queueReconciliation();
  });
  const unsubscribeFeedback = feedbackStore.subscribe(({ dialog }, previousState) => {
    // The closed dialog either acknowledged overdue reminders or deferred them.
    if (previousState.dialog && !dialog) queueReconciliation();
  });
  i18n.on('languageChanged', queueReconciliation);
  signal.addEventListener('abort', () => {
    appStateSubscription.remove();
    unsubscribeFeedback();
    i18n.off('languageChanged', queueReconciliation);
  });
  queueReconciliation();

  return {
    permissionStore,
    reconcile: (documents) => {
      knownDocuments = documents;
      queueReconciliation();
    },
    requestPermission: () => void promptForPermission().catch(console.warn).then(queueReconciliation),
    openSettings: service.openSettings,
    cancelAll: () => lastRun.then(schedule.clearReminders),
  };
}
