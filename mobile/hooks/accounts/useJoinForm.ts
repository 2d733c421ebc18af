import { useSchemaForm, type SchemaForm } from '@/hooks/form/useSchemaForm';
import { useFeedback } from '@/hooks/useFeedback';
import { upsertCachedItem } from '@/lib/cache-updates';
import { useSessionScope } from '@/lib/session-context';
import { joinRequestSchema, type JoinRequest } from '@berthbook/domain/schemas/membership';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

export function useJoinForm(initialCode: string): SchemaForm<JoinRequest, JoinRequest> {
  const { t } = useTranslation();
  const { api, session, queryClient, queries, requestPushPermission } = useSessionScope();
  const { showDialog, showToast } = useFeedback();

  return useSchemaForm({
    schema: joinRequestSchema,
    initialValues: { joinCode: initialCode },
    onSubmit: async (request) => {
      const { accountName } = await api.previewAccount(request);
      const result = await showDialog({
        title: t('accounts.confirmTitle', { accountName }),
        message: t('accounts.requestDisclosure', { email: session.user.email }),
        confirmLabel: t('accounts.sendRequest'),
      });
      if (result !== 'confirm') return;
      upsertCachedItem(queryClient, queries.memberships, await api.requestMembership(request));
      requestPushPermission();
      showToast(t('accounts.requestSent'));
      router.dismissTo('/accounts');
    },
  });
}
