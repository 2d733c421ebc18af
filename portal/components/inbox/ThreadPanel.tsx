import { Avatar } from '@/components/ui/Avatar';
import { ButtonLink } from '@/components/ui/Button';
import { QueryGate } from '@/components/ui/QueryGate';
import { SidePanel } from '@/components/ui/SidePanel';
import { Text } from '@/components/ui/Text';
import { useThread } from '@/hooks/inbox/useThreads';
import { useNavigate } from '@tanstack/react-router';
import { IdCard } from 'lucide-react';
import { useRef, type ReactElement } from 'react';
import { MessageHistory } from './MessageHistory';
import { ThreadReply } from './ThreadReply';

function ThreadHeading({ fullName }: { fullName: string }): ReactElement {
  return (
    <div className="flex items-center gap-3">
      <Avatar fullName={fullName} />
      <Text as="h2" variant="heading" className="min-w-0">
        {fullName}
      </Text>
    </div>
  );
}

export function ThreadPanel({ threadId }: { threadId: string }): ReactElement {
  const navigate = useNavigate({ from: '/inbox' });
  const query = useThread(threadId);
  const historyRef = useRef<HTMLDivElement>(null);
  const { fullName, userId } = query.data ?? {};

  function scrollToNewestMessage(): void {
    // A reversed column has its scroll origin at the bottom.
    historyRef.current?.scrollTo({ top: 0 });
  }

  return (
    <SidePanel
      label="Conversation"
      heading={fullName && <ThreadHeading fullName={fullName} />}
      actions={
        userId && (
          <ButtonLink
            to="/members"
            search={{ userId }}
            isCompact
            variant="secondary"
            icon={IdCard}
            label="View record"
          />
        )
      }
      contentClassName={query.data ? 'min-h-0 flex-1 gap-0 p-0' : undefined}
      onClose={() => void navigate({ search: (search) => ({ ...search, threadId: undefined }) })}
    >
      <QueryGate query={query}>
        {(thread) => (
          <>
            <MessageHistory ref={historyRef} thread={thread} />
            <ThreadReply thread={thread} onSent={scrollToNewestMessage} />
          </>
        )}
      </QueryGate>
    </SidePanel>
  );
}
