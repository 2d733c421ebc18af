import type { DeviceStorage } from './device-storage';
import { openIndexedDbArea } from './indexed-db-area';
import { openTabArea } from './tab-area';

export function createDeviceStorage(): DeviceStorage {
  return {
    openArea: (name, { isPersistent }) => (isPersistent ? openIndexedDbArea(name) : openTabArea(name)),
  };
}
