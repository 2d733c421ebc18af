import type { QueryClient } from '@tanstack/react-query';
import { JOB_KEY_PREFIX, type CachedQuery, type ListQuery, type Queries } from './queries';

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

/** Drops the ETag, which no longer describes the items. */
export function updateCachedItems<Item>(
  queryClient: QueryClient,
  query: ListQuery<Item>,
  update: (items: Item[]) => Item[],
): void {
  updateCachedData(queryClient, query, ({ items, nextCursor }) => ({ items: update(items), nextCursor }));
}

export function upsertCachedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  query: ListQuery<Item>,
  item: Item,
): void {
  updateCachedItems(queryClient, query, (items) =>
    items.some(({ id }) => id === item.id)
      ? items.map((other) => (other.id === item.id ? item : other))
      : [...items, item],
  );
}

export function removeCachedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  query: ListQuery<Item>,
  itemId: string,
): void {
  updateCachedItems(queryClient, query, (items) => items.filter(({ id }) => id !== itemId));
}

/** A change to a membership or an application can change all three lists. */
export function refreshHiringQueries(queryClient: QueryClient, queries: Queries): void {
  for (const queryKey of [
    queries.memberships.queryKey,
    queries.jobs.queryKey,
    queries.applications.queryKey,
    [JOB_KEY_PREFIX],
  ]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}
