import { toIsoDate, type IsoDate } from '@berthbook/domain/dates/iso-date';
import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 60_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

export function useToday(): IsoDate {
  return useSyncExternalStore(subscribeToClock, () => toIsoDate(new Date()));
}
