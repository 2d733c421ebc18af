import type { LocalFile } from '@/services/media/media-service';
import type { DocumentFields } from '@berthbook/domain/schemas/document';

export interface SyncFailure {
  code: string;
  message: string;
}

export interface UnsentPage extends Omit<LocalFile, 'uri'> {
  id: string;
  /** Set before the first byte is sent. From then on the server may hold the page, and retries are resumable. */
  wasAttempted: boolean;
  failure: SyncFailure | null;
}

/** Everything about one document that the server has not confirmed. This is a stored format. */
export interface OutboxEntry {
  documentId: string;
  /** The latest fields. Kept even when unchanged, to restore a document that was deleted elsewhere. */
  fields: DocumentFields;
  isOnServer: boolean;
  /** The server version that `fields` are based on. Without it, they overwrite any version. */
  baseUpdatedAt?: string;
  /** A write with an unknown outcome. It is replayed unchanged before any later change is sent. */
  frozenFields: DocumentFields | null;
  hasUnsentFields: boolean;
  isDeleted: boolean;
  unsentPages: UnsentPage[];
  removedPageIds: string[];
  pageOrder: string[] | null;
  /** A refusal of the record, which blocks the entry until the user acts. */
  failure: SyncFailure | null;
}

/** One press of Save. */
export interface DocumentEdit {
  documentId: string;
  isNew: boolean;
  fields: DocumentFields;
  hasFieldChanges: boolean;
  baseUpdatedAt?: string;
  addedPages: (LocalFile & { id: string })[];
  removedPageIds: string[];
  /** All page ids in order, or null when the order is unaffected. */
  pageOrder: string[] | null;
}

export function hasPendingFields(entry: OutboxEntry): boolean {
  return entry.hasUnsentFields || entry.frozenFields !== null;
}

export function hasPendingWork(entry: OutboxEntry): boolean {
  if (entry.isDeleted) return entry.isOnServer || entry.frozenFields !== null;
  return (
    hasPendingFields(entry) ||
    entry.unsentPages.length > 0 ||
    entry.removedPageIds.length > 0 ||
    entry.pageOrder !== null
  );
}

function createEntry({
  documentId,
  fields,
  isNew,
}: Pick<DocumentEdit, 'documentId' | 'fields' | 'isNew'>): OutboxEntry {
  return {
    documentId,
    fields,
    isOnServer: !isNew,
    frozenFields: null,
    hasUnsentFields: isNew,
    isDeleted: false,
    unsentPages: [],
    removedPageIds: [],
    pageOrder: null,
    failure: null,
  };
}

/** These failures need the user's decision; an edit does not resolve them. */
function isConflict(failure: SyncFailure | null): boolean {
  return failure?.code === 'stale_update' || failure?.code === 'record_deleted';
}

export function applyEdit(existingEntry: OutboxEntry | null, edit: DocumentEdit): OutboxEntry {
  const entry = existingEntry ?? createEntry(edit);
  const neverAttemptedIds = entry.unsentPages.filter((page) => !page.wasAttempted).map(({ id }) => id);
  const addedPages = edit.addedPages.map(({ id, contentType, byteSize }) => ({
    id,
    contentType,
    byteSize,
    wasAttempted: false,
    failure: null,
  }));
  return {
    ...entry,
    fields: edit.hasFieldChanges ? edit.fields : entry.fields,
    baseUpdatedAt: hasPendingFields(entry) ? entry.baseUpdatedAt : edit.baseUpdatedAt,
    hasUnsentFields: entry.hasUnsentFields || edit.hasFieldChanges,
    // A save from a form that another tab left open outranks the deletion: "Saved" must hold.
    isDeleted: false,
    unsentPages: [...entry.unsentPages.filter(({ id }) => !edit.removedPageIds.includes(id)), ...addedPages],
    removedPageIds: [
      ...entry.removedPageIds,
      ...edit.removedPageIds.filter((id) => !neverAttemptedIds.includes(id)),
    ],
    pageOrder: edit.pageOrder ?? entry.pageOrder,
    failure: isConflict(entry.failure) ? entry.failure : null,
  };
}

export function applyDeletion(entry: OutboxEntry): OutboxEntry {
  return { ...entry, isDeleted: true, unsentPages: [], failure: null };
}

/** After `stale_update`, retrying means overwriting the other version. */
export function clearFailures(entry: OutboxEntry): OutboxEntry {
  return {
    ...entry,
    baseUpdatedAt: entry.failure?.code === 'stale_update' ? undefined : entry.baseUpdatedAt,
    unsentPages: entry.unsentPages.map((page) => ({ ...page, failure: null })),
    failure: null,
  };
}

/** Gives up the conflicting fields. Unsent pages are kept. */
export function acceptServerFields(entry: OutboxEntry): OutboxEntry {
  return entry.failure?.code === 'stale_update' ? { ...entry, hasUnsentFields: false, failure: null } : entry;
}

export function moveToNewDocument(entry: OutboxEntry, documentId: string): OutboxEntry {
  if (entry.failure?.code !== 'record_deleted') return entry;
  const { fields, unsentPages, pageOrder } = clearFailures(entry);
  return {
    ...createEntry({ documentId, fields, isNew: true }),
    unsentPages: unsentPages.map((page) => ({ ...page, wasAttempted: false })),
    pageOrder,
  };
}
