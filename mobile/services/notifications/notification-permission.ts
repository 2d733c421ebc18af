import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createAsyncStorageStore } from '../device-storage/async-storage-store';

const HAS_PROMPTED_KEY = 'has-prompted';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ChannelPermission {
  /** Sets the name under which the system's settings list the channel. Precedes prompting and delivery. */
  registerChannel: (name: string) => Promise<void>;
  getPermission: () => Promise<NotificationPermission>;
  /** Resolves once the user has answered the system's prompt. */
  requestPermission: () => Promise<void>;
}

/** The app has one permission. On Android, the user can also block the channel `channelId` alone. */
export function createChannelPermission(channelId: string): ChannelPermission {
  const promptState = createAsyncStorageStore('notification-permission-v1');

  async function isChannelBlocked(): Promise<boolean> {
    if (Platform.OS !== 'android') return false;
    const channel = await Notifications.getNotificationChannelAsync(channelId);
    return channel?.importance === Notifications.AndroidImportance.NONE;
  }

  return {
    async registerChannel(name) {
      if (Platform.OS !== 'android') return;
      await Notifications.setNotificationChannelAsync(channelId, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    },

    async getPermission() {
      const { granted, status, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return (await isChannelBlocked()) ? 'denied' : 'granted';
      if (status === Notifications.PermissionStatus.UNDETERMINED) return 'undetermined';
      // Android 13+ reports `denied` with `canAskAgain` both before the first prompt and after one refusal.
      const hasPrompted = (await promptState.readValue(HAS_PROMPTED_KEY)) !== null;
      return canAskAgain && !hasPrompted ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      await Notifications.requestPermissionsAsync();
      await promptState.writeValue(HAS_PROMPTED_KEY, 'true');
    },
  };
}
