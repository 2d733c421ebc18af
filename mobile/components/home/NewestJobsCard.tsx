import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function NewestJobsCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('home.jobsTitle')}>
      <Text variant="detail">{t('jobs.emptyMessage')}</Text>
    </Card>
  );
}
