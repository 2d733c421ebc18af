import { useAction, type Action } from '@/hooks/useAction';
import { useAppRuntime } from '@/lib/app-runtime';
import { useSessionScope } from '@/lib/session-context';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

export function useSignOut(): Action {
  const { t } = useTranslation();
  const { sessionManager } = useAppRuntime();
  const unsentCount = useStore(useSessionScope().outbox.entryStore, ({ entries }) => entries.length);
  return useAction(() => sessionManager.endSession('requested'), {
    title: t('auth.signOutTitle'),
    message: unsentCount > 0 ? t('sync.signOutWarning', { count: unsentCount }) : t('auth.signOutMessage'),
    isDestructive: unsentCount > 0,
    confirmLabel: t('auth.signOut'),
  });
}
