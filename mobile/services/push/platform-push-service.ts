import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { subscribeToTaps } from '../notifications/notification-taps';
import { createChannelPermission } from '../notifications/notification-permission';
import type { PushService } from './push-service';

/** The server names this channel in each FCM message. */
const CHANNEL_ID = 'messages';

/** The library fills `data` from the APNs payload's `body` key, and from the FCM message's `data`. */
function isMessagePush({ content }: Notifications.NotificationRequest): boolean {
  return typeof content.data?.threadId === 'string';
}

function getThreadId({ content }: Notifications.NotificationRequest): string {
  return String(content.data?.threadId);
}

export function createPushService(): PushService {
  const { registerChannel, getPermission, requestPermission } = createChannelPermission(CHANNEL_ID);
  let knownToken: string | null = null;

  return {
    registerChannel,

    async requestPermission() {
      if ((await getPermission()) === 'undetermined') await requestPermission();
    },

    async register() {
      if ((await getPermission()) !== 'granted') return null;
      knownToken = String((await Notifications.getDevicePushTokenAsync()).data);
      return { pushToken: knownToken, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    },

    unregister: Notifications.unregisterForNotificationsAsync,

    onTokenChange(listener, signal) {
      const subscription = Notifications.addPushTokenListener(({ data }) => {
        // Both platforms emit this event after every `getDevicePushTokenAsync`, also for an unchanged token.
        if (data === knownToken) return;
        knownToken = String(data);
        listener();
      });
      signal.addEventListener('abort', () => subscription.remove());
    },

    onReceive(listener, signal) {
      const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
        if (isMessagePush(request)) listener(getThreadId(request));
      });
      signal.addEventListener('abort', () => subscription.remove());
    },

    onOpen(listener, signal) {
      subscribeToTaps(isMessagePush, (request) => listener(getThreadId(request)), signal);
    },
  };
}
