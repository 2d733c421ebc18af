import { useAction, type Action } from '@/hooks/useAction';
import { useSessionScope } from '@/lib/session-scope';
import type { StaffSession } from '@berthbook/domain/schemas/company';
import { useSuspenseQuery } from '@tanstack/react-query';

export function useSession(): StaffSession {
  const { queries } = useSessionScope();
  return useSuspenseQuery(queries.session).data;
}

export function useSignOut(): Action {
  const { api, endSession } = useSessionScope();
  return useAction({
    getConfirmation: () => ({
      title: 'Sign out?',
      message: 'Anything that you have not saved will be lost.',
      confirmLabel: 'Sign out',
      isDestructive: false,
    }),
    sendRequest: async () => {
      await api.logOut();
      endSession('signedOut');
    },
  });
}
