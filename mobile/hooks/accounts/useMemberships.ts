import type { QueryState } from '@/hooks/query-state';
import { useListQuery } from '@/hooks/useListQuery';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useSessionScope } from '@/lib/session-context';
import type { Membership } from '@berthbook/domain/schemas/membership';

export function useMemberships(): QueryState<Membership[]> {
  const { queries } = useSessionScope();
  useRefetchOnFocus(queries.memberships);
  return useListQuery(queries.memberships);
}
