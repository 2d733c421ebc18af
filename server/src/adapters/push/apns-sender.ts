import apn from '@parse/node-apn';
import { PUSH_TTL_SECONDS, type Push, type PushSender } from './push-sender';

const INVALID_TOKEN_REASONS = ['BadDeviceToken', 'DeviceTokenNotForTopic', 'ExpiredToken', 'Unregistered'];

/** `address` is required, so that the library never selects a host by itself. */
interface ApnsOptions extends Pick<apn.ProviderOptions, 'port' | 'ca'> {
  address: string;
  token: apn.ProviderToken;
  bundleId: string;
}

function buildNotification({ threadId, title, body }: Push, bundleId: string): apn.Notification {
  return new apn.Notification({
    topic: bundleId,
    pushType: 'alert',
    expiry: Math.floor(Date.now() / 1000) + PUSH_TTL_SECONDS,
    collapseId: threadId,
    alert: { title, body },
    sound: 'default',
    // On iOS, expo-notifications reads a remote notification's data from the top-level `body` key.
    payload: { body: { threadId } },
  });
}

export function createApnsSender({ bundleId, ...providerOptions }: ApnsOptions): PushSender {
  // One immediate retry renews an expired provider token. The queue retries everything else with backoff.
  const provider = new apn.Provider({ ...providerOptions, connectionRetryLimit: 1 });

  return {
    async sendPush(push) {
      const [failure] = (await provider.send(buildNotification(push, bundleId), push.pushToken)).failed;
      if (!failure) return 'accepted';
      const reason = failure.response?.reason ?? failure.error?.message ?? 'unknown error';
      if (INVALID_TOKEN_REASONS.includes(reason)) return 'invalid_token';
      throw new Error(`APNs request failed: ${reason}`);
    },
    close: () => provider.shutdown(),
  };
}
