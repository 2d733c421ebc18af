import type { VersionedList } from '@berthbook/client/http-client';
import type { SeafarerApi } from '@berthbook/client/seafarer/seafarer-api';
import type { Application } from '@berthbook/domain/schemas/application';
import type { Assignment } from '@berthbook/domain/schemas/assignment';
import type { User } from '@berthbook/domain/schemas/auth';
import type { DocumentRecord } from '@berthbook/domain/schemas/document';
import type { Job } from '@berthbook/domain/schemas/job';
import type { Membership } from '@berthbook/domain/schemas/membership';
import type { Message } from '@berthbook/domain/schemas/message';
import type { Profile } from '@berthbook/domain/schemas/profile';
import type { Thread } from '@berthbook/domain/schemas/thread';
import type { QueryClient } from '@tanstack/react-query';

export interface CachedQuery<Data> {
  queryKey: readonly string[];
  queryFn: (context: { client: QueryClient }) => Promise<Data>;
  /** False for data that is rarely changed elsewhere: it is refetched on foreground and reconnect only. */
  refetchOnMount?: false;
}

export type ListQuery<Item> = CachedQuery<VersionedList<Item>>;

/** The server data that the device keeps for offline reading. */
export interface Queries {
  user: CachedQuery<User>;
  profile: CachedQuery<Profile>;
  documents: ListQuery<DocumentRecord>;
  assignments: ListQuery<Assignment>;
  memberships: ListQuery<Membership>;
  jobs: ListQuery<Job>;
  applications: ListQuery<Application>;
  threads: ListQuery<Thread>;
}

/** Queries whose key starts with this are written to the device. */
export const PERSISTED_KEY_PREFIX = 'persisted';
export const FILE_KEY_PREFIX = 'file';
export const JOB_KEY_PREFIX = 'job';
export const RECENT_MESSAGES_KEY = [PERSISTED_KEY_PREFIX, 'messages'];
export const EARLIER_MESSAGES_KEY = ['earlier-messages'];

/** Passing the cached list lets the server answer 304. */
function defineListQuery<Item>(
  name: string | string[],
  fetchList: (cachedList?: VersionedList<Item>) => Promise<VersionedList<Item>>,
): ListQuery<Item> {
  const queryKey = [PERSISTED_KEY_PREFIX, name].flat();
  return { queryKey, queryFn: ({ client }) => fetchList(client.getQueryData(queryKey)) };
}

export function createQueries(api: SeafarerApi): Queries {
  return {
    user: { queryKey: [PERSISTED_KEY_PREFIX, 'user'], queryFn: () => api.getUser(), refetchOnMount: false },
    profile: { queryKey: [PERSISTED_KEY_PREFIX, 'profile'], queryFn: () => api.getProfile() },
    documents: defineListQuery('documents', api.listDocuments),
    assignments: defineListQuery('assignments', api.listAssignments),
    memberships: defineListQuery('memberships', api.listMemberships),
    jobs: defineListQuery('jobs', api.listJobs),
    applications: { ...defineListQuery('applications', api.listApplications), refetchOnMount: false },
    threads: defineListQuery('threads', api.listThreads),
  };
}

export function createRecentMessagesQuery(api: SeafarerApi, threadId: string): ListQuery<Message> {
  return defineListQuery(['messages', threadId], (cachedList) =>
    api.listRecentMessages(threadId, cachedList),
  );
}

export function getCachedItems<Item>(
  queryClient: QueryClient,
  { queryKey }: ListQuery<Item>,
): Item[] | undefined {
  return queryClient.getQueryData<VersionedList<Item>>(queryKey)?.items;
}
