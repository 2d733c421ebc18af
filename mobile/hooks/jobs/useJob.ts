import type { QueryState } from '@/hooks/query-state';
import { useListQuery } from '@/hooks/useListQuery';
import { useRetainedRecord } from '@/hooks/useRetainedRecord';
import { JOB_KEY_PREFIX } from '@/lib/queries';
import { useSessionScope } from '@/lib/session-context';
import { hasErrorCode } from '@berthbook/client/api-error';
import type { Job } from '@berthbook/domain/schemas/job';
import { useQuery } from '@tanstack/react-query';

/** Shows the cached job at once. `data` is null when the job is no longer available to the user. */
export function useJob(id: string): QueryState<Job | null> {
  const { api, queries } = useSessionScope();
  const cachedJobs = useListQuery(queries.jobs);
  const cachedJob = useRetainedRecord(cachedJobs.data, id);
  const { data, error, dataUpdatedAt, refetch } = useQuery({
    queryKey: [JOB_KEY_PREFIX, id],
    queryFn: () => api.getJob(id),
    staleTime: 0,
  });

  if (hasErrorCode(error, 'not_found', 'validation_failed'))
    return { data: null, error: null, dataUpdatedAt, refetch };
  return {
    data: data ?? cachedJob,
    error,
    dataUpdatedAt: dataUpdatedAt || cachedJobs.dataUpdatedAt,
    refetch,
  };
}
