import type { QueryState } from '@/hooks/query-state';
import { useSessionScope } from '@/lib/session-context';
import type { Assignment } from '@berthbook/domain/schemas/assignment';
import { useQuery } from '@tanstack/react-query';

export function useAssignments(): QueryState<Assignment[]> {
  return useQuery(useSessionScope().queries.assignments);
}
