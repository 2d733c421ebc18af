import type { KeyValueStore } from '@/services/device-storage/device-storage';
import type { QueryCacheNotifyEvent, QueryClient, QueryKey } from '@tanstack/react-query';
import { PERSISTED_KEY_PREFIX } from './queries';

/** One stored value per query, because Android limits the size of an AsyncStorage value. */
interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

/** Restores every stored query, whatever its age, and marks it for refetching. */
export async function restoreQueries(queryClient: QueryClient, store: KeyValueStore): Promise<void> {
  for (const json of await store.readAllValues()) {
    const { queryKey, data, updatedAt } = JSON.parse(json) as StoredQuery;
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

export function isPersistedDataEvent(event: QueryCacheNotifyEvent): boolean {
  return (
    event.type === 'updated' &&
    event.action.type === 'success' &&
    event.query.queryKey[0] === PERSISTED_KEY_PREFIX
  );
}

/** Returns a function that resolves once the writes started so far have ended. */
export function persistQueries(
  queryClient: QueryClient,
  store: KeyValueStore,
  signal: AbortSignal,
): () => Promise<void> {
  let pendingWrites = Promise.resolve();
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (!isPersistedDataEvent(event)) return;
    const { queryKey, queryHash, state } = event.query;
    const storedQuery: StoredQuery = { queryKey, data: state.data, updatedAt: state.dataUpdatedAt };
    // A failed write costs only freshness: the server still has the data.
    const write = store.writeValue(queryHash, JSON.stringify(storedQuery)).catch(console.warn);
    pendingWrites = pendingWrites.then(() => write);
  });
  signal.addEventListener('abort', unsubscribe);
  return () => pendingWrites;
}
