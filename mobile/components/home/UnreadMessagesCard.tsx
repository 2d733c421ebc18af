import { ThreadSummary } from '@/components/messages/ThreadSummary';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useThreads } from '@/hooks/messages/useThreads';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardRow } from '@/components/ui/CardRow';

export function UnreadMessagesCard(): ReactElement {
  const { t } = useTranslation();
  const unreadThreads = useThreads().data?.filter(({ unreadCount }) => unreadCount > 0) ?? [];
  return (
    <Card title={t('home.unreadTitle')}>
      {unreadThreads.length === 0 && <Text variant="detail">{t('home.noUnread')}</Text>}
      {unreadThreads.map((thread) => (
        <CardRow key={thread.id} href={`/messages/${thread.id}`}>
          <ThreadSummary thread={thread} />
        </CardRow>
      ))}
    </Card>
  );
}
