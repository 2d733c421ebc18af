import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { createAsyncStorageStore } from '../device-storage/async-storage-store';
import { CHANNEL_ID, openNotificationSchedule } from './notification-schedule';
import type { ReminderPermission, ReminderService } from './reminder-service';

const HAS_PROMPTED_KEY = 'has-prompted';

async function registerChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

export function createReminderService(): ReminderService {
  const promptState = createAsyncStorageStore('notification-permission-v1');

  async function getPermission(): Promise<ReminderPermission> {
    const { granted, status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return (await isChannelBlocked()) ? 'denied' : 'granted';
    if (status === Notifications.PermissionStatus.UNDETERMINED) return 'undetermined';
    // Android 13+ reports `denied` with `canAskAgain` both before the first prompt and after one refusal.
    const hasPrompted = (await promptState.readValue(HAS_PROMPTED_KEY)) !== null;
    return canAskAgain && !hasPrompted ? 'undetermined' : 'denied';
  }

  return {
    requiresPermission: true,
    registerChannel,
    getPermission,
    requestPermission: async () => {
      await Notifications.requestPermissionsAsync();
      await promptState.writeValue(HAS_PROMPTED_KEY, 'true');
    },
    openSettings: () => Linking.openSettings(),
    openSchedule: openNotificationSchedule,
  };
}
