import type { QueryState } from '@/hooks/query-state';
import { useSessionScope } from '@/lib/session-context';
import type { Profile } from '@berthbook/domain/schemas/profile';
import { useQuery } from '@tanstack/react-query';

export function useProfile(): QueryState<Profile> {
  return useQuery(useSessionScope().queries.profile);
}
