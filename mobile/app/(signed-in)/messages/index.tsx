import { ThreadList } from '@/components/messages/ThreadList';
import { AreaScreen } from '@/components/navigation/AreaScreen';
import { QueryGate } from '@/components/ui/QueryGate';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { useThreads } from '@/hooks/messages/useThreads';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function MessagesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useThreads();
  return (
    <AreaScreen title={t('areas.messages')}>
      <QueryGate query={query}>
        {(threads) => (
          <ScrollPage onRefresh={query.refetch}>
            <ThreadList threads={threads} />
          </ScrollPage>
        )}
      </QueryGate>
    </AreaScreen>
  );
}
