import { useState } from 'react';

/** The record with `id`. Its last version stays after a deletion, so that an open form keeps what was typed. */
export function useRetainedRecord<Item extends { id: string }>(
  items: readonly Item[] | undefined,
  id: string,
): Item | undefined {
  const record = items?.find((item) => item.id === id);
  const [lastRecord, setLastRecord] = useState(record);
  if (record && record !== lastRecord) setLastRecord(record);
  return record ?? (lastRecord?.id === id ? lastRecord : undefined);
}
