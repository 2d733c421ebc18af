import { useAction, type Action } from '@/hooks/useAction';
import { useBulkResultToast } from '@/hooks/useBulkResultToast';
import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import { formatCount } from '@/lib/format';
import { useSessionScope } from '@/lib/session-scope';
import { getNextApplicationStatus } from '@berthbook/domain/rules/application-steps';
import type {
  ApplicationDecision,
  ApplicationQuery,
  CompanyApplication,
} from '@berthbook/domain/schemas/application';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

/** Staff decide only on applications whose record they can read. */
export function isStepAvailable(
  { applicant, status }: CompanyApplication,
  step: ApplicationDecision['step'],
): boolean {
  return applicant !== null && getNextApplicationStatus(status, step) !== null;
}

export function useApplications(
  query: ApplicationQuery,
  { loadsAllPages = false } = {},
): PagedList<CompanyApplication> {
  return usePagedList(useSessionScope().queries.listApplications(query), { loadsAllPages });
}

/** Loads an application, and marks it viewed once its applicant's record is readable. */
export function useOpenedApplication(id: string): UseQueryResult<CompanyApplication | null> {
  const { api, queries } = useSessionScope();
  const query = useQuery(queries.getApplication(id));
  const { runAction } = useAction({ sendRequest: () => api.decideApplications({ ids: [id], step: 'view' }) });

  const isUnviewed = query.data ? isStepAvailable(query.data, 'view') : false;
  const markViewed = useEffectEvent(() => void runAction());
  useEffect(() => {
    if (isUnviewed) markViewed();
  }, [id, isUnviewed]);

  return query;
}

export function useShortlistApplications(): Action<string[]> {
  const { api } = useSessionScope();
  const showResult = useBulkResultToast('application');
  return useAction({
    sendRequest: async (ids) =>
      showResult(await api.decideApplications({ ids, step: 'shortlist' }), 'shortlisted'),
  });
}

export function useRejectApplications(): Action<string[]> {
  const { api } = useSessionScope();
  const showResult = useBulkResultToast('application');
  return useAction({
    getConfirmation: (ids) => ({
      title: `Reject ${formatCount(ids.length, 'application')}?`,
      message:
        'This cannot be undone. If someone joined only to apply, their record closes with their last open application.',
      confirmLabel: 'Reject',
    }),
    sendRequest: async (ids) => showResult(await api.decideApplications({ ids, step: 'reject' }), 'rejected'),
  });
}
