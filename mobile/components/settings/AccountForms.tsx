import { CodeField } from '@/components/form/CodeField';
import { EmailField } from '@/components/form/EmailField';
import { FormPage } from '@/components/form/FormPage';
import { FormSection } from '@/components/form/FormSection';
import { NewPasswordField } from '@/components/form/NewPasswordField';
import { PasswordField } from '@/components/form/PasswordField';
import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useSendConfirmationCode } from '@/hooks/account/useAccountActions';
import {
  useDeletionForm,
  useEmailChangeForm,
  useEmailConfirmationForm,
  usePasswordChangeForm,
} from '@/hooks/account/useAccountForms';
import { useUser } from '@/hooks/account/useUser';
import { LIMITS } from '@berthbook/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function PasswordChangeForm(): ReactElement {
  const { t } = useTranslation();
  const { form, submission } = usePasswordChangeForm();
  return (
    <FormPage submission={submission}>
      <FormSection>
        <PasswordField control={form.control} name="currentPassword" label={t('account.currentPassword')} />
        <NewPasswordField control={form.control} name="password" label={t('account.newPassword')} />
      </FormSection>
      <Text variant="detail">{t('account.otherDevicesSignOut')}</Text>
    </FormPage>
  );
}

export function EmailChangeForm(): ReactElement {
  const { t } = useTranslation();
  const { form, submission } = useEmailChangeForm();
  return (
    <FormPage submission={submission}>
      <FormSection>
        <EmailField control={form.control} name="email" label={t('account.newEmail')} />
        <PasswordField control={form.control} name="password" label={t('auth.password')} />
      </FormSection>
    </FormPage>
  );
}

export function EmailConfirmationForm(): ReactElement {
  const { t } = useTranslation();
  const { email } = useUser();
  const { form, submission } = useEmailConfirmationForm();
  return (
    <FormPage submission={submission} submitLabel={t('account.confirmEmail')}>
      <FormSection>
        <Text>{t('account.confirmIntroduction', { email })}</Text>
        <CodeField control={form.control} name="code" />
      </FormSection>
      <ActionButton variant="secondary" label={t('account.sendNewCode')} action={useSendConfirmationCode()} />
      <Button variant="link" label={t('account.changeEmail')} href="/settings/email" />
    </FormPage>
  );
}

export function DeletionForm(): ReactElement {
  const { t } = useTranslation();
  const { form, submission } = useDeletionForm();
  return (
    <FormPage submission={submission} submitLabel={t('privacy.confirmDeletion')}>
      <Banner
        severity="warning"
        message={t('privacy.deletionExplanation', { days: LIMITS.deletionGraceDays })}
      />
      <FormSection>
        <PasswordField control={form.control} name="password" label={t('auth.password')} />
      </FormSection>
    </FormPage>
  );
}
