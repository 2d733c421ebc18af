import { AuthPage } from '@/components/auth/AuthPage';
import { PasswordResetFlow } from '@/components/auth/PasswordResetFlow';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AuthPage title={t('account.forgotPassword')}>
      <PasswordResetFlow />
    </AuthPage>
  );
}
