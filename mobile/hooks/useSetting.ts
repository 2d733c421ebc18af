import { useAppRuntime } from '@/lib/app-runtime';
import type { Settings } from '@/store/settings-store';
import { useStore } from 'zustand';

export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const { settingsStore } = useAppRuntime();
  return [
    useStore(settingsStore, (settings) => settings[name]),
    (value) => settingsStore.setState({ [name]: value }),
  ];
}
