import { useAction, type Action } from '@/hooks/useAction';
import { refreshHiringQueries, updateCachedItems, upsertCachedItem } from '@/lib/cache-updates';
import { useSessionScope } from '@/lib/session-context';
import type { Membership } from '@berthbook/domain/schemas/membership';
import { useTranslation } from 'react-i18next';

export function useLeaveAccount({ id, accountId, accountName, status }: Membership): Action {
  const { t } = useTranslation();
  const { api, queryClient, queries } = useSessionScope();
  const wording = status === 'pending' ? 'withdraw' : 'leave';

  async function leaveAccount(): Promise<void> {
    upsertCachedItem(queryClient, queries.memberships, await api.leaveMembership(id));
    updateCachedItems(queryClient, queries.jobs, (jobs) => jobs.filter((job) => job.accountId !== accountId));
    refreshHiringQueries(queryClient, queries);
  }

  return useAction(leaveAccount, {
    title: t(`accounts.${wording}.title`, { accountName }),
    message: t(`accounts.${wording}.message`),
    confirmLabel: t(`accounts.${wording}.action`),
    isDestructive: true,
  });
}
