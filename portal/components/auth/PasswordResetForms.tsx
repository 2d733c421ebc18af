import { CodeField } from '@/components/form/CodeField';
import { Form } from '@/components/form/Form';
import { PasswordField } from '@/components/form/PasswordField';
import { TextField } from '@/components/form/TextField';
import { Banner } from '@/components/ui/Banner';
import { usePasswordResetForm, useResetRequestForm } from '@/hooks/auth/usePasswordResetForms';
import type { ReactElement } from 'react';

interface ResetRequestFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function ResetRequestForm({ initialEmail, onCodeSent }: ResetRequestFormProps): ReactElement {
  const { form, submission } = useResetRequestForm(initialEmail, onCodeSent);
  return (
    <Form submission={submission} submitLabel="Send code">
      <p className="leading-6 text-muted">We will send you a code for setting a new password.</p>
      <TextField control={form.control} name="email" label="E-mail" type="email" autoComplete="username" />
    </Form>
  );
}

export function PasswordResetForm({ email }: { email: string }): ReactElement {
  const { form, submission } = usePasswordResetForm(email);
  return (
    <Form submission={submission} submitLabel="Change password">
      <Banner severity="info">
        If this is the confirmed address of a staff account, a code is on its way there.
      </Banner>
      <TextField control={form.control} name="email" label="E-mail" autoComplete="username" readOnly />
      <CodeField control={form.control} name="code" />
      <PasswordField control={form.control} name="password" label="New password" isNew />
    </Form>
  );
}
