import type { Settings } from '../../settings';
import { createApnsSender } from './apns-sender';
import { createFcmSender } from './fcm-sender';
import { readServiceAccount } from './google-access-token';
import type { PushSenders } from './push-sender';

const APNS_HOSTS = { production: 'api.push.apple.com', sandbox: 'api.sandbox.push.apple.com' };
const FCM_API_URL = 'https://fcm.googleapis.com';

/** Creates a sender for each provider that has credentials. None connects before its first push. */
export function createPushSenders(settings: Settings): PushSenders {
  const { APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID, APNS_BUNDLE_ID, FCM_SERVICE_ACCOUNT_FILE } = settings;
  const senders: PushSenders = {};
  if (APNS_KEY_FILE && APNS_KEY_ID && APNS_TEAM_ID && APNS_BUNDLE_ID) {
    senders.ios = createApnsSender({
      address: APNS_HOSTS[settings.APNS_ENVIRONMENT ?? 'production'],
      token: { key: APNS_KEY_FILE, keyId: APNS_KEY_ID, teamId: APNS_TEAM_ID },
      bundleId: APNS_BUNDLE_ID,
    });
  }
  if (FCM_SERVICE_ACCOUNT_FILE) {
    const serviceAccount = readServiceAccount(FCM_SERVICE_ACCOUNT_FILE);
    senders.android = createFcmSender({ apiUrl: FCM_API_URL, serviceAccount });
  }
  return senders;
}
