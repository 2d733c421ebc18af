import type { NetworkMonitor } from '@/services/network/network-monitor';
import { isTransientError } from '@berthbook/client/api-error';
import { focusManager, onlineManager, QueryClient, QueryObserver } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { CachedQuery } from './queries';

/** Long enough that moving between screens costs no data. */
const STALE_TIME_MS = 30_000;
const ERROR_REFETCH_INTERVAL_MS = 20_000;

/** The client follows connectivity and foreground changes until `signal` aborts. */
export function createQueryClient(network: NetworkMonitor, signal: AbortSignal): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // The connectivity flag is unreliable on a ship's Wi-Fi, so requests are always attempted.
        networkMode: 'always',
        refetchOnReconnect: 'always',
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: false,

        refetchInterval: ({ state }) => isTransientError(state.error) && ERROR_REFETCH_INTERVAL_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  queryClient.mount();
  const unsubscribeNetwork = network.subscribe((isOnline) => onlineManager.setOnline(isOnline));
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  signal.addEventListener('abort', () => {
    queryClient.unmount();
    unsubscribeNetwork();
    appStateSubscription.remove();
  });
  return queryClient;
}

/** Refetches `queries` on launch, foreground and reconnect even when no screen shows them, for offline use. */
export function keepQueriesFresh(
  queryClient: QueryClient,
  queries: CachedQuery<unknown>[],
  signal: AbortSignal,
): void {
  for (const query of queries) {
    signal.addEventListener(
      'abort',
      new QueryObserver(queryClient, query).subscribe(() => undefined),
    );
  }
}
