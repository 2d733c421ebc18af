import type { RemoteFile } from '@/sync/file-cache';
import type { ListPage } from '@berthbook/domain/schemas/http';
import type { Message } from '@berthbook/domain/schemas/message';
import type { Profile } from '@berthbook/domain/schemas/profile';
import { EARLIER_MESSAGES_KEY, getCachedItems, RECENT_MESSAGES_KEY } from './queries';
import type { SessionCore } from './session-core';

/** The server files that the device keeps. Undefined until the records that name them are known. */
export function listOfflineFiles({
  queries,
  queryClient,
}: Pick<SessionCore, 'queries' | 'queryClient'>): RemoteFile[] | undefined {
  const profile = queryClient.getQueryData<Profile>(queries.profile.queryKey);
  const documents = getCachedItems(queryClient, queries.documents);
  if (!profile || !documents) return undefined;

  const attachments = [RECENT_MESSAGES_KEY, EARLIER_MESSAGES_KEY]
    .flatMap((queryKey) => queryClient.getQueriesData<ListPage<Message>>({ queryKey }))
    .flatMap(([, list]) => list?.items ?? [])
    .flatMap((message) => message.attachment ?? []);
  const pages = documents.flatMap((document) => document.pages);
  const smallImages = [profile.photoUrl ?? [], pages.map((page) => page.thumbnailUrl)]
    .flat()
    .map((url) => ({ url, contentType: 'image/jpeg' as const, byteSize: 0 }));
  // In order of need: lists first, then a ticket for tomorrow, then the scans.
  return [...smallImages, ...attachments, ...pages];
}
