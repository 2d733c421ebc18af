import { randomUUID } from 'expo-crypto';
import type { DeviceStorage } from './device-storage/device-storage';
import { createDeviceStorage } from './device-storage/platform-device-storage';
import { createHaptics, type Haptics } from './haptics/haptics';
import { createMediaService } from './media/expo-media-service';
import type { MediaService } from './media/media-service';

/** The services that only a signed-in user needs. */
export interface DeviceServices {
  storage: DeviceStorage;
  media: MediaService;
  haptics: Haptics;
  generateId: () => string;
}

export function createDeviceServices(): DeviceServices {
  return {
    storage: createDeviceStorage(),
    media: createMediaService(),
    haptics: createHaptics(),
    generateId: randomUUID,
  };
}
