import { useAction, type Action } from '@/hooks/useAction';
import { useBulkResultToast } from '@/hooks/useBulkResultToast';
import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import { useSessionScope } from '@/lib/session-scope';
import { formatCount } from '@berthbook/domain/english-format';
import type { CompanyMembership } from '@berthbook/domain/schemas/membership';

export function useJoinRequests({ loadsAllPages = false } = {}): PagedList<CompanyMembership> {
  return usePagedList(useSessionScope().queries.joinRequests, { loadsAllPages });
}

export function useActivateRequests(): Action<string[]> {
  const { api } = useSessionScope();
  const showResult = useBulkResultToast('request');
  return useAction({
    sendRequest: async (ids) =>
      showResult(await api.decideMemberships({ ids, step: 'activate' }), 'activated'),
  });
}

export function useDeclineRequests(): Action<string[]> {
  const { api } = useSessionScope();
  const showResult = useBulkResultToast('request');
  return useAction({
    getConfirmation: (ids) => ({
      title: `Decline ${formatCount(ids.length, 'request')}?`,
      message:
        'Any application that came with a request ends too. A seafarer can ask again with your join code.',
      confirmLabel: 'Decline',
    }),
    sendRequest: async (ids) => showResult(await api.decideMemberships({ ids, step: 'decline' }), 'declined'),
  });
}
