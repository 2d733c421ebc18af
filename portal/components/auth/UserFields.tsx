import { CheckboxField } from '@/components/form/CheckboxField';
import { PasswordField } from '@/components/form/PasswordField';
import { TextField } from '@/components/form/TextField';
import type { RegistrationRequest } from '@berthbook/domain/schemas/auth';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

/** Opens in a new tab, so that the form keeps its values. */
function LegalLink({ href, label }: { href: string; label: string }): ReactElement {
  return (
    <a href={href} target="_blank" rel="noreferrer" className="text-link underline underline-offset-4">
      {label}
    </a>
  );
}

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
        label={
          <span>
            I accept the <LegalLink href="/terms" label="terms of use" /> and the{' '}
            <LegalLink href="/privacy" label="privacy notice" />
          </span>
        }
      />
    </>
  );
}
