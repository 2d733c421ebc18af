import { startApp } from '@/lib/start-app';
import { createHttpBackend } from '@/services/backend/http-backend';
import type { NetworkMonitor } from '@/services/network/network-monitor';
import { createServices, type Services } from '@/services/services';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { createStore } from 'zustand/vanilla';
import { createMemoryBackend } from '../stand-ins/memory-backend/memory-backend';
import { createDevPushService, type PushBannerState } from './dev-push-service';
import { getDevServerUrl } from './dev-server-url';
import { mountPushBanner } from './mount-push-banner';

const ACTIVATION_INTERVAL_MS = 10_000;

/** The real monitor probes a health URL, which the memory backend does not have. */
const alwaysOnlineMonitor: NetworkMonitor = {
  subscribe(listener) {
    listener(true);
    return () => undefined;
  },
};

function createDevServerServices(): Services {
  const serverUrl = getDevServerUrl();
  const services = createServices(createHttpBackend(serverUrl));
  const bannerStore = createStore<PushBannerState>(() => ({ banner: null }));
  mountPushBanner(bannerStore);
  const push = createDevPushService(serverUrl, services.preferences, bannerStore);
  return {
    ...services,
    loadDeviceServices: async () => ({ ...(await services.loadDeviceServices()), push }),
  };
}

function createMemoryServices(): Services {
  const backend = createMemoryBackend({
    generateId: randomUUID,
    readLocalFile: (uri) => new File(uri).bytes(),
  });
  setInterval(backend.activateMemberships, ACTIVATION_INTERVAL_MS);
  return { ...createServices(backend), network: alwaysOnlineMonitor };
}

const services =
  process.env.EXPO_PUBLIC_BACKEND === 'memory' ? createMemoryServices() : createDevServerServices();
startApp(require.context('../../mobile/app', true, /\.tsx$/), services);
