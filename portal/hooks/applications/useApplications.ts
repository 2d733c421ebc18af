import { useAction, type Action } from '@/hooks/useAction';
import { useBulkResultToast } from '@/hooks/useBulkResultToast';
import type { DialogRequest } from '@/hooks/useFeedback';
import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import { useSessionScope } from '@/lib/session-scope';
import { getNextApplicationStatus } from '@berthbook/domain/rules/application-steps';
import type {
  ApplicationDecision,
  ApplicationQuery,
  CompanyApplication,
} from '@berthbook/domain/schemas/application';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

export type DecisionStep = Exclude<ApplicationDecision['step'], 'view'>;

export interface DecisionTexts {
  label: string;
  /** `noun` and `outcome` form a toast such as `2 offers sent`. */
  noun: string;
  outcome: string;
  getConfirmation?: (applications: CompanyApplication[]) => DialogRequest;
}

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

export function useApplicationDecision(
  step: DecisionStep,
  { noun, outcome, getConfirmation }: DecisionTexts,
): Action<CompanyApplication[]> {
  const { api } = useSessionScope();
  const showResult = useBulkResultToast(noun);
  return useAction({
    getConfirmation,
    sendRequest: async (applications) =>
      showResult(await api.decideApplications({ ids: applications.map(({ id }) => id), step }), outcome),
  });
}
