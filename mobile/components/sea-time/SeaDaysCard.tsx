import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { NavyBlock } from '@/components/ui/PaletteScope';
import { Text } from '@/components/ui/Text';
import { useSeaTime } from '@/hooks/assignments/useSeaTime';
import type { Assignment } from '@berthbook/domain/schemas/assignment';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function SeaDaysCard({
  assignments,
  hasLink = false,
}: {
  assignments: Assignment[];
  hasLink?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { totalDays, servedDays } = useSeaTime(assignments);
  return (
    <NavyBlock role="region" aria-label={t('seaTime.total')} className="gap-3 p-4">
      <View className="flex-row flex-wrap items-end justify-between gap-x-4">
        <View>
          <Text variant="label" headingLevel={2} className="text-gold">
            {t('seaTime.total')}
          </Text>
          <Text variant="figure">{t('common.number', { value: totalDays })}</Text>
        </View>
        {hasLink && assignments.length > 0 && (
          <Button variant="link" icon={ChartColumn} label={t('seaTime.title')} href="/sea-time" />
        )}
      </View>
      {servedDays < totalDays && (
        <View className="flex-row gap-4 border-t border-on-navy/20 pt-3">
          <Fact label={t('seaTime.served')} value={t('dates.days', { count: servedDays })} />
          <Fact label={t('seaTime.planned')} value={t('dates.days', { count: totalDays - servedDays })} />
        </View>
      )}
      {assignments.length === 0 && (
        <Button variant="secondary" label={t('assignments.addFirst')} href="/assignments/new" />
      )}
    </NavyBlock>
  );
}
