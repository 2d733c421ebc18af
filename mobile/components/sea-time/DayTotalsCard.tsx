import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { DayTotal } from '@berthbook/domain/rules/sea-time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface DayTotalsCardProps {
  title: string;
  totals: DayTotal[];
  totalDays: number;
}

export function DayTotalsCard({ title, totals, totalDays }: DayTotalsCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={title}>
      {totals.map(({ label, days }) => (
        <View key={label} accessible className="gap-1.5">
          <View className="flex-row justify-between gap-3">
            <Text className="flex-1">{label}</Text>
            <Text variant="strong">{t('dates.days', { count: days })}</Text>
          </View>
          <ProgressBar fraction={days / totalDays} />
        </View>
      ))}
    </Card>
  );
}
