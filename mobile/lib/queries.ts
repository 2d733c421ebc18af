import type { SeafarerApi } from '@berthbook/client/seafarer/seafarer-api';
import type { Assignment } from '@berthbook/domain/schemas/assignment';
import type { DocumentRecord } from '@berthbook/domain/schemas/document';
import type { ListPage } from '@berthbook/domain/schemas/http';
import type { Membership } from '@berthbook/domain/schemas/membership';
import type { Profile } from '@berthbook/domain/schemas/profile';
import type { QueryClient } from '@tanstack/react-query';

export interface CachedQuery<Data> {
  queryKey: readonly string[];
  queryFn: () => Promise<Data>;
}

/** The server data that the device keeps for offline reading. */
export interface Queries {
  profile: CachedQuery<Profile>;
  documents: CachedQuery<DocumentRecord[]>;
  assignments: CachedQuery<Assignment[]>;
  memberships: CachedQuery<Membership[]>;
}

/** Queries whose key starts with this are written to the device. */
export const PERSISTED_KEY_PREFIX = 'persisted';

function defineQuery<Data>(name: string, fetchData: () => Promise<Data>): CachedQuery<Data> {
  return { queryKey: [PERSISTED_KEY_PREFIX, name], queryFn: () => fetchData() };
}

function defineListQuery<Item>(name: string, fetchList: () => Promise<ListPage<Item>>): CachedQuery<Item[]> {
  return defineQuery(name, async () => (await fetchList()).items);
}

export function createQueries(api: SeafarerApi): Queries {
  return {
    profile: defineQuery('profile', api.getProfile),
    documents: defineListQuery('documents', api.listDocuments),
    assignments: defineListQuery('assignments', api.listAssignments),
    memberships: defineListQuery('memberships', api.listMemberships),
  };
}

/** Applies a write that the server confirmed. A fetch that started before it is restarted, or it would undo it. */
export function updateCachedData<Data>(
  queryClient: QueryClient,
  { queryKey }: CachedQuery<Data>,
  update: (data: Data) => Data,
): void {
  const wasFetching = queryClient.isFetching({ queryKey }) > 0;
  void queryClient.cancelQueries({ queryKey });
  const updatedData = queryClient.setQueryData<Data>(queryKey, (data) => data && update(data));
  if (wasFetching || updatedData === undefined) void queryClient.refetchQueries({ queryKey });
}

export function upsertCachedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  query: CachedQuery<Item[]>,
  item: Item,
): void {
  updateCachedData(queryClient, query, (items) =>
    items.some(({ id }) => id === item.id)
      ? items.map((other) => (other.id === item.id ? item : other))
      : [...items, item],
  );
}

export function removeCachedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  query: CachedQuery<Item[]>,
  itemId: string,
): void {
  updateCachedData(queryClient, query, (items) => items.filter(({ id }) => id !== itemId));
}
