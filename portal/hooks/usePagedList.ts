import type { ListDefinition } from '@/lib/queries';
import type { ListPage } from '@berthbook/domain/schemas/http';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

export type PagedList<Item> = UseInfiniteQueryResult<Item[]>;

interface PagedListOptions {
  /** Required to sort in the browser, where a partial list would give a wrong order. */
  loadsAllPages?: boolean;
  keepsPreviousItems?: boolean;
}

function flattenPages<Item>({ pages }: InfiniteData<ListPage<Item>>): Item[] {
  return pages.flatMap(({ items }) => items);
}

export function usePagedList<Item>(
  { queryKey, fetchPage }: ListDefinition<Item>,
  { loadsAllPages = false, keepsPreviousItems = false }: PagedListOptions = {},
): PagedList<Item> {
  const list = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flattenPages<Item>,
    placeholderData: keepsPreviousItems ? keepPreviousData : undefined,
  });

  const { data, hasNextPage, isFetching, isError, fetchNextPage } = list;
  const needsNextPage = loadsAllPages && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage, data]);

  return list;
}
