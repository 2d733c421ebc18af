import type { Session } from '@berthbook/domain/schemas/auth';

export const SESSION_STORAGE_KEY = 'berthbook.session-v1';

export interface StoredSession extends Session {
  /** False on a shared computer, where the session and its cache end with the browser tab. */
  isPersistent: boolean;
}

export interface SessionStorage {
  /** True where the user chooses `isPersistent`. A phone always persists. */
  supportsTabSessions: boolean;
  loadSession: () => Promise<StoredSession | null>;
  saveSession: (session: StoredSession) => Promise<void>;
  deleteSession: (session: StoredSession) => Promise<void>;
}

export function parseStoredSession(json: string | null): StoredSession | null {
  return json === null ? null : (JSON.parse(json) as StoredSession);
}
