import type { LocalFile } from '@/services/media/media-service';
import { hasErrorCode } from '@berthbook/client/api-error';
import type { TransferOptions } from '@berthbook/client/http-client';
import type { DocumentRecord } from '@berthbook/domain/schemas/document';
import type { OutboxEntry, UnsentPage } from './outbox-entry';
import {
  buildSyncFailure,
  handleDeletedDocument,
  isRefusal,
  toSyncFailure,
  type SenderContext,
} from './sender-context';

export interface PageKey {
  documentId: string;
  pageId: string;
}

export function listUploadablePages(entry: OutboxEntry): PageKey[] {
  if (!entry.isOnServer || entry.failure?.code === 'record_deleted') return [];
  return entry.unsentPages
    .filter((page) => !page.failure)
    .map(({ id }) => ({ documentId: entry.documentId, pageId: id }));
}

async function updatePage(
  { storage }: SenderContext,
  { documentId, pageId }: PageKey,
  change: Partial<UnsentPage>,
): Promise<void> {
  await storage.updateEntry(documentId, (entry) => ({
    ...entry,
    unsentPages: entry.unsentPages.map((page) => (page.id === pageId ? { ...page, ...change } : page)),
  }));
}

async function transferPage(
  context: SenderContext,
  key: PageKey,
  page: UnsentPage & LocalFile,
  options: TransferOptions,
): Promise<DocumentRecord> {
  const { api, media } = context;
  const file = await media.openUploadSource(page);
  if (!page.wasAttempted) await updatePage(context, key, { wasAttempted: true });
  if (page.wasAttempted || context.isLinkUnreliable) {
    return api.resumePageUpload(
      { ...key, file, byteSize: page.byteSize, sha256: await media.computeSha256(page.uri) },
      options,
    );
  }

  return api.uploadPage({ ...key, file }, options);
}

/** Uploads one page, and removes it from the outbox once the server lists it. Rejects on a transient error. */
export async function sendPage(
  context: SenderContext,
  key: PageKey,
  options: TransferOptions,
): Promise<void> {
  const { storage, documentCache } = context;
  // Read from the device, because another tab may have sent the page.
  const entry = await storage.updateEntry(key.documentId, (latest) => latest);
  const page = entry?.unsentPages.find(({ id }) => id === key.pageId);
  if (!page) return;
  const uri = await storage.findPageUri(page);
  if (!uri) return updatePage(context, key, { failure: buildSyncFailure('file_missing') });

  try {
    const document = await transferPage(context, key, { ...page, uri }, options);
    await documentCache.storeDocument(document, 'pages');
    const storedPage = document.pages.find(({ id }) => id === page.id);
    if (storedPage?.contentType === page.contentType) await documentCache.storeUploadedFile(storedPage, uri);
    await storage.updateEntry(key.documentId, (latest) => ({
      ...latest,
      unsentPages: latest.unsentPages.filter(({ id }) => id !== page.id),
    }));
  } catch (error) {
    if (hasErrorCode(error, 'offline') && !options.signal?.aborted) context.isLinkUnreliable = true;
    if (!isRefusal(error)) throw error;
    if (hasErrorCode(error, 'record_deleted', 'not_found'))
      await handleDeletedDocument(context, key.documentId);
    else await updatePage(context, key, { failure: toSyncFailure(error) });
  }
}
