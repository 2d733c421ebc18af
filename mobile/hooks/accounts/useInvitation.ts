import type { QueryState } from '@/hooks/query-state';
import { useAction, type Action } from '@/hooks/useAction';
import { refreshHiringQueries, upsertCachedItem } from '@/lib/cache-updates';
import { useSessionScope } from '@/lib/session-context';
import type { InvitationPreview } from '@berthbook/domain/schemas/company';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';

export function useInvitation(token: string): { query: QueryState<InvitationPreview>; acceptAction: Action } {
  const { api, queryClient, queries, requestPushPermission } = useSessionScope();
  const query = useQuery({
    queryKey: ['invitation', token],
    queryFn: () => api.previewInvitation(token),
    staleTime: Infinity,
  });
  const acceptAction = useAction(async () => {
    upsertCachedItem(queryClient, queries.memberships, await api.acceptInvitation(token));
    refreshHiringQueries(queryClient, queries);
    // Accepting also confirms the e-mail address.
    void queryClient.invalidateQueries({ queryKey: queries.user.queryKey });
    requestPushPermission();
    router.replace('/accounts');
  });
  return { query, acceptAction };
}
