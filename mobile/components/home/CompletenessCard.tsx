import { Card } from '@/components/ui/Card';
import { mergeClasses } from '@/components/ui/merge-classes';
import { Text } from '@/components/ui/Text';
import type { Completeness, CompletenessItem } from '@berthbook/domain/rules/completeness';
import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardRow } from '@/components/ui/CardRow';

const ITEM_HREFS: Partial<Record<CompletenessItem, Href>> = {
  document: '/documents/new',
  assignment: '/assignments/new',
};

export function CompletenessCard({ completeness }: { completeness: Completeness }): ReactElement {
  const { t } = useTranslation();
  const { percent, filledCount, itemCount, missingItems } = completeness;
  const [nextItem] = missingItems;
  return (
    <Card title={t('home.completenessTitle')}>
      <Text variant="figure">{`${percent}%`}</Text>
      <View aria-hidden className="flex-row gap-1">
        {Array.from({ length: itemCount }, (_, index) => (
          <View
            key={index}
            className={mergeClasses(
              'h-3 flex-1 border border-hairline bg-inset',
              index < filledCount && 'border-gold bg-gold',
            )}
          />
        ))}
      </View>
      {nextItem ? (
        <CardRow href={ITEM_HREFS[nextItem] ?? '/profile'}>
          <Text variant="label">{t('home.nextStep')}</Text>
          <Text variant="strong">{t(`home.missing.${nextItem}`)}</Text>
        </CardRow>
      ) : (
        <Text variant="detail">{t('home.profileComplete')}</Text>
      )}
    </Card>
  );
}
