import { Conversation } from '@/components/messages/Conversation';
import { NotFound } from '@/components/navigation/NotFound';
import { Screen } from '@/components/navigation/Screen';
import { QueryGate } from '@/components/ui/QueryGate';
import { useThread } from '@/hooks/messages/useThread';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function ThreadScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useThread(useLocalSearchParams<{ id: string }>().id);
  const thread = query.data;
  return (
    <Screen title={thread?.accountName ?? t('areas.messages')} parentHref="/messages">
      {thread ? (
        <Conversation key={thread.id} thread={thread} />
      ) : (
        <QueryGate query={query}>{() => <NotFound />}</QueryGate>
      )}
    </Screen>
  );
}
