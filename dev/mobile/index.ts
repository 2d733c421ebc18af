import { startApp } from '@/lib/start-app';
import { createHttpBackend } from '@/services/backend/http-backend';
import type { NetworkMonitor } from '@/services/network/network-monitor';
import { createServices, type Services } from '@/services/services';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { createMemoryBackend } from '../stand-ins/memory-backend/memory-backend';
import { getDevServerUrl } from './dev-server-url';

const ACTIVATION_INTERVAL_MS = 10_000;

/** The real monitor probes a health URL, which the memory backend does not have. */
const alwaysOnlineMonitor: NetworkMonitor = {
  subscribe(listener) {
    listener(true);
    return () => undefined;
  },
};

function createDevServices(): Services {
  if (process.env.EXPO_PUBLIC_BACKEND !== 'memory')
    return createServices(createHttpBackend(getDevServerUrl()));
  const backend = createMemoryBackend({
    generateId: randomUUID,
    readLocalFile: (uri) => new File(uri).bytes(),
  });
  setInterval(backend.activateMemberships, ACTIVATION_INTERVAL_MS);
  return { ...createServices(backend), network: alwaysOnlineMonitor };
}

startApp(require.context('../../mobile/app', true, /\.tsx$/), createDevServices());
