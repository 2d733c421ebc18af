import type { KeyValueStore } from '@/services/device-storage/device-storage';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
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

export function persistQueries(queryClient: QueryClient, store: KeyValueStore, signal: AbortSignal): void {
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const { queryKey, queryHash, state } = event.query;
    if (queryKey[0] !== PERSISTED_KEY_PREFIX) return;
    const storedQuery: StoredQuery = { queryKey, data: state.data, updatedAt: state.dataUpdatedAt };
    // A failed write costs only freshness: the server still has the data.
    store.writeValue(queryHash, JSON.stringify(storedQuery)).catch(console.warn);
  });
  signal.addEventListener('abort', unsubscribe);
}
