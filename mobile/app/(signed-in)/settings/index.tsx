import { AreaScreen } from '@/components/navigation/AreaScreen';
import { AppearanceCard } from '@/components/settings/AppearanceCard';
import { DataUseCard } from '@/components/settings/DataUseCard';
import { NotificationsCard } from '@/components/settings/NotificationsCard';
import { PrivacyCard } from '@/components/settings/PrivacyCard';
import { SignInCard } from '@/components/settings/SignInCard';
import { ScrollPage } from '@/components/ui/ScrollPage';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AreaScreen title={t('areas.settings')}>
      <ScrollPage>
        <AppearanceCard />
        <NotificationsCard />
        <DataUseCard />
        <SignInCard />
        <PrivacyCard />
      </ScrollPage>
    </AreaScreen>
  );
}
