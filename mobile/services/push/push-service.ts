import type { Device } from '@berthbook/domain/schemas/device';

export type ThreadListener = (threadId: string) => void;

/** Each listener is called until its `signal` aborts. */
export interface PushService {
  /** Sets the name under which the system's settings list pushes. Precedes prompting and registering. */
  registerChannel: (name: string) => Promise<void>;
  /** Prompts only a user who has never answered, and resolves after the answer. */
  requestPermission: () => Promise<void>;
  /** Never prompts. Resolves to null without permission, and rejects in a build without push credentials. */
  register: () => Promise<Device | null>;
  /** Stops pushes to this device until the next `register`. */
  unregister: () => Promise<void>;
  onTokenChange: (listener: () => void, signal: AbortSignal) => void;
  /** Reports a push that arrives while the app is in the foreground. */
  onReceive: (listener: ThreadListener, signal: AbortSignal) => void;
  /** Reports each tapped push once, including the one that launched the app. */
  onOpen: (listener: ThreadListener, signal: AbortSignal) => void;
}
