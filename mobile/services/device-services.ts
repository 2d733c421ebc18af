import { createPushService } from '@/services/push/platform-push-service';
import type { PushService } from '@/services/push/push-service';
import { createReminderService } from '@/services/reminders/platform-reminder-service';
import type { ReminderService } from '@/services/reminders/reminder-service';
import { createSharingService } from '@/services/sharing/platform-sharing-service';
import type { SharingService } from '@/services/sharing/sharing-service';
import { createTabCoordinator } from '@/services/tabs/platform-tab-coordinator';
import type { TabCoordinator } from '@/services/tabs/tab-coordinator';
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
  reminders: ReminderService;
  push: PushService;
  sharing: SharingService;
  tabs: TabCoordinator;
  generateId: () => string;
}

export function createDeviceServices(): DeviceServices {
  return {
    storage: createDeviceStorage(),
    media: createMediaService(),
    haptics: createHaptics(),
    reminders: createReminderService(),
    push: createPushService(),
    sharing: createSharingService(),
    tabs: createTabCoordinator(),
    generateId: randomUUID,
  };
}
