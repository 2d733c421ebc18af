import { toIsoDate, type IsoDate } from '@berthbook/domain/dates/iso-date';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;

/** Ticks on every minute boundary, not only at midnight, because a ship's clock changes zone under way. */
function subscribeToClock(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timer = setTimeout(
      () => {
        listener();
        scheduleTick();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  }

  scheduleTick();
  const appStateSubscription = AppState.addEventListener('change', listener);
  return () => {
    clearTimeout(timer);
    appStateSubscription.remove();
  };
}

/** The device's calendar day. */
export function useToday(): IsoDate {
  return useSyncExternalStore(subscribeToClock, () => toIsoDate(new Date()));
}
