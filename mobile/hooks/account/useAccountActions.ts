import { useAction, type Action } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useAppRuntime } from '@/lib/app-runtime';
import { switchLanguage } from '@/lib/i18n';
import { useSessionScope } from '@/lib/session-context';
import { openDownload } from '@/services/links/open-download';
import type { Language } from '@berthbook/domain/languages';
import { useTranslation } from 'react-i18next';
import { useStoreUser } from './useUser';

export function useSetNotifications(): Action<boolean> {
  const { api, reminders } = useSessionScope();
  const storeUser = useStoreUser();
  return useAction(async (notificationsEnabled: boolean) => {
    storeUser(await api.updatePreferences({ notificationsEnabled }));
    if (notificationsEnabled) reminders.requestPermission();
  });
}

export function useSetLanguage(): Action<Language> {
  const { i18n, settingsStore } = useAppRuntime();
  return useAction(async (language: Language) => {
    await switchLanguage(i18n, language);
    settingsStore.setState({ language });
  });
}

export function useDownloadData(): Action {
  const { api } = useSessionScope();
  const { serverUrl } = useAppRuntime().services.backend;
  return useAction(async () => openDownload(serverUrl + (await api.createExportLink()).url));
}

export function useSendConfirmationCode(): Action {
  const { t } = useTranslation();
  const { api } = useSessionScope();
  const { showToast } = useFeedback();
  return useAction(async () => {
    await api.sendConfirmationCode();
    showToast(t('account.codeSent'));
  });
}
