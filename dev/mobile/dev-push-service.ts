import type { KeyValueStore } from '@/services/device-storage/device-storage';
import type { PushService, ThreadListener } from '@/services/push/push-service';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { StoreApi } from 'zustand/vanilla';

const TOKEN_KEY = 'dev-push-token';
const POLL_INTERVAL_MS = 1000;

interface RelayedPush {
  threadId: string;
  title: string;
  body: string;
}

export interface PushBannerState {
  banner: (RelayedPush & { onPress: () => void }) | null;
}

/** Polls the gateway for the pushes that the dev server sent to this device, and shows each as a banner. */
export function createDevPushService(
  serverUrl: string,
  preferences: KeyValueStore,
  bannerStore: StoreApi<PushBannerState>,
): PushService {
  let openListener: ThreadListener | null = null;

  async function fetchPush(): Promise<RelayedPush | null> {
    const pushToken = await preferences.readValue(TOKEN_KEY);
    if (pushToken === null) return null;
    const response = await fetch(`${serverUrl}/dev/pushes/${pushToken}`, { method: 'POST' });
    return (await response.json()) as RelayedPush | null;
  }

  async function deliverPendingPush(receiveListener: ThreadListener, signal: AbortSignal): Promise<void> {
    // The next poll repeats a failed one.
    const push = await fetchPush().catch(() => null);
    if (!push || signal.aborted) return;
    bannerStore.setState({ banner: { ...push, onPress: () => openListener?.(push.threadId) } });
    receiveListener(push.threadId);
  }

  return {
    registerChannel: () => Promise.resolve(),
    /** Grants the permission without a prompt. A stored token records it. */
    async requestPermission() {
      if ((await preferences.readValue(TOKEN_KEY)) === null)
        await preferences.writeValue(TOKEN_KEY, randomUUID());
    },
    async register() {
      const pushToken = await preferences.readValue(TOKEN_KEY);
      if (pushToken === null) return null;
      return {
        pushToken,
        platform: Platform.select({ ios: 'ios', android: 'android', default: 'web' } as const),
      };
    },
    unregister() {
      bannerStore.setState({ banner: null });
      return preferences.deleteValue(TOKEN_KEY);
    },
    onTokenChange: () => undefined,
    onReceive(listener, signal) {
      const timer = setInterval(() => void deliverPendingPush(listener, signal), POLL_INTERVAL_MS);
      signal.addEventListener('abort', () => clearInterval(timer));
    },
    onOpen(listener) {
      openListener = listener;
    },
  };
}
