import { QueryGate } from '@/components/ui/QueryGate';
import type { QueryState } from '@/hooks/query-state';
import { useRetainedRecord } from '@/hooks/useRetainedRecord';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { NotFound } from './NotFound';

interface RecordGateProps<Item> {
  query: QueryState<Item[]>;
  children: (record: Item) => ReactNode;
}

/** Renders the item of a list that the route's `id` parameter names. */
export function RecordGate<Item extends { id: string }>({
  query,
  children,
}: RecordGateProps<Item>): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = useRetainedRecord(query.data, id);
  return (
    <QueryGate key={id} query={query}>
      {() => (record ? children(record) : <NotFound />)}
    </QueryGate>
  );
}
