import type { Backend } from '@/services/backend/backend';
import type { DeviceServices } from '@/services/device-services';
import type { Services } from '@/services/services';
import type { SeafarerApi } from '@berthbook/client/seafarer/seafarer-api';
import { randomUUID } from 'node:crypto';
import { guardCalls } from '../../dev/stand-ins/memory-backend/guard-calls';
import { createMemoryBackend } from '../../dev/stand-ins/memory-backend/memory-backend';
import {
  createMemoryDeviceStorage,
  createMemoryKeyValueStore,
  createMemorySessionStorage,
  readMemoryFile,
  type MemoryFileSystem,
} from './memory-device-storage';
import { createScriptedMediaService, type ScriptedMediaService } from './scripted-media-service';
import { createSwitchableNetwork, type SwitchableNetwork } from './switchable-network';

export const SEAFARER = { fullName: 'Ana Example', email: 'ana@example.com', password: 'correct horse 41' };

/** A phone and its backend. Both outlive a render, so a second `renderApp` on them is a restart. */
export interface TestDevice {
  services: Services;
  network: SwitchableNetwork;
  media: ScriptedMediaService;
  /** The backend as another device reaches it, whatever the state of `network`. */
  backend: Backend;
}

export function createTestDevice(): TestDevice {
  const fileSystem: MemoryFileSystem = new Map();
  const network = createSwitchableNetwork();
  const media = createScriptedMediaService(fileSystem);
  const backend = createMemoryBackend({
    generateId: randomUUID,
    readLocalFile: async (uri) => readMemoryFile(fileSystem, uri),
  });
  const deviceServices: DeviceServices = {
    storage: createMemoryDeviceStorage(fileSystem),
    media,
    haptics: { playLightImpact: jest.fn() },
    generateId: randomUUID,
  };
  const services: Services = {
    backend: {
      ...backend,
      createApi: (connection) => guardCalls(backend.createApi(connection), network.assertOnline),
    },
    network,
    sessionStorage: createMemorySessionStorage(),
    preferences: createMemoryKeyValueStore(),
    loadDeviceServices: async () => deviceServices,
  };
  return { services, network, media, backend };
}

/** `api` shares the device's session and bypasses its network, for arranging and inspecting records. */
export async function createSignedInDevice(): Promise<TestDevice & { api: SeafarerApi }> {
  const device = createTestDevice();
  const session = await device.backend.createApi({}).registerUser({ ...SEAFARER, termsAccepted: true });
  await device.services.sessionStorage.saveSession({ ...session, isPersistent: true });
  return { ...device, api: device.backend.createApi({ token: session.token }) };
}
