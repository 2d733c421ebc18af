import { updateCachedData } from '@/lib/cache-updates';
import { useSessionScope } from '@/lib/session-context';
import type { User } from '@berthbook/domain/schemas/auth';
import { useQuery } from '@tanstack/react-query';

export function useUser(): User {
  const { session, queries } = useSessionScope();
  return useQuery(queries.user).data ?? session.user;
}

export function useStoreUser(): (user: User) => void {
  const { queryClient, queries } = useSessionScope();
  return (user) => updateCachedData(queryClient, queries.user, () => user);
}
