import { AuthPage } from '@/components/auth/AuthPage';
import { RegistrationForm } from '@/components/auth/RegistrationForm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function RegisterScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AuthPage title={t('auth.register')}>
      <RegistrationForm />
    </AuthPage>
  );
}
