import type { MediaService } from '@/services/media/media-service';
import { ApiError, hasErrorCode, isTransientError } from '@berthbook/client/api-error';
import type { RecordsApi } from '@berthbook/client/seafarer/records-api';
import { ERROR_MESSAGES, type ErrorCode } from '@berthbook/domain/errors';
import type { DocumentRecord, StoredFile } from '@berthbook/domain/schemas/document';
import { hasPendingFields, type SyncFailure } from './outbox-entry';
import type { OutboxStorage } from './outbox-storage';

/** The device's copy of the server's documents. Each method resolves once its change is stored. */
export interface DocumentCache {
  /** Records and pages are sent concurrently, so each response is trusted only for the part that it changed. */
  storeDocument: (document: DocumentRecord, changedPart: 'fields' | 'pages') => Promise<void>;
  removeDocument: (documentId: string) => Promise<void>;
  storeUploadedFile: (page: StoredFile, localUri: string) => Promise<void>;
  refreshDocuments: () => void;
}

export interface SenderContext {
  api: RecordsApi;
  media: MediaService;
  storage: OutboxStorage;
  /** Set once an upload has broken since launch. Later pages then start as resumable uploads. */
  isLinkUnreliable: boolean;
  documentCache: DocumentCache;
}

/** True when the server decided against the request, so that repeating it is useless. */
export function isRefusal(error: unknown): error is ApiError {
  // `malformed_request` is what a body that was cut in transit gets.
  return (
    error instanceof ApiError &&
    !isTransientError(error) &&
    !hasErrorCode(error, 'unauthorized', 'malformed_request', 'upload_checksum_mismatch')
  );
}

export function toSyncFailure({ code, message }: ApiError): SyncFailure {
  return { code, message };
}

export function buildSyncFailure(code: ErrorCode): SyncFailure {
  return { code, message: ERROR_MESSAGES[code] };
}

/** Keeps the entry only if it holds fields or pages that the user would lose. */
export async function handleDeletedDocument(
  { storage, documentCache }: SenderContext,
  documentId: string,
): Promise<void> {
  await documentCache.removeDocument(documentId);
  await storage.updateEntry(documentId, (entry) => {
    if (entry.isDeleted || (!hasPendingFields(entry) && entry.unsentPages.length === 0)) return null;
    return {
      ...entry,
      frozenFields: null,
      hasUnsentFields: true,
      failure: buildSyncFailure('record_deleted'),
    };
  });
}
