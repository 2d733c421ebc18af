import type { PushService } from './push-service';

/** The web app has no push. An open tab gets its messages over the socket. */
export function createPushService(): PushService {
  return {
    registerChannel: () => Promise.resolve(),
    requestPermission: () => Promise.resolve(),
    register: () => Promise.resolve(null),
    unregister: () => Promise.resolve(),
    onTokenChange: () => undefined,
    onReceive: () => undefined,
    onOpen: () => undefined,
  };
}
