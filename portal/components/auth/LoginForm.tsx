import { Form } from '@/components/form/Form';
import { PasswordField } from '@/components/form/PasswordField';
import { TextField } from '@/components/form/TextField';
import { useLoginForm } from '@/hooks/auth/useAuthForms';
import type { ReactElement } from 'react';

export function LoginForm(): ReactElement {
  const { form, submission } = useLoginForm();
  return (
    <Form submission={submission} submitLabel="Sign in">
      <TextField control={form.control} name="email" label="E-mail" type="email" autoComplete="username" />
      <PasswordField control={form.control} name="password" label="Password" />
    </Form>
  );
}
