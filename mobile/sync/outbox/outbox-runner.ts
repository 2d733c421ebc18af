import type { DeviceServices } from '@/services/device-services';
import { createRetryLoop } from '@/sync/retry-loop';
import { ApiError } from '@berthbook/client/api-error';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SyncFailure } from './outbox-entry';
import { listUploadablePages, sendPage, type PageKey } from './page-sender';
import { hasSendableRecordChanges, sendRecordChanges } from './record-sender';
import { buildSyncFailure, toSyncFailure, type SenderContext } from './sender-context';

/** What is happening to a document right now. It is not stored. */
export type SyncActivity = { kind: 'sending'; progress: number } | { kind: 'retrying'; failure: SyncFailure };

export type ActivitiesById = Record<string, SyncActivity | undefined>;

export interface RunnerOptions {
  userId: string;
  device: Pick<DeviceServices, 'tabs'>;
  signal: AbortSignal;
  isOnline: () => boolean;
  areScansHeld: () => boolean;
}

export interface OutboxRunner {
  activityStore: StoreApi<ActivitiesById>;
  /** Sends what can be sent, and aborts an upload that is no longer allowed. */
  requestSync: () => void;
}

/** Records and pages have a loop each, so a scan that takes minutes delays no record. */
export function createOutboxRunner(
  context: SenderContext,
  { userId, device, signal, isOnline, areScansHeld }: RunnerOptions,
): OutboxRunner {
  const { entryStore } = context.storage;
  const activityStore = createStore<ActivitiesById>(() => ({}));
  const recordLoop = createRetryLoop(
    () => device.tabs.withLock(`send-records-${userId}`, sendRecords),
    signal,
  );
  const pageLoop = createRetryLoop(() => device.tabs.withLock(`send-pages-${userId}`, sendPages), signal);
  let activeUpload: { pageId: string; controller: AbortController } | null = null;

  function setActivity(documentId: string, activity: SyncActivity | undefined): void {
    activityStore.setState({ [documentId]: activity });
  }

  /** Resolves to false instead of rejecting, so that one document holds up no other. */
  async function attemptSend(documentId: string, send: () => Promise<void>): Promise<boolean> {
    if (signal.aborted || !isOnline()) return true;
    setActivity(documentId, { kind: 'sending', progress: 0 });
    try {
      await send();
      setActivity(documentId, undefined);
      return true;
    } catch (error) {
      const failure = error instanceof ApiError ? toSyncFailure(error) : buildSyncFailure('internal_error');
      setActivity(documentId, isOnline() ? { kind: 'retrying', failure } : undefined);
      return false;
    }
  }

  async function sendRecords(): Promise<boolean> {
    const results: boolean[] = [];
    for (const { documentId } of entryStore.getState().entries.filter(hasSendableRecordChanges)) {
      results.push(await attemptSend(documentId, () => sendRecordChanges(context, documentId)));
    }
    pageLoop.requestPass();
    return results.every(Boolean);
  }

  async function uploadPage(key: PageKey): Promise<void> {
    const controller = new AbortController();
    function reportProgress(progress: number): void {
      // A throttled progress event can arrive after the upload has ended.
      if (activeUpload?.controller === controller) setActivity(key.documentId, { kind: 'sending', progress });
    }

    activeUpload = { pageId: key.pageId, controller };
    try {
      await sendPage(context, key, { signal: controller.signal, onProgress: reportProgress });
      if (entryStore.getState().entries.some(hasSendableRecordChanges)) recordLoop.requestPass();
    } catch (error) {
      if (!controller.signal.aborted) throw error;
    } finally {
      activeUpload = null;
    }
  }

  async function sendPages(): Promise<boolean> {
    const results: boolean[] = [];
    for (const key of entryStore.getState().entries.flatMap(listUploadablePages)) {
      if (!areScansHeld()) results.push(await attemptSend(key.documentId, () => uploadPage(key)));
    }
    return results.every(Boolean);
  }

  function abortObsoleteUpload(): void {
    const isQueued = entryStore
      .getState()
      .entries.some((entry) => entry.unsentPages.some(({ id }) => id === activeUpload?.pageId));
    if (!isQueued || areScansHeld()) activeUpload?.controller.abort();
  }

  entryStore.subscribe(abortObsoleteUpload);
  return {
    activityStore,
    requestSync: () => {
      const activeTransfers = Object.entries(activityStore.getState()).filter(
        ([, activity]) => activity?.kind === 'sending',
      );
      activityStore.setState(Object.fromEntries(activeTransfers), true);
      abortObsoleteUpload();
      recordLoop.requestPass();
    },
  };
}
