import { getDeviceLanguage } from '@/services/locale/device-language';
import type { Language } from '@berthbook/domain/languages';
import type { Backend } from './backend/backend';
import type { DeviceServices } from './device-services';
import { createAsyncStorageStore } from './device-storage/async-storage-store';
import type { KeyValueStore } from './device-storage/device-storage';
import type { NetworkMonitor } from './network/network-monitor';
import { createNetworkMonitor } from './network/platform-network-monitor';
import { createSessionStorage } from './session-storage/platform-session-storage';
import type { SessionStorage } from './session-storage/session-storage';

/** Everything outside the app. An entry point builds it and passes it to `startApp`. */
export interface Services {
  backend: Backend;
  network: NetworkMonitor;
  sessionStorage: SessionStorage;
  preferences: KeyValueStore;
  getDeviceLanguage: () => Language;
  /** Deferred so that the login screen's bundle stays small. */
  loadDeviceServices: () => Promise<DeviceServices>;
}

export function createServices(backend: Backend): Services {
  return {
    backend,
    network: createNetworkMonitor(`${backend.serverUrl}/api/health`),
    sessionStorage: createSessionStorage(),
    preferences: createAsyncStorageStore('preferences-v1'),
    getDeviceLanguage,
    loadDeviceServices: async () => (await import('./device-services')).createDeviceServices(),
  };
}
