import { AuthPage } from '@/components/auth/AuthPage';
import { RegistrationForm } from '@/components/auth/RegistrationForm';
import { ButtonLink } from '@/components/ui/Button';
import type { ReactElement } from 'react';

export default function RegisterRoute(): ReactElement {
  return (
    <AuthPage title="Register your company">
      <RegistrationForm />
      <ButtonLink to="/login" variant="link" label="Back to sign-in" />
    </AuthPage>
  );
}
