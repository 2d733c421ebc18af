import { InvitationCard } from '@/components/accounts/InvitationCard';
import { Screen } from '@/components/navigation/Screen';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function InvitationScreen(): ReactElement {
  const { t } = useTranslation();
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  return (
    <Screen title={t('invitation.title')} parentHref="/accounts">
      <InvitationCard token={token} />
    </Screen>
  );
}
