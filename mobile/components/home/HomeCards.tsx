import { SeaDaysCard } from '@/components/sea-time/SeaDaysCard';
import { Text } from '@/components/ui/Text';
import type { HomeOverview } from '@/hooks/home/useHomeOverview';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useToday';
import { computeCompleteness } from '@berthbook/domain/rules/completeness';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AreaTiles } from './AreaTiles';
import { CompletenessCard } from './CompletenessCard';
import { ExpiringDocumentsCard } from './ExpiringDocumentsCard';
import { NewestJobsCard } from './NewestJobsCard';
import { UnreadMessagesCard } from './UnreadMessagesCard';

export function HomeCards({ profile, documents, assignments }: HomeOverview): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const today = useToday();
  const completeness = computeCompleteness(profile, documents.length, assignments.length);
  return (
    <>
      <View className="gap-1">
        <Text variant="label">{[formatDate(today), profile.rank].filter(Boolean).join(' · ')}</Text>
        <Text variant="heading">{t('home.greeting', { name: profile.fullName })}</Text>
      </View>
      <AreaTiles completenessPercent={completeness.percent} />
      <ExpiringDocumentsCard documents={documents} />
      <SeaDaysCard assignments={assignments} hasLink />
      <CompletenessCard completeness={completeness} />
      <UnreadMessagesCard />
      <NewestJobsCard />
    </>
  );
}
