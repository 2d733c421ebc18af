import { CheckboxField } from '@/components/form/CheckboxField';
import { EmailField } from '@/components/form/EmailField';
import { PasswordField } from '@/components/form/PasswordField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { useRegistrationForm } from '@/hooks/auth/useAuthForms';
import { navigateBack } from '@/lib/navigation';
import { LIMITS } from '@berthbook/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OwnDeviceField } from './OwnDeviceField';

export function RegistrationForm(): ReactElement {
  const { t } = useTranslation();
  const { form, submission } = useRegistrationForm();
  const { control } = form;
  return (
    <>
      <TextField
        control={control}
        name="fullName"
        label={t('profile.fullName')}
        hint={t('profile.fullNameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <EmailField control={control} name="email" label={t('auth.email')} />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint', { length: LIMITS.passwordMinLength })}
        autoComplete="new-password"
      />
      <View>
        <CheckboxField control={control} name="termsAccepted" label={t('auth.acceptTerms')} />
        <OwnDeviceField control={control} name="isPersistent" />
      </View>
      <SubmitButton label={t('auth.createAccount')} submission={submission} />
      <Button variant="link" label={t('auth.backToSignIn')} onPress={() => navigateBack('/login')} />
    </>
  );
}
