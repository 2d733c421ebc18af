import type { ViewableFile } from '@/sync/viewable-file';
import { applyPageOrder } from '@berthbook/domain/rules/page-order';
import type { DocumentFields, DocumentRecord } from '@berthbook/domain/schemas/document';
import { hasPendingFields, type OutboxEntry, type SyncFailure } from './outbox-entry';
import type { ActivitiesById, SyncActivity } from './outbox-runner';

export type SyncState = 'local' | 'uploading' | 'synced' | 'failed';

/** A document as the user sees it: the server's version with the unsent changes on top. */
export interface DocumentView extends DocumentFields {
  id: string;
  /** Undefined until the server has the document. */
  updatedAt: string | undefined;
  pages: ViewableFile[];
  syncState: SyncState;
  failure: SyncFailure | null;
  activity?: SyncActivity;
}

function toSyncedView(document: DocumentRecord): DocumentView {
  return {
    ...document,
    pages: document.pages.map((page) => ({ ...page, location: 'server' })),
    syncState: 'synced',
    failure: null,
  };
}

function listPages(syncedPages: ViewableFile[], entry: OutboxEntry): ViewableFile[] {
  // A page whose response was lost is both on the server and unsent.
  const hiddenIds = [...entry.removedPageIds, ...entry.unsentPages.map(({ id }) => id)];
  const unsentPages = entry.unsentPages.map(({ id, contentType, byteSize }) => ({
    id,
    contentType,
    byteSize,
    location: 'outbox' as const,
  }));
  return applyPageOrder(
    [...syncedPages.filter(({ id }) => !hiddenIds.includes(id)), ...unsentPages],
    entry.pageOrder ?? [],
  );
}

function findFailure(entry: OutboxEntry, activity: SyncActivity | undefined): SyncFailure | null {
  const refusal = entry.failure ?? entry.unsentPages.find((page) => page.failure)?.failure;
  return refusal ?? (activity?.kind === 'retrying' ? activity.failure : null);
}

function toUnsyncedView(
  entry: OutboxEntry,
  syncedView: DocumentView | undefined,
  activity: SyncActivity | undefined,
): DocumentView {
  const failure = findFailure(entry, activity);
  const idleState = failure ? 'failed' : 'local';
  return {
    ...(syncedView && !hasPendingFields(entry) ? syncedView : entry.fields),
    id: entry.documentId,
    updatedAt: syncedView?.updatedAt ?? entry.baseUpdatedAt,
    pages: listPages(syncedView?.pages ?? [], entry),
    syncState: activity?.kind === 'sending' ? 'uploading' : idleState,
    failure,
    activity,
  };
}

/** Unsent work lives only in the outbox, so replacing `documents` with a refreshed list cannot overwrite it. */
export function buildDocumentViews(
  documents: readonly DocumentRecord[],
  entries: readonly OutboxEntry[],
  activities: ActivitiesById = {},
): DocumentView[] {
  const viewsById = new Map(documents.map((document) => [document.id, toSyncedView(document)]));
  for (const entry of entries) {
    const { documentId } = entry;
    if (entry.isDeleted) viewsById.delete(documentId);
    else viewsById.set(documentId, toUnsyncedView(entry, viewsById.get(documentId), activities[documentId]));
  }
  return [...viewsById.values()];
}
