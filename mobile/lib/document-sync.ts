import { createFileCache, type FileCache } from '@/sync/file-cache';
import { buildDocumentViews, type DocumentView } from '@/sync/outbox/document-view';
import { openOutbox, type Outbox } from '@/sync/outbox/outbox';
import { listUploadablePages } from '@/sync/outbox/page-sender';
import { partitionByArchived } from '@berthbook/domain/rules/document-archive';
import type { User } from '@berthbook/domain/schemas/auth';
import type { DocumentRecord } from '@berthbook/domain/schemas/document';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createDocumentCache } from './document-cache';
import { listOfflineFiles } from './offline-files';
import { FILE_KEY_PREFIX, getCachedItems } from './queries';
import { isPersistedDataEvent } from './query-persistence';
import { createReminderScheduler, type ReminderScheduler } from './reminder-scheduler';
import type { ScopeDependencies, SessionCore } from './session-core';

export interface DocumentSync {
  outbox: Outbox;
  fileCache: FileCache;
  reminders: ReminderScheduler;
  /** `documents` is undefined while neither the server nor the outbox has supplied any. */
  documentStore: StoreApi<{ documents: DocumentView[] | undefined }>;
}

/** Connects the outbox, the offline files and the reminders to the events that drive them. */
export async function startDocumentSync(
  { i18n, settingsStore, feedbackStore }: ScopeDependencies,
  core: SessionCore,
): Promise<DocumentSync> {
  const { session, api, device, queries, queryClient, cacheArea, signal } = core;
  const isOnline = (): boolean => onlineManager.isOnline();
  const areScansHeld = (): boolean => settingsStore.getState().areScansHeld;

  // Uploads have priority, and a shared computer keeps nothing for later.
  const canPrefetch = (): boolean =>
    session.isPersistent &&
    isOnline() &&
    outbox.entryStore.getState().entries.flatMap(listUploadablePages).length === 0;
  const fileCache = createFileCache({ api, files: cacheArea.files, signal, areScansHeld, canPrefetch });
  const documentCache = createDocumentCache({ ...core, fileCache });
  const outbox = await openOutbox({
    userId: session.user.id,
    api,
    device,
    documentCache,
    signal,
    isOnline,
    areScansHeld,
  });
  const documentStore: DocumentSync['documentStore'] = createStore(() => ({ documents: undefined }));
  const reminders = createReminderScheduler({
    service: device.reminders,
    i18n,
    feedbackStore,
    values: core.reminderArea.values,
    openDocument: (documentId) => core.openScreen(`/documents/${documentId}`),
    signal,
  });

  function getServerDocuments(): DocumentRecord[] | undefined {
    return getCachedItems(queryClient, queries.documents);
  }

  function publishDocuments(): DocumentView[] {
    const documents = buildDocumentViews(
      getServerDocuments() ?? [],
      outbox.entryStore.getState().entries,
      outbox.activityStore.getState(),
    );
    documentStore.setState({
      documents: getServerDocuments() || documents.length > 0 ? documents : undefined,
    });
    return documents;
  }

  function handleDataChange(): void {
    if (signal.aborted) return;
    const documents = publishDocuments();
    const offlineFiles = listOfflineFiles(core);
    const { notificationsEnabled } = queryClient.getQueryData<User>(queries.user.queryKey) ?? session.user;
    // An unknown list is not an empty one: it must not cancel reminders or delete files.
    if (getServerDocuments())
      reminders.reconcile(notificationsEnabled ? partitionByArchived(documents).current : []);
    if (offlineFiles) fileCache.mirrorFiles(offlineFiles);
  }

  function resumeTransfers(): void {
    outbox.requestSync();
    fileCache.abortHeldDownloads();
    handleDataChange();
    void queryClient.refetchQueries({
      queryKey: [FILE_KEY_PREFIX],
      type: 'active',
      predicate: ({ state }) => state.status === 'error',
    });
  }

  const unsubscribers = [
    queryClient.getQueryCache().subscribe((event) => {
      if (isPersistedDataEvent(event)) handleDataChange();
    }),
    outbox.entryStore.subscribe(handleDataChange),
    outbox.activityStore.subscribe(publishDocuments),
    onlineManager.subscribe(resumeTransfers),
    focusManager.subscribe(resumeTransfers),
    settingsStore.subscribe(resumeTransfers),
  ];
  signal.addEventListener('abort', () => unsubscribers.forEach((unsubscribe) => unsubscribe()));
  resumeTransfers();
  return { outbox, fileCache, reminders, documentStore };
}
