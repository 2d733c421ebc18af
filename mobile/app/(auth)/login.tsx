import { AuthPage } from '@/components/auth/AuthPage';
import { LoginForm } from '@/components/auth/LoginForm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function LoginScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AuthPage title={t('auth.signIn')}>
      <LoginForm />
    </AuthPage>
  );
}
