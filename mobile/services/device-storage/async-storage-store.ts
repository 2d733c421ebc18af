import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from './device-storage';

export function createAsyncStorageStore(areaName: string): KeyValueStore {
  const prefix = `berthbook.${areaName}/`;

  async function listKeys(): Promise<string[]> {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  return {
    readValue: (key) => AsyncStorage.getItem(prefix + key),
    readAllValues: async () =>
      (await AsyncStorage.multiGet(await listKeys())).flatMap(([, value]) => value ?? []),
    writeValue: (key, value) => AsyncStorage.setItem(prefix + key, value),
    deleteValue: (key) => AsyncStorage.removeItem(prefix + key),
    deleteAllValues: async () => {
      await Promise.all((await listKeys()).map((key) => AsyncStorage.removeItem(key)));
    },
  };
}
