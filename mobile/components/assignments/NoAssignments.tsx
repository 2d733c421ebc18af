import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import Ship from 'lucide-react-native/icons/ship';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function NoAssignments(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon={Ship} title={t('assignments.emptyTitle')} message={t('assignments.emptyMessage')}>
      <Button label={t('assignments.addFirst')} href="/assignments/new" />
      <Button variant="link" label={t('spreadsheet.introductionTitle')} href="/assignments/import" />
    </EmptyState>
  );
}
