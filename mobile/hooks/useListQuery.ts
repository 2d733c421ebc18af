import type { ListQuery } from '@/lib/queries';
import { useQuery } from '@tanstack/react-query';
import type { QueryState } from './query-state';

export function useListQuery<Item>(query: ListQuery<Item>): QueryState<Item[]> {
  const { data, error, dataUpdatedAt, refetch } = useQuery(query);
  return { data: data?.items, error, dataUpdatedAt, refetch };
}
