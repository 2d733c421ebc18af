import { useSchemaForm, type SchemaForm } from '@/hooks/form/useSchemaForm';
import { useFeedback } from '@/hooks/useFeedback';
import { useAppRuntime } from '@/lib/app-runtime';
import { navigateBack } from '@/lib/navigation';
import { hasErrorCode } from '@berthbook/client/api-error';
import {
  passwordResetSchema,
  resetRequestSchema,
  type PasswordReset,
  type ResetRequest,
} from '@berthbook/domain/schemas/account';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

export function useResetRequestForm(
  initialEmail: string,
  onCodeSent: (email: string) => void,
): SchemaForm<ResetRequest, ResetRequest> {
  const { backend } = useAppRuntime().services;
  return useSchemaForm({
    schema: resetRequestSchema,
    initialValues: { email: initialEmail },
    onSubmit: async (request) => {
      await backend.createApi({}).requestPasswordReset(request);
      onCodeSent(request.email);
    },
  });
}

export function usePasswordResetForm(
  email: string,
): SchemaForm<PasswordReset, PasswordReset> & { needsDocumentNumber: boolean } {
  const { t } = useTranslation();
  const { backend } = useAppRuntime().services;
  const { showToast } = useFeedback();
  const [needsDocumentNumber, setNeedsDocumentNumber] = useState(false);

  const schemaForm = useSchemaForm({
    schema: passwordResetSchema,
    initialValues: { email, code: '', password: '' },
    onSubmit: async (request) => {
      try {
        await backend.createApi({}).resetPassword(request);
        showToast(t('account.passwordChanged'));
        navigateBack('/login');
      } catch (error) {
        if (hasErrorCode(error, 'document_number_required')) setNeedsDocumentNumber(true);
        throw error;
      }
    },
  });
  return { ...schemaForm, needsDocumentNumber };
}
