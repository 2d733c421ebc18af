import { NotFound } from '@/components/navigation/NotFound';
import { Screen } from '@/components/navigation/Screen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <NotFound />
    </Screen>
  );
}
