import type { Push, PushSender, PushSenders } from '@berthbook/server/adapters/push/push-sender';

export interface PushRelay {
  senders: PushSenders;
  /** Removes and returns the push that is waiting for `pushToken`. */
  takePush: (pushToken: string) => Push | null;
}

/** Stands in for APNs and FCM. Like APNs, it stores only the latest push for a device that is not connected. */
export function createPushRelay(): PushRelay {
  const pushesByToken = new Map<string, Push>();
  const sender: PushSender = {
    async sendPush(push) {
      pushesByToken.set(push.pushToken, push);
      return 'accepted';
    },
  };

  return {
    senders: { ios: sender, android: sender, web: sender },
    takePush(pushToken) {
      const push = pushesByToken.get(pushToken) ?? null;
      pushesByToken.delete(pushToken);
      return push;
    },
  };
}
