import { HoldScansControl } from '@/components/documents/HoldScansControl';
import { Card } from '@/components/ui/Card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function DataUseCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('settings.dataUseSection')} className="gap-1">
      <HoldScansControl isAlwaysVisible />
    </Card>
  );
}
