import type { CrewQuery } from '@berthbook/domain/schemas/crew';
import { useNavigate, useSearch } from '@tanstack/react-router';

interface MemberQueryState {
  query: CrewQuery;
  openUserId: string | undefined;
  isFiltered: boolean;
  updateQuery: (changes: CrewQuery) => Promise<void>;
  clearFilters: () => Promise<void>;
}

/** The member list's filters and sorting, stored in the search parameters. */
export function useMemberQuery(): MemberQueryState {
  const { userId, sort, order, ...filters } = useSearch({ from: '/signed-in/members' });
  const navigate = useNavigate({ from: '/members' });
  return {
    query: { ...filters, sort, order },
    openUserId: userId,
    isFiltered: Object.values(filters).some((value) => value !== undefined),
    updateQuery: (changes) => navigate({ search: (search) => ({ ...search, ...changes }), replace: true }),
    clearFilters: () => navigate({ search: { userId, sort, order } }),
  };
}
