import { DeviceError } from '@/services/device-error';
import type { DeviceServices } from '@/services/device-services';
import { clearStorageArea } from '@/services/device-storage/device-storage';
import { buildFileName } from '@/sync/viewable-file';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  applyEdit,
  hasPendingWork,
  type DocumentEdit,
  type OutboxEntry,
  type UnsentPage,
} from './outbox-entry';

/** The key is independent of the document id, so that moving an entry to a new document is one atomic write. */
interface StoredEntry {
  key: string;
  entry: OutboxEntry;
}

type PageFile = Pick<UnsentPage, 'id' | 'contentType'>;

export interface OutboxStorage {
  entryStore: StoreApi<{ entries: OutboxEntry[] }>;
  /** Reads all entries from the device, and deletes page files that none refers to. */
  loadEntries: () => Promise<void>;
  /** Rejects with a `DeviceError`, and stores nothing, unless pages and entry are all durable. */
  saveEdit: (edit: DocumentEdit) => Promise<void>;
  /** Resolves to the updated entry, or to null when there is none or it has no work left. */
  updateEntry: (
    documentId: string,
    update: (entry: OutboxEntry) => OutboxEntry | null,
  ) => Promise<OutboxEntry | null>;
  findPageUri: (page: PageFile) => Promise<string | null>;
  deleteAllEntries: () => Promise<void>;
}

export interface OutboxStorageOptions {
  userId: string;
  device: Pick<DeviceServices, 'storage' | 'tabs' | 'generateId'>;
  signal: AbortSignal;
}

function getPageFileName({ id, contentType }: PageFile): string {
  return buildFileName(id, contentType);
}

export function createOutboxStorage({ userId, device, signal }: OutboxStorageOptions): OutboxStorage {
  const areaName = `outbox-v1-${userId}`;
  // Persistent on a shared computer too: closing the tab must not lose a saved scan.
  const area = device.storage.openArea(areaName, { isPersistent: true });
  const entriesByKey = new Map<string, OutboxEntry>();
  const entryStore = createStore<{ entries: OutboxEntry[] }>(() => ({ entries: [] }));
  const channel = device.tabs.openChannel(areaName, (key) => void withLock(() => reloadEntry(key)), signal);

  function withLock<Result>(task: () => Promise<Result>): Promise<Result> {
    return device.tabs.withLock(areaName, async () => {
      const result = await task();
      entryStore.setState({ entries: [...entriesByKey.values()] });
      return result;
    });
  }

  async function reloadEntry(key: string): Promise<OutboxEntry | null> {
    const json = await area.values.readValue(key);
    if (json === null) entriesByKey.delete(key);
    else entriesByKey.set(key, (JSON.parse(json) as StoredEntry).entry);
    return entriesByKey.get(key) ?? null;
  }

  async function reloadAllEntries(): Promise<void> {
    const storedEntries = (await area.values.readAllValues()).map((json) => JSON.parse(json) as StoredEntry);
    entriesByKey.clear();
    for (const { key, entry } of storedEntries) entriesByKey.set(key, entry);
  }

  function findKey(documentId: string): string | undefined {
    return [...entriesByKey].find(([, entry]) => entry.documentId === documentId)?.[0];
  }

  async function writeEntry(key: string, entry: OutboxEntry | null): Promise<void> {
    const obsoletePages = (entriesByKey.get(key)?.unsentPages ?? []).filter(
      (page) => !entry?.unsentPages.some(({ id }) => id === page.id),
    );
    if (entry && hasPendingWork(entry)) {
      await area.values.writeValue(key, JSON.stringify({ key, entry } satisfies StoredEntry));
      entriesByKey.set(key, entry);
    } else {
      await area.values.deleteValue(key);
      entriesByKey.delete(key);
    }
    channel.postMessage(key);
    // A file that cannot be deleted now is deleted by the next `loadEntries`.
    await Promise.allSettled(obsoletePages.map((page) => area.files.deleteFile(getPageFileName(page))));
  }

  async function loadEntries(): Promise<void> {
    await reloadAllEntries();
    const referencedNames = new Set(
      [...entriesByKey.values()].flatMap((entry) => entry.unsentPages.map(getPageFileName)),
    );
    for (const name of await area.files.listFileNames()) {
      if (!referencedNames.has(name)) await area.files.deleteFile(name);
    }
  }

  async function saveEdit(edit: DocumentEdit): Promise<void> {
    await reloadAllEntries();
    const key = findKey(edit.documentId) ?? device.generateId();
    try {
      for (const page of edit.addedPages) await area.files.copyFile(getPageFileName(page), page.uri);
      await writeEntry(key, applyEdit(entriesByKey.get(key) ?? null, edit));
    } catch (cause) {
      await loadEntries();
      throw new DeviceError('storage_full', { cause });
    }
  }

  return {
    entryStore,
    loadEntries: () => withLock(loadEntries),
    saveEdit: (edit) => withLock(() => saveEdit(edit)),
    updateEntry: (documentId, update) =>
      withLock(async () => {
        const key = findKey(documentId);
        const entry = key === undefined ? null : await reloadEntry(key);
        if (key === undefined || entry?.documentId !== documentId) return null;
        const updatedEntry = update(entry);
        if (updatedEntry !== entry) await writeEntry(key, updatedEntry);
        return entriesByKey.get(key) ?? null;
      }),
    findPageUri: (page) => area.files.findFileUri(getPageFileName(page)),
    deleteAllEntries: () =>
      withLock(async () => {
        await clearStorageArea(area);
        entriesByKey.clear();
      }),
  };
}
