import { JoinForm } from '@/components/accounts/JoinForm';
import { Screen } from '@/components/navigation/Screen';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function AddAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  return (
    <Screen title={t('accounts.add')} parentHref="/accounts">
      <JoinForm initialCode={code} />
    </Screen>
  );
}
