import { useAction, type Action } from '@/hooks/useAction';
import { useAppRuntime } from '@/lib/app-runtime';
import { useTranslation } from 'react-i18next';

export function useSignOut(): Action {
  const { t } = useTranslation();
  const { sessionManager } = useAppRuntime();
  return useAction(() => sessionManager.endSession('requested'), {
    title: t('auth.signOutTitle'),
    message: t('auth.signOutMessage'),
    confirmLabel: t('auth.signOut'),
  });
}
