import { HomeCards } from '@/components/home/HomeCards';
import { Screen } from '@/components/navigation/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { Mark } from '@/components/ui/Mark';
import { QueryGate, Skeleton } from '@/components/ui/QueryGate';
import { SafeFrame } from '@/components/ui/SafeFrame';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { useHomeOverview } from '@/hooks/home/useHomeOverview';
import { usePendingNavigation } from '@/hooks/usePendingNavigation';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useHomeOverview();
  if (usePendingNavigation())
    return (
      <SafeFrame>
        <Skeleton />
      </SafeFrame>
    );
  return (
    <Screen
      title={t('areas.home')}
      leading={
        <View className="p-1">
          <Mark />
        </View>
      }
      action={<IconButton icon={Settings} label={t('areas.settings')} href="/settings" />}
    >
      <QueryGate query={query}>
        {(overview) => (
          <ScrollPage onRefresh={query.refetch}>
            <HomeCards {...overview} />
          </ScrollPage>
        )}
      </QueryGate>
    </Screen>
  );
}
