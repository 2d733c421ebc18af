import type { QueryState } from '@/hooks/query-state';
import { useListQuery } from '@/hooks/useListQuery';
import { useSessionScope } from '@/lib/session-context';
import type { Assignment } from '@berthbook/domain/schemas/assignment';

export function useAssignments(): QueryState<Assignment[]> {
  return useListQuery(useSessionScope().queries.assignments);
}
