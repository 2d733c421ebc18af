import { CheckboxField } from '@/components/form/CheckboxField';
import { PasswordField } from '@/components/form/PasswordField';
import { TextField } from '@/components/form/TextField';
import type { RegistrationRequest } from '@berthbook/domain/schemas/auth';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

export function UserFields({ isEmailReadOnly = false }: { isEmailReadOnly?: boolean }): ReactElement {
  const { control } = useFormContext<RegistrationRequest>();
  return (
    <>
      <TextField control={control} name="fullName" label="Your full name" autoComplete="name" />
      <TextField
        control={control}
        name="email"
        label="E-mail"
        type="email"
        autoComplete="username"
        readOnly={isEmailReadOnly}
      />
      <PasswordField control={control} name="password" label="Password" isNew />
      <CheckboxField
        control={control}
        name="termsAccepted"
        label="I accept the terms of use and the privacy notice"
      />
    </>
  );
}
