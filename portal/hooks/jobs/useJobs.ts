import { useAction, type Action } from '@/hooks/useAction';
import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import { useSessionScope } from '@/lib/session-scope';
import type { CompanyJob, CompanyJobQuery } from '@berthbook/domain/schemas/job';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

export function useJobs(query: CompanyJobQuery, { loadsAllPages = false } = {}): PagedList<CompanyJob> {
  return usePagedList(useSessionScope().queries.listJobs(query), { loadsAllPages });
}

export function useJob(id: string | undefined): UseQueryResult<CompanyJob | null> {
  return useQuery({ ...useSessionScope().queries.getJob(id ?? ''), enabled: id !== undefined });
}

export function useCloseJob(): Action<CompanyJob> {
  const { api } = useSessionScope();
  return useAction({
    getConfirmation: ({ title }) => ({
      title: 'Close this job?',
      message: `No one else can apply for “${title}”. Its applications are kept, and you can reopen it.`,
      confirmLabel: 'Close job',
    }),
    sendRequest: ({ id }) => api.closeJob(id),
    successMessage: 'Job closed',
  });
}

export function useReopenJob(): Action<CompanyJob> {
  const { api } = useSessionScope();
  return useAction({ sendRequest: ({ id }) => api.reopenJob(id), successMessage: 'Job reopened' });
}
