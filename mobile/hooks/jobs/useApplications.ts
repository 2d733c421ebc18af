import type { QueryState } from '@/hooks/query-state';
import { useAction, type Action } from '@/hooks/useAction';
import { useListQuery } from '@/hooks/useListQuery';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { refreshHiringQueries, upsertCachedItem } from '@/lib/cache-updates';
import { useSessionScope } from '@/lib/session-context';
import type { DialogContent } from '@/store/feedback-store';
import { sortApplications } from '@berthbook/domain/rules/application-order';
import type { Application } from '@berthbook/domain/schemas/application';
import { useTranslation } from 'react-i18next';

/** Newest first, also before the refetch that follows an apply, which appends to the cached list. */
export function useApplications(): QueryState<Application[]> {
  const { queries } = useSessionScope();
  useRefetchOnFocus(queries.applications);
  const query = useListQuery(queries.applications);
  return { ...query, data: query.data && sortApplications(query.data) };
}

export function useJobApplication(jobId: string): Application | undefined {
  return useListQuery(useSessionScope().queries.applications).data?.find(
    (application) => application.jobId === jobId,
  );
}

/** Refreshes after a refusal too, which means that the job or the application changed elsewhere. */
function useApplicationAction(sendRequest: () => Promise<Application>, confirmation?: DialogContent): Action {
  const { device, queryClient, queries } = useSessionScope();
  return useAction(async () => {
    try {
      upsertCachedItem(queryClient, queries.applications, await sendRequest());
      device.haptics.playLightImpact();
    } finally {
      refreshHiringQueries(queryClient, queries);
    }
  }, confirmation);
}

export function useApplyToJob(jobId: string): Action {
  const { api, requestPushPermission } = useSessionScope();
  return useApplicationAction(async () => {
    const application = await api.applyToJob(jobId);
    requestPushPermission();
    return application;
  });
}

export function useWithdrawApplication({ id, jobTitle, status }: Application): Action {
  const { t } = useTranslation();
  const { api } = useSessionScope();
  return useApplicationAction(() => api.withdrawApplication(id), {
    title: status === 'offered' ? jobTitle : t('applications.withdrawTitle'),
    message: t('applications.withdrawMessage', { jobTitle }),
    confirmLabel: t(status === 'offered' ? 'offers.decline' : 'applications.withdraw'),
    isDestructive: true,
  });
}

export function useAcceptOffer({ id, jobTitle, accountName }: Application): Action {
  const { t } = useTranslation();
  const { api } = useSessionScope();
  return useApplicationAction(() => api.acceptOffer(id), {
    title: jobTitle,
    message: t('offers.acceptMessage', { accountName }),
    confirmLabel: t('offers.accept'),
  });
}
