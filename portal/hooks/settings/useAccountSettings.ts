import { useSchemaForm, type SchemaForm } from '@/hooks/form/useSchemaForm';
import { useAction, type Action } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useSessionScope } from '@/lib/session-scope';
import {
  emailChangeSchema,
  emailConfirmationSchema,
  passwordChangeSchema,
  type EmailChange,
  type EmailConfirmation,
  type PasswordChange,
  type Preferences,
} from '@berthbook/domain/schemas/account';

export function usePasswordChangeForm(onChanged: () => void): SchemaForm<PasswordChange> {
  const { api } = useSessionScope();
  const { showToast } = useFeedback();
  return useSchemaForm(passwordChangeSchema, { currentPassword: '', password: '' }, async (request) => {
    await api.changePassword(request);
    showToast('Password changed');
    onChanged();
  });
}

export function useEmailChangeForm(onChanged: () => void): SchemaForm<EmailChange> {
  const { api, queries, queryClient } = useSessionScope();
  const { showToast } = useFeedback();
  return useSchemaForm(emailChangeSchema, { email: '', password: '' }, async (request) => {
    await api.changeEmail(request);
    await queryClient.invalidateQueries({ queryKey: queries.session.queryKey });
    showToast('E-mail changed');
    onChanged();
  });
}

export function useEmailConfirmationForm(onConfirmed: () => void): SchemaForm<EmailConfirmation> {
  const { api, queries, queryClient } = useSessionScope();
  const { showToast } = useFeedback();
  return useSchemaForm(emailConfirmationSchema, { code: '' }, async (request) => {
    await api.confirmEmail(request);
    await queryClient.invalidateQueries({ queryKey: queries.session.queryKey });
    showToast('E-mail confirmed');
    onConfirmed();
  });
}

export function useSendConfirmationCode(): Action {
  const { api } = useSessionScope();
  return useAction({ sendRequest: () => api.sendConfirmationCode(), successMessage: 'Code sent' });
}

export function useUpdatePreferences(): Action<Preferences> {
  const { api } = useSessionScope();
  return useAction({
    sendRequest: (preferences) => api.updatePreferences(preferences),
    successMessage: 'Saved',
  });
}
