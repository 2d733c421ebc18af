import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { QueryState } from '@/hooks/query-state';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { OfflineStrip } from './OfflineStrip';
import { ScrollPage } from './ScrollPage';

interface QueryGateProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

export function Skeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="progressbar"
      aria-label={t('common.loading')}
      className="w-full max-w-column gap-4 self-center p-4"
    >
      {[0, 1, 2].map((index) => (
        <Card key={index}>
          <View className="h-5 w-2/3 bg-inset" />
          <View className="h-4 w-1/2 bg-inset" />
          <View className="h-4 w-1/3 bg-inset" />
        </Card>
      ))}
    </View>
  );
}

/** Renders cached or fresh data as soon as there is any; until then a skeleton, or the error with Retry. */
export function QueryGate<Data>({ query, children }: QueryGateProps<Data>): ReactElement {
  const { t } = useTranslation();
  const { describeError } = useErrorMessage();

  if (query.data !== undefined) {
    return (
      <>
        <OfflineStrip query={query} />
        {children(query.data)}
      </>
    );
  }
  if (!query.error) return <Skeleton />;
  return (
    <ScrollPage>
      <EmptyState icon={CloudOff} title={t('common.loadFailed')} message={describeError(query.error)}>
        <Button label={t('common.retry')} onPress={() => void query.refetch()} />
      </EmptyState>
    </ScrollPage>
  );
}
