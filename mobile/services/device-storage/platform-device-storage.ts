import { createAsyncStorageStore } from './async-storage-store';
import type { DeviceStorage } from './device-storage';
import { createDirectoryFileStore } from './directory-file-store';

export function createDeviceStorage(): DeviceStorage {
  return {
    openArea: (name) => ({ values: createAsyncStorageStore(name), files: createDirectoryFileStore(name) }),
  };
}
