import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useShareDownload } from '@/hooks/useShareDownload';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function CvCard({ fullName }: { fullName: string }): ReactElement {
  const { t } = useTranslation();
  const shareAction = useShareDownload(`${fullName} CV.pdf`, (api) => api.downloadCv());
  return (
    <Card hasGoldEdge>
      <Text variant="detail">{t('printouts.cvIntroduction')}</Text>
      <ActionButton variant="secondary" icon={Share} label={t('printouts.shareCv')} action={shareAction} />
    </Card>
  );
}
