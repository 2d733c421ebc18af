import { AuthPage } from '@/components/auth/AuthPage';
import { PasswordResetForm, ResetRequestForm } from '@/components/auth/PasswordResetForms';
import { Button, ButtonLink } from '@/components/ui/Button';
import { useState, type ReactElement } from 'react';

export default function ForgotPasswordRoute(): ReactElement {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <AuthPage title="Forgot password">
      {isCodeSent ? (
        <>
          <PasswordResetForm email={email} />
          <Button variant="secondary" label="Ask for a new code" onClick={() => setIsCodeSent(false)} />
        </>
      ) : (
        <ResetRequestForm initialEmail={email} onCodeSent={handleCodeSent} />
      )}
      <ButtonLink to="/login" variant="link" label="Back to sign-in" />
    </AuthPage>
  );
}
