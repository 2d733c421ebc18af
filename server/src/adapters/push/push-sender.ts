import type { Device } from '@berthbook/domain/schemas/device';

/** How long a provider holds a push for an offline phone. Four weeks is the most that FCM allows. */
export const PUSH_TTL_SECONDS = 28 * 24 * 60 * 60;

export interface Push {
  pushToken: string;
  threadId: string;
  title: string;
  body: string;
}

export type PushResult = 'accepted' | 'invalid_token';

export interface PushSender {
  /** Rejects when a retry may succeed. The error's message never holds `pushToken`. */
  sendPush: (push: Push) => Promise<PushResult>;
  /** Present on a sender that keeps a connection open. */
  close?: () => Promise<void>;
}

/** A platform without a sender gets no pushes. */
export type PushSenders = Partial<Record<Device['platform'], PushSender>>;
