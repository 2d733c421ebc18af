import type { DeviceServices } from '@/services/device-services';
import type { RecordsApi } from '@berthbook/client/seafarer/records-api';
import {
  acceptServerFields,
  applyDeletion,
  clearFailures,
  moveToNewDocument,
  type OutboxEntry,
} from './outbox-entry';
import { createOutboxRunner, type OutboxRunner, type RunnerOptions } from './outbox-runner';
import { createOutboxStorage, type OutboxStorage } from './outbox-storage';
import type { DocumentCache } from './sender-context';

export interface OutboxOptions extends Omit<RunnerOptions, 'device'> {
  api: RecordsApi;
  device: Pick<DeviceServices, 'storage' | 'tabs' | 'media' | 'generateId'>;
  documentCache: DocumentCache;
}

/** One user's unsent document changes. A change is durable once its promise resolves, and is then sent once. */
export interface Outbox
  extends OutboxRunner, Pick<OutboxStorage, 'entryStore' | 'findPageUri' | 'deleteAllEntries' | 'saveEdit'> {
  /** These act only on a document that has an entry. */
  deleteDocument: (documentId: string) => Promise<void>;
  retryDocument: (documentId: string) => Promise<void>;
  acceptServerVersion: (documentId: string) => Promise<void>;
  restoreAsNewDocument: (documentId: string) => Promise<void>;
}

export async function openOutbox(options: OutboxOptions): Promise<Outbox> {
  const { api, device, documentCache } = options;
  const storage = createOutboxStorage(options);
  const runner = createOutboxRunner(
    { api, media: device.media, storage, documentCache, isLinkUnreliable: false },
    options,
  );
  await storage.loadEntries();

  async function updateAndSync(
    documentId: string,
    update: (entry: OutboxEntry) => OutboxEntry,
  ): Promise<void> {
    await storage.updateEntry(documentId, update);
    runner.requestSync();
  }

  return {
    ...runner,
    entryStore: storage.entryStore,
    findPageUri: storage.findPageUri,
    deleteAllEntries: storage.deleteAllEntries,
    saveEdit: async (edit) => {
      await storage.saveEdit(edit);
      runner.requestSync();
    },
    deleteDocument: (documentId) => updateAndSync(documentId, applyDeletion),
    retryDocument: (documentId) => updateAndSync(documentId, clearFailures),
    acceptServerVersion: (documentId) => updateAndSync(documentId, acceptServerFields),
    restoreAsNewDocument: (documentId) =>
      updateAndSync(documentId, (entry) => moveToNewDocument(entry, device.generateId())),
  };
}
