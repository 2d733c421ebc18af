import type { FileCache } from '@/sync/file-cache';
import type { DocumentCache } from '@/sync/outbox/sender-context';
import type { DocumentRecord } from '@berthbook/domain/schemas/document';
import type { ListPage } from '@berthbook/domain/schemas/http';
import { removeCachedItem, upsertCachedItem } from './cache-updates';
import type { SessionCore } from './session-core';

type DocumentChange = { documentId: string; document: DocumentRecord | null };

interface DocumentCacheOptions extends Pick<
  SessionCore,
  'session' | 'device' | 'queries' | 'queryClient' | 'signal' | 'waitForCacheWrites'
> {
  fileCache: FileCache;
}

/** Writes the outbox's results to the query cache of every tab, before the outbox forgets them. */
export function createDocumentCache({
  session,
  device,
  queries,
  queryClient,
  signal,
  waitForCacheWrites,
  fileCache,
}: DocumentCacheOptions): DocumentCache {
  const { queryKey } = queries.documents;
  const channel = device.tabs.openChannel(
    `documents-${session.user.id}`,
    (json) => applyChange(JSON.parse(json) as DocumentChange),
    signal,
  );

  function applyChange({ documentId, document }: DocumentChange): void {
    if (document) upsertCachedItem(queryClient, queries.documents, document);
    else removeCachedItem(queryClient, queries.documents, documentId);
  }

  async function publishChange(change: DocumentChange): Promise<void> {
    // Without a list to hold it, the document would vanish from the screen when the outbox forgets it.
    if (!queryClient.getQueryData(queryKey)) await queryClient.fetchQuery(queries.documents);
    applyChange(change);
    channel.postMessage(JSON.stringify(change));
    await waitForCacheWrites();
  }

  return {
    storeDocument: (document, changedPart) => {
      const cachedDocument =
        queryClient
          .getQueryData<ListPage<DocumentRecord>>(queryKey)
          ?.items.find(({ id }) => id === document.id) ?? document;
      const fieldSource = changedPart === 'fields' ? document : cachedDocument;
      const { pages, imageUrl } = changedPart === 'pages' ? document : cachedDocument;
      return publishChange({ documentId: document.id, document: { ...fieldSource, pages, imageUrl } });
    },
    removeDocument: (documentId) => publishChange({ documentId, document: null }),
    storeUploadedFile: fileCache.storeUploadedFile,
    refreshDocuments: () => void queryClient.invalidateQueries({ queryKey }),
  };
}
