import { AreaScreen } from '@/components/navigation/AreaScreen';
import { ProfileForm } from '@/components/profile/ProfileForm';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { QueryGate } from '@/components/ui/QueryGate';
import { useProfile } from '@/hooks/profile/useProfile';
import { navigateToArea } from '@/lib/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const finishSetup = (): void => navigateToArea('/');
  const introduction = (
    <Banner severity="info" message={t('profile.setupIntroduction')}>
      <Button variant="link" label={t('profile.skipSetup')} onPress={finishSetup} />
    </Banner>
  );
  return (
    <AreaScreen title={t('profile.setupTitle')}>
      <QueryGate query={useProfile()}>
        {(profile) => (
          <ProfileForm profile={profile} introduction={introduction} navigateAfterSave={finishSetup} />
        )}
      </QueryGate>
    </AreaScreen>
  );
}
