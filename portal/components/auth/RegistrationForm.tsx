import { Form } from '@/components/form/Form';
import { TextField } from '@/components/form/TextField';
import { useRegistrationForm } from '@/hooks/auth/useAuthForms';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { UserFields } from './UserFields';

export function RegistrationForm(): ReactElement {
  const { form, submission } = useRegistrationForm();
  return (
    <Form submission={submission} submitLabel="Register company">
      <p className="leading-6 text-muted">
        You become its first admin. Each company is checked before seafarers can join it.
      </p>
      <TextField control={form.control} name="companyName" label="Company name" autoComplete="organization" />
      <FormProvider {...form}>
        <UserFields />
      </FormProvider>
    </Form>
  );
}
