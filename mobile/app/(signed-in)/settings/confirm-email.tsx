import { Screen } from '@/components/navigation/Screen';
import { EmailConfirmationForm } from '@/components/settings/AccountForms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function EmailConfirmationScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.confirmEmail')} parentHref="/settings">
      <EmailConfirmationForm />
    </Screen>
  );
}
