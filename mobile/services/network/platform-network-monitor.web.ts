import type { NetworkMonitor } from './network-monitor';

/** In Chromium NetInfo listens only to `navigator.connection`, which misses `online` events. */
export function createNetworkMonitor(): NetworkMonitor {
  return {
    subscribe: (listener) => {
      const controller = new AbortController();
      const reportState = (): void => listener(navigator.onLine);
      window.addEventListener('online', reportState, { signal: controller.signal });
      window.addEventListener('offline', reportState, { signal: controller.signal });
      reportState();
      return () => controller.abort();
    },
  };
}
