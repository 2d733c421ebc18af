import { LIMITS } from '@berthbook/domain/limits';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from './FieldFrame';
import { PasswordField } from './PasswordField';

export function NewPasswordField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordField
      {...props}
      hint={t('auth.passwordHint', { length: LIMITS.passwordMinLength })}
      autoComplete="new-password"
    />
  );
}
