import { CheckboxField } from '@/components/form/CheckboxField';
import { EmailField } from '@/components/form/EmailField';
import { NewPasswordField } from '@/components/form/NewPasswordField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { useRegistrationForm } from '@/hooks/auth/useAuthForms';
import { navigateBack } from '@/lib/navigation';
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
      <NewPasswordField control={control} name="password" label={t('auth.password')} />
      <View>
        <CheckboxField control={control} name="termsAccepted" label={t('auth.acceptTerms')} />
        <View className="flex-row flex-wrap gap-x-5 pl-9">
          <Button variant="link" label={t('legal.terms.title')} href="/terms" />
          <Button variant="link" label={t('legal.privacy.title')} href="/privacy" />
        </View>
        <OwnDeviceField control={control} name="isPersistent" />
      </View>
      <SubmitButton label={t('auth.createAccount')} submission={submission} />
      <Button variant="link" label={t('auth.backToSignIn')} onPress={() => navigateBack('/login')} />
    </>
  );
}
