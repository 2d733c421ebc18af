import { API_MARKER_HEADER } from '@berthbook/client/http-client';
import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from './network-monitor';

const PROBE_INTERVAL_MS = 5 * 60_000;
const PROBE_TIMEOUT_MS = 45_000;

export function createNetworkMonitor(healthUrl: string): NetworkMonitor {
  // The default probe is a Google host, which is blocked in China. Probes are rare because links are metered.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: healthUrl,
    reachabilityTest: (response) => Promise.resolve(response.headers.has(API_MARKER_HEADER)),
    reachabilityLongTimeout: PROBE_INTERVAL_MS,
    reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
  });

  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        // Null means not yet known.
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
