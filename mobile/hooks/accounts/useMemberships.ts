import type { QueryState } from '@/hooks/query-state';
import { useSessionScope } from '@/lib/session-context';
import type { Membership } from '@berthbook/domain/schemas/membership';
import { useQuery } from '@tanstack/react-query';

export function useMemberships(): QueryState<Membership[]> {
  return useQuery(useSessionScope().queries.memberships);
}
