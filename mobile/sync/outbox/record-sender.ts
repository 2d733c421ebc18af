import { ApiError, hasErrorCode } from '@berthbook/client/api-error';
import type { DocumentFields } from '@berthbook/domain/schemas/document';
import { hasPendingFields, type OutboxEntry, type UnsentPage } from './outbox-entry';
import { handleDeletedDocument, isRefusal, toSyncFailure, type SenderContext } from './sender-context';

type RecordStep = (context: SenderContext, entry: OutboxEntry) => Promise<void>;

/** Older than any record, so an update that is based on it is refused as stale. */
const STALE_VERSION = new Date(0).toISOString();

function freezeUnsentFields(entry: OutboxEntry): OutboxEntry {
  if (entry.failure || entry.frozenFields || entry.isDeleted || !entry.hasUnsentFields) return entry;
  return { ...entry, frozenFields: entry.fields, hasUnsentFields: false };
}

async function sendFrozenFields(
  { api, storage, documentCache }: SenderContext,
  entry: OutboxEntry,
): Promise<void> {
  const { documentId, baseUpdatedAt } = entry;
  const fields = entry.frozenFields ?? entry.fields;
  const document = entry.isOnServer
    ? await api.updateDocument(documentId, { ...fields, updatedAt: baseUpdatedAt })
    : await api.createDocument({ ...fields, id: documentId });
  // A replayed create returns the current record, which another device may have edited since.
  const isOwnVersion = Object.entries(fields).every(
    ([name, value]) => document[name as keyof DocumentFields] === value,
  );

  await documentCache.storeDocument(document, 'fields');
  await storage.updateEntry(documentId, (latest) => ({
    ...latest,
    isOnServer: true,
    frozenFields: null,
    baseUpdatedAt: isOwnVersion ? document.updatedAt : STALE_VERSION,
  }));
}

async function sendDeletion(context: SenderContext, { documentId }: OutboxEntry): Promise<void> {
  await context.api.deleteDocument(documentId);
  await handleDeletedDocument(context, documentId);
}

function isWaitingForSpace({ failure }: UnsentPage): boolean {
  return failure?.code === 'page_limit' || failure?.code === 'storage_limit';
}

async function sendPageRemovals(
  { api, storage, documentCache }: SenderContext,
  { documentId, removedPageIds }: OutboxEntry,
): Promise<void> {
  for (const pageId of removedPageIds)
    await documentCache.storeDocument(await api.deletePage(documentId, pageId), 'pages');
  await storage.updateEntry(documentId, (latest) => ({
    ...latest,
    removedPageIds: latest.removedPageIds.filter((id) => !removedPageIds.includes(id)),
    unsentPages: latest.unsentPages.map((page) =>
      isWaitingForSpace(page) ? { ...page, failure: null } : page,
    ),
  }));
}

async function sendPageOrder(
  { api, storage, documentCache }: SenderContext,
  { documentId, pageOrder }: OutboxEntry,
): Promise<void> {
  await documentCache.storeDocument(await api.orderPages(documentId, pageOrder ?? []), 'pages');
  await storage.updateEntry(documentId, (latest) =>
    latest.pageOrder?.join() === pageOrder?.join() ? { ...latest, pageOrder: null } : latest,
  );
}

function selectStep(entry: OutboxEntry): RecordStep | null {
  if (entry.failure) return null;
  if (entry.frozenFields) return sendFrozenFields;
  if (entry.isDeleted) return sendDeletion;
  // A retake keeps the old page until the new one has arrived, unless the new one needs its space.
  if (entry.removedPageIds.length > 0 && entry.unsentPages.every(isWaitingForSpace)) return sendPageRemovals;
  if (entry.pageOrder && entry.unsentPages.length === 0) return sendPageOrder;
  return null;
}

async function handleRefusal(context: SenderContext, documentId: string, error: ApiError): Promise<void> {
  if (hasErrorCode(error, 'record_deleted', 'not_found')) return handleDeletedDocument(context, documentId);
  context.documentCache.refreshDocuments();
  await context.storage.updateEntry(documentId, (entry) => ({
    ...entry,
    frozenFields: null,
    hasUnsentFields: hasPendingFields(entry),
    // A refused write does not block the deletion that is queued behind it.
    failure: entry.isDeleted && entry.frozenFields ? null : toSyncFailure(error),
  }));
}

export function hasSendableRecordChanges(entry: OutboxEntry): boolean {
  return selectStep(freezeUnsentFields(entry)) !== null;
}

/** Sends every change of the document except new pages. Rejects on a transient error. */
export async function sendRecordChanges(context: SenderContext, documentId: string): Promise<void> {
  const entry = await context.storage.updateEntry(documentId, freezeUnsentFields);
  const sendStep = entry && selectStep(entry);
  if (!sendStep) return;
  try {
    await sendStep(context, entry);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    await handleRefusal(context, documentId, error);
  }
  await sendRecordChanges(context, documentId);
}
