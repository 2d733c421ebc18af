import type { Backend } from '@/services/backend/backend';
import type { DeviceServices } from '@/services/device-services';
import type { Services } from '@/services/services';
import { createTabCoordinator } from '@/services/tabs/platform-tab-coordinator';
import type { TabCoordinator } from '@/services/tabs/tab-coordinator';
import type { SeafarerApi } from '@berthbook/client/seafarer/seafarer-api';
import { randomUUID } from 'node:crypto';
import { guardCalls } from '../../dev/stand-ins/memory-backend/guard-calls';
import { createMemoryBackend } from '../../dev/stand-ins/memory-backend/memory-backend';
import { SAMPLE_JOIN_CODE } from '../../dev/stand-ins/memory-backend/sample-company';
import {
  createMemoryDeviceStorage,
  createMemoryKeyValueStore,
  createMemorySessionStorage,
  readMemoryFile,
  type MemoryFileSystem,
} from './memory-device-storage';
import { createMemoryPushService } from './memory-push-service';
import { createMemoryReminderService } from './memory-reminder-service';
import { createScriptedMediaService, type ScriptedMediaService } from './scripted-media-service';
import { createSwitchableNetwork, type SwitchableNetwork } from './switchable-network';

export const SEAFARER = { fullName: 'Ana Example', email: 'ana@example.com', password: 'correct horse 41' };

/** A phone and its backend. Both outlive a render, so a second `renderApp` on them is a restart. */
export interface TestDevice {
  services: Services;
  network: SwitchableNetwork;
  media: ScriptedMediaService;
  reminders: ReturnType<typeof createMemoryReminderService>;
  deviceServices: DeviceServices;
  fileSystem: MemoryFileSystem;
  /** Cuts the running app off from the network and the outbox. */
  terminateProcess: () => void;
  /** The backend as another device reaches it, whatever the state of `network`. */
  backend: Backend;
}

export function createTestDevice(): TestDevice {
  const fileSystem: MemoryFileSystem = new Map();
  const network = createSwitchableNetwork();
  const reminders = createMemoryReminderService();
  const media = createScriptedMediaService(fileSystem);
  const backend = createMemoryBackend({
    generateId: randomUUID,
    readLocalFile: async (uri) => readMemoryFile(fileSystem, uri),
  });
  let processController = new AbortController();
  function terminateProcess(): void {
    processController.abort();
    processController = new AbortController();
    deviceServices.tabs = createTabCoordinator();
  }

  const deviceServices: DeviceServices = {
    storage: createMemoryDeviceStorage(fileSystem),
    media,
    haptics: { playLightImpact: jest.fn() },
    reminders,
    sharing: { shareFile: jest.fn(), shareBytes: jest.fn() },
    tabs: createTabCoordinator(),
    push: createMemoryPushService(),
    generateId: randomUUID,
  };
  const services: Services = {
    backend: {
      ...backend,
      createApi: (connection) => {
        const { signal } = processController;
        return guardCalls(backend.createApi(connection), () => {
          signal.throwIfAborted();
          network.assertOnline();
        });
      },
    },
    network,
    sessionStorage: createMemorySessionStorage(),
    preferences: createMemoryKeyValueStore(),
    getDeviceLanguage: () => 'en',
    loadDeviceServices: async () => {
      const { signal } = processController;
      const { tabs } = deviceServices;
      // The outbox of a terminated process never gets a lock again.
      const withLock: TabCoordinator['withLock'] = (name, task) =>
        signal.aborted ? new Promise(() => undefined) : tabs.withLock(name, task);
      return { ...deviceServices, tabs: { ...tabs, withLock } };
    },
  };
  return { services, network, media, reminders, deviceServices, fileSystem, terminateProcess, backend };
}

/** `api` shares the device's session and bypasses its network, for arranging and inspecting records. */
export async function createSignedInDevice(): Promise<TestDevice & { api: SeafarerApi }> {
  const device = createTestDevice();
  const session = await device.backend.createApi({}).registerUser({ ...SEAFARER, termsAccepted: true });
  await device.services.sessionStorage.saveSession({ ...session, isPersistent: true });
  return { ...device, api: device.backend.createApi({ token: session.token }) };
}

/** Signed in as an active member of the sample company. */
export async function createMemberDevice(): ReturnType<typeof createSignedInDevice> {
  const device = await createSignedInDevice();
  await device.api.requestMembership({ joinCode: SAMPLE_JOIN_CODE });
  device.backend.activateMemberships();
  return device;
}
