import type { NotificationPermission } from '@/services/notifications/notification-permission';
import type { PushService, ThreadListener } from '@/services/push/push-service';

export interface MemoryPushService extends PushService {
  /** Changes the permission as the system's settings do. The user grants an undetermined one when prompted. */
  setPermission: (permission: NotificationPermission) => void;
  /** The first token is `token-1`. */
  changeToken: (pushToken: string) => void;
  receivePush: (threadId: string) => void;
  /** With no session listening, the tap goes to the next one, as on a cold start. */
  tapPush: (threadId: string) => void;
}

export function createMemoryPushService(): MemoryPushService {
  const listeners: { tokenChange?: () => void; receive?: ThreadListener; open?: ThreadListener } = {};
  let permission: NotificationPermission = 'undetermined';
  let pushToken = 'token-1';
  let launchThreadId: string | null = null;

  function setListener<Name extends keyof typeof listeners>(
    name: Name,
    listener: (typeof listeners)[Name],
    signal: AbortSignal,
  ): void {
    listeners[name] = listener;
    signal.addEventListener('abort', () => delete listeners[name]);
  }

  return {
    registerChannel: jest.fn(async () => undefined),
    requestPermission: jest.fn(async () => {
      if (permission === 'undetermined') permission = 'granted';
    }),
    register: jest.fn(async () =>
      permission === 'granted' ? { pushToken, platform: 'ios' as const } : null,
    ),
    unregister: jest.fn(async () => undefined),
    onTokenChange: (listener, signal) => setListener('tokenChange', listener, signal),
    onReceive: (listener, signal) => setListener('receive', listener, signal),
    onOpen(listener, signal) {
      setListener('open', listener, signal);
      if (launchThreadId !== null) listener(launchThreadId);
      launchThreadId = null;
    },
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    changeToken(nextToken) {
      pushToken = nextToken;
      listeners.tokenChange?.();
    },
    receivePush: (threadId) => listeners.receive?.(threadId),
    tapPush(threadId) {
      if (listeners.open) listeners.open(threadId);
      else launchThreadId = threadId;
    },
  };
}
