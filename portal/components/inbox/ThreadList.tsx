import { Badge } from '@/components/ui/Badge';
import { ButtonLink } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useThreads } from '@/hooks/inbox/useThreads';
import type { CompanyThread, CompanyThreadQuery } from '@berthbook/domain/schemas/thread';
import { CheckCheck, Inbox, Lock } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { CategoryBadge } from './CategoryBadge';
import { InboxList, InboxRow } from './InboxList';

const SENDER_PREFIXES = { seafarer: '', company: 'Staff: ', system: 'Automatic notice: ' };

function MessagePreview({ message }: { message: CompanyThread['lastMessage'] }): ReactNode {
  if (!message) return 'No messages yet';
  return (
    <>
      {SENDER_PREFIXES[message.senderRole]}
      <bdi>{message.body}</bdi>
    </>
  );
}

function NoThreads({ isFiltered }: { isFiltered: boolean }): ReactElement {
  return isFiltered ? (
    <EmptyState
      icon={CheckCheck}
      title="Nothing unread"
      message="You or a colleague have opened every message from your crew."
      action={<ButtonLink to="/inbox" variant="secondary" label="Show all conversations" />}
    />
  ) : (
    <EmptyState
      icon={Inbox}
      title="No conversations yet"
      message="Each member you activate gets one conversation, shared by all your staff."
      action={<ButtonLink to="/join-code" label="Share your join code" />}
    />
  );
}

export function ThreadList({ filter }: Pick<CompanyThreadQuery, 'filter'>): ReactElement {
  const list = useThreads({ filter });
  return (
    <InboxList list={list} emptyState={<NoThreads isFiltered={filter !== undefined} />}>
      {({ id, fullName, lastMessage, lastMessageAt, unreadCount, isWritable }) => (
        <InboxRow
          key={id}
          threadId={id}
          fullName={fullName}
          timestamp={lastMessageAt}
          unreadCount={unreadCount}
          preview={<MessagePreview message={lastMessage} />}
          badges={
            <>
              {lastMessage && <CategoryBadge category={lastMessage.category} />}
              {!isWritable && <Badge label="Read-only" icon={Lock} tone="muted" />}
            </>
          }
        />
      )}
    </InboxList>
  );
}
