import type { QueryState } from '@/hooks/query-state';
import { useListQuery } from '@/hooks/useListQuery';
import { useSessionScope } from '@/lib/session-context';
import type { Membership } from '@berthbook/domain/schemas/membership';

export function useMemberships(): QueryState<Membership[]> {
  return useListQuery(useSessionScope().queries.memberships);
}
