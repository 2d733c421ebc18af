import { CheckboxField } from '@/components/form/CheckboxField';
import type { FieldProps } from '@/components/form/FieldFrame';
import { useIsSharedDevicePossible } from '@/hooks/auth/useAuthForms';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

export function OwnDeviceField<Values extends FieldValues, Output>(
  props: Omit<FieldProps<Values, Output>, 'label'>,
): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsSharedDevicePossible()) return null;
  return <CheckboxField {...props} label={t('auth.ownDevice')} hint={t('auth.ownDeviceHint')} />;
}
