import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { useUnacknowledgedMessages } from '@/hooks/inbox/useThreads';
import { BadgeCheck, CheckCheck, EyeOff } from 'lucide-react';
import type { ReactElement } from 'react';
import { CategoryBadge } from './CategoryBadge';
import { InboxList, InboxRow } from './InboxList';

export function UnacknowledgedList(): ReactElement {
  const list = useUnacknowledgedMessages();
  return (
    <InboxList
      list={list}
      emptyState={
        <EmptyState
          icon={BadgeCheck}
          title="No one to chase"
          message="A travel or assignment notice stays here until the seafarer acknowledges it."
        />
      }
    >
      {({ id, threadId, fullName, sentAt, category, body, readAt }) => (
        <InboxRow
          key={id}
          threadId={threadId}
          fullName={fullName}
          timestamp={sentAt}
          preview={<bdi>{body}</bdi>}
          badges={
            <>
              <CategoryBadge category={category} />
              {readAt ? (
                <Badge label="Read" icon={CheckCheck} tone="muted" />
              ) : (
                <Badge label="Not read" icon={EyeOff} tone="warning" />
              )}
            </>
          }
        />
      )}
    </InboxList>
  );
}
