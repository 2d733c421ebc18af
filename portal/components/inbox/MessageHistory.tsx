import { NextPageButton } from '@/components/ui/NextPageButton';
import { QueryGate } from '@/components/ui/QueryGate';
import { Text } from '@/components/ui/Text';
import { useOpenedMessages } from '@/hooks/inbox/useThreads';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@berthbook/domain/dates/date-text';
import { toIsoDate, type IsoDate } from '@berthbook/domain/dates/iso-date';
import type { Message } from '@berthbook/domain/schemas/message';
import type { CompanyThread } from '@berthbook/domain/schemas/thread';
import { Fragment, type ReactElement, type Ref } from 'react';
import { MessageItem } from './MessageItem';

function getSentDate({ sentAt }: Message): IsoDate {
  return toIsoDate(new Date(sentAt));
}

function isFirstOfDay(message: Message, previousMessage: Message | undefined): boolean {
  return !previousMessage || getSentDate(previousMessage) !== getSentDate(message);
}

function DayDivider({ date }: { date: IsoDate }): ReactElement {
  const today = useToday();
  return (
    <Text
      as="h3"
      variant="label"
      className="flex items-center gap-3 before:h-px before:flex-1 before:bg-hairline after:h-px after:flex-1 after:bg-hairline"
    >
      {date === today ? 'Today' : formatDate(date)}
    </Text>
  );
}

interface MessageHistoryProps {
  thread: CompanyThread;
  ref: Ref<HTMLDivElement>;
}

export function MessageHistory({ thread, ref }: MessageHistoryProps): ReactElement {
  const list = useOpenedMessages(thread);
  return (
    // A reversed column opens at the newest message and keeps its position when earlier ones load.
    <div
      ref={ref}
      role="group"
      aria-label="History"
      tabIndex={0}
      className="flex min-h-40 flex-1 flex-col-reverse gap-4 overflow-y-auto bg-page p-6 -outline-offset-2"
    >
      <QueryGate query={list}>
        {(messages) => (
          <div role="log" aria-label="Messages" className="flex flex-col gap-4">
            {/* As the scroll anchor, the button would move the viewport to the top of the loaded page. */}
            <div className="flex flex-col [overflow-anchor:none] empty:hidden">
              <NextPageButton list={list} label="Show earlier messages" />
            </div>
            {messages.length === 0 && <p className="text-center text-muted">No messages yet.</p>}
            {messages.toReversed().map((message, index, history) => (
              <Fragment key={message.id}>
                {isFirstOfDay(message, history[index - 1]) && <DayDivider date={getSentDate(message)} />}
                <MessageItem message={message} seafarerName={thread.fullName} />
              </Fragment>
            ))}
          </div>
        )}
      </QueryGate>
    </div>
  );
}
