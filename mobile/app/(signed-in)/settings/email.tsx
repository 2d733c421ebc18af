import { Screen } from '@/components/navigation/Screen';
import { EmailChangeForm } from '@/components/settings/AccountForms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function EmailChangeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.changeEmail')} parentHref="/settings">
      <EmailChangeForm />
    </Screen>
  );
}
