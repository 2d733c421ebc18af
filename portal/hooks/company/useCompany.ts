import { useAction, type Action } from '@/hooks/useAction';
import { useSessionScope } from '@/lib/session-scope';
import type { CompanyOverview } from '@berthbook/domain/schemas/company';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

export function useOverview(): UseQueryResult<CompanyOverview> {
  return useQuery(useSessionScope().queries.overview);
}

export function useReplaceJoinCode(): Action {
  const { api } = useSessionScope();
  return useAction({
    getConfirmation: () => ({
      title: 'Replace the join code?',
      message:
        'The current code, link and QR code stop working at once. Members and waiting requests are kept.',
      confirmLabel: 'Replace code',
    }),
    sendRequest: () => api.replaceJoinCode(),
    successMessage: 'Join code replaced',
  });
}
