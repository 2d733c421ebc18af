import { LIMITS } from '@berthbook/domain/limits';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from './FieldFrame';
import { TextField } from './TextField';

export function CodeField<Values extends FieldValues, Output>(
  props: Omit<FieldProps<Values, Output>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('account.code')}
      hint={t('account.codeHint', { minutes: LIMITS.codeMinutes })}
      inputMode="numeric"
      autoComplete="one-time-code"
    />
  );
}
