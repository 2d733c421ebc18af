import { CodeField } from '@/components/form/CodeField';
import { EmailField } from '@/components/form/EmailField';
import { NewPasswordField } from '@/components/form/NewPasswordField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { usePasswordResetForm, useResetRequestForm } from '@/hooks/auth/usePasswordResetForms';
import { navigateBack } from '@/lib/navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

function RequestStep({
  email,
  onCodeSent,
}: {
  email: string;
  onCodeSent: (email: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { form, submission } = useResetRequestForm(email, onCodeSent);
  return (
    <>
      <Text variant="detail">{t('account.resetIntroduction')}</Text>
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton label={t('account.sendCode')} submission={submission} />
    </>
  );
}

function ResetStep({
  email,
  onRequestNewCode,
}: {
  email: string;
  onRequestNewCode: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { form, submission, needsDocumentNumber } = usePasswordResetForm(email);
  return (
    <>
      <Banner severity="info" message={t('account.resetCodeSent', { email })} />
      <CodeField control={form.control} name="code" />
      <NewPasswordField control={form.control} name="password" label={t('account.newPassword')} />
      {needsDocumentNumber && (
        <TextField
          control={form.control}
          name="documentNumber"
          label={t('account.documentNumber')}
          autoCapitalize="characters"
        />
      )}
      <SubmitButton label={t('account.changePassword')} submission={submission} />
      <Button variant="secondary" label={t('account.sendNewCode')} onPress={onRequestNewCode} />
    </>
  );
}

export function PasswordResetFlow(): ReactElement {
  const { t } = useTranslation();
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });
  return (
    <>
      {isCodeSent ? (
        <ResetStep email={email} onRequestNewCode={() => setProgress({ email, isCodeSent: false })} />
      ) : (
        <RequestStep
          email={email}
          onCodeSent={(recipient) => setProgress({ email: recipient, isCodeSent: true })}
        />
      )}
      <Button variant="link" label={t('auth.backToSignIn')} onPress={() => navigateBack('/login')} />
    </>
  );
}
