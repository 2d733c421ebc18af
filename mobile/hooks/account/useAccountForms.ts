import { useSchemaForm, type SchemaForm } from '@/hooks/form/useSchemaForm';
import { useFeedback } from '@/hooks/useFeedback';
import { useAppRuntime } from '@/lib/app-runtime';
import { navigateBack } from '@/lib/navigation';
import { useSessionScope } from '@/lib/session-context';
import {
  deletionRequestSchema,
  emailChangeSchema,
  emailConfirmationSchema,
  passwordChangeSchema,
  type DeletionRequest,
  type EmailChange,
  type EmailConfirmation,
  type PasswordChange,
} from '@berthbook/domain/schemas/account';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStoreUser } from './useUser';

export function usePasswordChangeForm(): SchemaForm<PasswordChange, PasswordChange> {
  const { t } = useTranslation();
  const { api } = useSessionScope();
  const { showToast } = useFeedback();
  return useSchemaForm({
    schema: passwordChangeSchema,
    initialValues: { currentPassword: '', password: '' },
    onSubmit: async (request) => {
      await api.changePassword(request);
      showToast(t('account.passwordChanged'));
      navigateBack('/settings');
    },
  });
}

export function useEmailChangeForm(): SchemaForm<EmailChange, EmailChange> {
  const { api } = useSessionScope();
  const storeUser = useStoreUser();
  return useSchemaForm({
    schema: emailChangeSchema,
    initialValues: { email: '', password: '' },
    onSubmit: async (request) => {
      storeUser(await api.changeEmail(request));
      router.dismissTo('/settings/confirm-email');
    },
  });
}

export function useEmailConfirmationForm(): SchemaForm<EmailConfirmation, EmailConfirmation> {
  const { t } = useTranslation();
  const { api } = useSessionScope();
  const storeUser = useStoreUser();
  const { showToast } = useFeedback();
  return useSchemaForm({
    schema: emailConfirmationSchema,
    initialValues: { code: '' },
    onSubmit: async (request) => {
      storeUser(await api.confirmEmail(request));
      showToast(t('account.emailConfirmed'));
      navigateBack('/');
    },
  });
}

export function useDeletionForm(): SchemaForm<DeletionRequest, DeletionRequest> {
  const { session } = useSessionScope();
  const { services, sessionManager } = useAppRuntime();
  return useSchemaForm({
    schema: deletionRequestSchema,
    initialValues: { password: '' },
    // The request ends the session's socket before it is answered, so it cannot share the session's connection.
    onSubmit: (request) =>
      sessionManager.endSessionByDeletion(
        services.backend.createApi({ token: session.token }).requestDeletion(request),
      ),
  });
}
