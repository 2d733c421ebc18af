import { Button } from '@/components/ui/Button';
import { CARD_CLASSES } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { mergeClasses } from '@/components/ui/merge-classes';
import { Touchable } from '@/components/ui/Touchable';
import type { Thread } from '@berthbook/domain/schemas/thread';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ThreadSummary } from './ThreadSummary';

export function ThreadList({ threads }: { threads: Thread[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {threads.map((thread) => (
        <Touchable
          key={thread.id}
          href={`/messages/${thread.id}`}
          className={mergeClasses(CARD_CLASSES, 'gap-1')}
        >
          <ThreadSummary thread={thread} />
        </Touchable>
      ))}
      {threads.every(({ isDefault }) => isDefault) && (
        <EmptyState
          icon={MessageSquare}
          title={t('messages.emptyTitle')}
          message={t('messages.emptyMessage')}
        >
          <Button label={t('accounts.enterCode')} href="/accounts/add" />
        </EmptyState>
      )}
    </>
  );
}
