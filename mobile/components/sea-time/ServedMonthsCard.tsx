import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useDurationFormat } from '@/hooks/assignments/useDurationFormat';
import { useSetting } from '@/hooks/useSetting';
import { useToday } from '@/hooks/useToday';
import { measureService, MONTH_METHODS } from '@berthbook/domain/rules/sea-months';
import { computeServedSpans } from '@berthbook/domain/rules/service-spans';
import type { Assignment } from '@berthbook/domain/schemas/assignment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function ServedMonthsCard({ assignments }: { assignments: Assignment[] }): ReactElement {
  const { t } = useTranslation();
  const formatDuration = useDurationFormat();
  const today = useToday();
  const [method, setMethod] = useSetting('monthMethod');
  return (
    <Card title={t('seaTime.served')}>
      <Text variant="title">
        {formatDuration(measureService(computeServedSpans(assignments, today), method))}
      </Text>
      <SegmentedControl
        label={t('progress.method')}
        options={MONTH_METHODS}
        getOptionLabel={(option) => t(`progress.methods.${option}`)}
        value={method}
        onChange={setMethod}
      />
      <Text variant="detail">{t(`progress.methodRules.${method}`)}</Text>
    </Card>
  );
}
