import {
  parseStoredSession,
  SESSION_STORAGE_KEY,
  type SessionStorage,
  type StoredSession,
} from './session-storage';

function getWebStorage({ isPersistent }: StoredSession): Storage {
  return isPersistent ? localStorage : sessionStorage;
}

function readSession(storage: Storage): StoredSession | null {
  return parseStoredSession(storage.getItem(SESSION_STORAGE_KEY));
}

export function createSessionStorage(): SessionStorage {
  return {
    supportsTabSessions: true,
    loadSession: async () => readSession(sessionStorage) ?? readSession(localStorage),
    saveSession: async (session) =>
      getWebStorage(session).setItem(SESSION_STORAGE_KEY, JSON.stringify(session)),
    deleteSession: async (session) => {
      const storage = getWebStorage(session);
      // Another tab may have stored a newer session.
      if (readSession(storage)?.token === session.token) storage.removeItem(SESSION_STORAGE_KEY);
    },
  };
}
