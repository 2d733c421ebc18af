import { useSchemaForm, type SchemaForm } from '@/hooks/form/useSchemaForm';
import { useFeedback } from '@/hooks/useFeedback';
import { useSessionScope } from '@/lib/session-scope';
import {
  passwordResetSchema,
  resetRequestSchema,
  type PasswordReset,
  type ResetRequest,
} from '@berthbook/domain/schemas/account';
import { useNavigate } from '@tanstack/react-router';

export function useResetRequestForm(
  email: string,
  onCodeSent: (email: string) => void,
): SchemaForm<ResetRequest> {
  const { api } = useSessionScope();
  return useSchemaForm(resetRequestSchema, { email }, async (request) => {
    await api.requestPasswordReset(request);
    onCodeSent(request.email);
  });
}

export function usePasswordResetForm(email: string): SchemaForm<PasswordReset> {
  const { api } = useSessionScope();
  const { showToast } = useFeedback();
  const navigate = useNavigate();
  return useSchemaForm(passwordResetSchema, { email, code: '', password: '' }, async (request) => {
    await api.resetPassword(request);
    showToast('Password changed. Sign in with the new one.');
    await navigate({ to: '/login', replace: true });
  });
}
