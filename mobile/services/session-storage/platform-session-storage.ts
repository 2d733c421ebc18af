import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { parseStoredSession, SESSION_STORAGE_KEY, type SessionStorage } from './session-storage';

const INSTALL_MARKER_KEY = 'berthbook.installed';
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createSessionStorage(): SessionStorage {
  function deleteSession(): Promise<void> {
    return SecureStore.deleteItemAsync(SESSION_STORAGE_KEY, KEYCHAIN_OPTIONS);
  }

  return {
    supportsTabSessions: false,
    loadSession: async () => {
      // The iOS keychain survives a reinstall; AsyncStorage does not.
      if ((await AsyncStorage.getItem(INSTALL_MARKER_KEY)) === null) {
        await deleteSession();
        await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
      }
      return parseStoredSession(await SecureStore.getItemAsync(SESSION_STORAGE_KEY, KEYCHAIN_OPTIONS));
    },
    saveSession: (session) =>
      SecureStore.setItemAsync(SESSION_STORAGE_KEY, JSON.stringify(session), KEYCHAIN_OPTIONS),
    deleteSession,
  };
}
