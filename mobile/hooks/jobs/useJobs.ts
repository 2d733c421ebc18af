import type { QueryState } from '@/hooks/query-state';
import { useListQuery } from '@/hooks/useListQuery';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { JOB_KEY_PREFIX } from '@/lib/queries';
import { useSessionScope } from '@/lib/session-context';
import { matchesJobFilter } from '@berthbook/domain/rules/job-filter';
import type { Job, JobFilter } from '@berthbook/domain/schemas/job';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

interface JobSearch extends QueryState<Job[]> {
  loadMoreJobs: () => void;
}

/** The newest open jobs, which the device keeps. */
export function useNewestJobs(): QueryState<Job[]> {
  const { queries } = useSessionScope();
  useRefetchOnFocus(queries.jobs, { stale: true });
  return useListQuery(queries.jobs);
}

/** Filters the cached jobs at once, and asks the server only when it has more than the device keeps. */
export function useJobSearch(filter: JobFilter): JobSearch {
  const { api, queries } = useSessionScope();
  const newestJobs = useListQuery(queries.jobs);
  useRefetchOnFocus(queries.jobs);
  const hasUncachedJobs = Boolean(useQuery(queries.jobs).data?.nextCursor);
  const search = useInfiniteQuery({
    queryKey: [JOB_KEY_PREFIX, 'search', filter],
    queryFn: ({ pageParam }) => api.searchJobs({ ...filter, cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    enabled: hasUncachedJobs,
    staleTime: 0,
  });

  const serverMatches = hasUncachedJobs ? search.data?.pages.flatMap((page) => page.items) : undefined;
  return {
    ...newestJobs,
    data: serverMatches ?? newestJobs.data?.filter((job) => matchesJobFilter(job, filter)),
    refetch: () => Promise.all([newestJobs.refetch(), hasUncachedJobs && search.refetch()]),
    loadMoreJobs: () => {
      if (search.hasNextPage && !search.isFetching) void search.fetchNextPage();
    },
  };
}
