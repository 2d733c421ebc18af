import type { NetworkMonitor } from '@/services/network/network-monitor';
import { createOfflineError } from '@berthbook/client/api-error';
import { createStore } from 'zustand/vanilla';

export interface SwitchableNetwork extends NetworkMonitor {
  setOnline: (isOnline: boolean) => void;
  /** Throws the HTTP client's offline error while the network is off. */
  assertOnline: () => void;
}

export function createSwitchableNetwork(): SwitchableNetwork {
  const onlineStore = createStore<boolean>(() => true);
  return {
    setOnline: (isOnline) => onlineStore.setState(isOnline),
    assertOnline() {
      if (!onlineStore.getState()) throw createOfflineError();
    },
    subscribe(listener) {
      listener(onlineStore.getState());
      return onlineStore.subscribe(listener);
    },
  };
}
