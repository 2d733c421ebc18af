import { EmailField } from '@/components/form/EmailField';
import { PasswordField } from '@/components/form/PasswordField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useLoginForm } from '@/hooks/auth/useAuthForms';
import { useSessionState } from '@/hooks/auth/useSessionState';
import { LIMITS } from '@berthbook/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OwnDeviceField } from './OwnDeviceField';
import { PortalLink } from './PortalLink';

export function LoginForm(): ReactElement {
  const { t } = useTranslation();
  const { signOutReason, pendingHrefs } = useSessionState();
  const { form, submission } = useLoginForm();
  return (
    <>
      {signOutReason === 'expired' && <Banner severity="warning" message={t('auth.sessionExpired')} />}
      {signOutReason === 'deletion' && (
        <Banner
          severity="info"
          message={t('privacy.deletionRequested', { days: LIMITS.deletionGraceDays })}
        />
      )}
      {pendingHrefs.length > 0 && <Banner severity="info" message={t('auth.continueAfterSignIn')} />}
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        enterKeyHint="go"
        onSubmitEditing={submission.submitForm}
      />
      <OwnDeviceField control={form.control} name="isPersistent" />
      <SubmitButton label={t('auth.signIn')} submission={submission} />
      <Button variant="link" label={t('account.forgotPassword')} href="/forgot-password" className="-my-2" />
      <View className="mt-2 gap-3 border-t border-hairline pt-5">
        <Text variant="detail" className="text-center">
          {t('auth.registerPrompt')}
        </Text>
        <Button variant="secondary" label={t('auth.register')} href="/register" />
        <PortalLink />
      </View>
    </>
  );
}
