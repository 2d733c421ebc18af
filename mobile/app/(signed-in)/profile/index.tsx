import { AreaScreen } from '@/components/navigation/AreaScreen';
import { CvCard } from '@/components/profile/CvCard';
import { ProfileForm } from '@/components/profile/ProfileForm';
import { QueryGate } from '@/components/ui/QueryGate';
import { useProfile } from '@/hooks/profile/useProfile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AreaScreen title={t('profile.title')}>
      <QueryGate query={useProfile()}>
        {(profile) => <ProfileForm profile={profile} introduction={<CvCard fullName={profile.fullName} />} />}
      </QueryGate>
    </AreaScreen>
  );
}
