import { useSessionScope } from '@/lib/session-context';
import { useStore } from 'zustand';

interface ReminderPermissionState {
  isDenied: boolean;
  /** Null in a browser. */
  openSettings: (() => Promise<void>) | null;
}

export function useReminderPermission(): ReminderPermissionState {
  const { permissionStore, openSettings } = useSessionScope().reminders;
  return { isDenied: useStore(permissionStore) === 'denied', openSettings };
}
