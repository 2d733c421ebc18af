import type { KeyValueStore } from '@/services/device-storage/device-storage';
import type { Language } from '@berthbook/domain/languages';
import type { MonthMethod } from '@berthbook/domain/rules/sea-months';
import { createStore, type StoreApi } from 'zustand/vanilla';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export interface Settings {
  theme: (typeof THEME_PREFERENCES)[number];
  areScansHeld: boolean;
  monthMethod: MonthMethod;
  /** Null follows the device. */
  language: Language | null;
}

export type SettingsStore = StoreApi<Settings>;

const STORAGE_KEY = 'settings';
const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  areScansHeld: false,
  monthMethod: 'thirtyDays',
  language: null,
};

export async function loadSettingsStore(preferences: KeyValueStore): Promise<SettingsStore> {
  const storedSettings = JSON.parse((await preferences.readValue(STORAGE_KEY)) ?? '{}') as Partial<Settings>;
  const store = createStore<Settings>(() => ({ ...DEFAULT_SETTINGS, ...storedSettings }));
  store.subscribe(
    (settings) => void preferences.writeValue(STORAGE_KEY, JSON.stringify(settings)).catch(console.warn),
  );
  return store;
}
