import { Screen } from '@/components/navigation/Screen';
import { PasswordChangeForm } from '@/components/settings/AccountForms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function PasswordChangeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.changePassword')} parentHref="/settings">
      <PasswordChangeForm />
    </Screen>
  );
}
