import { Screen } from '@/components/navigation/Screen';
import { DeletionForm } from '@/components/settings/AccountForms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function DeletionScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.requestDeletion')} parentHref="/settings">
      <DeletionForm />
    </Screen>
  );
}
