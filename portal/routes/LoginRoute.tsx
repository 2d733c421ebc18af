import { AuthPage } from '@/components/auth/AuthPage';
import { LoginForm } from '@/components/auth/LoginForm';
import { ButtonLink } from '@/components/ui/Button';
import type { ReactElement } from 'react';

export default function LoginRoute(): ReactElement {
  return (
    <AuthPage title="Company sign-in">
      <LoginForm />
      <ButtonLink to="/forgot-password" variant="link" label="Forgot password" />
      <ButtonLink to="/register" variant="secondary" label="Register your company" />
    </AuthPage>
  );
}
