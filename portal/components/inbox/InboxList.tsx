import { RowLink } from '@/components/table/RowSummary';
import { Avatar } from '@/components/ui/Avatar';
import { NextPageButton } from '@/components/ui/NextPageButton';
import { QueryGate } from '@/components/ui/QueryGate';
import type { PagedList } from '@/hooks/usePagedList';
import { useToday } from '@/hooks/useToday';
import { formatTime, formatTimestamp } from '@/lib/format';
import { toIsoDate } from '@berthbook/domain/dates/iso-date';
import { formatNumber } from '@berthbook/domain/english-format';
import { useSearch } from '@tanstack/react-router';
import type { ReactElement, ReactNode } from 'react';
import { twJoin } from 'tailwind-merge';

interface InboxListProps<Item> {
  list: PagedList<Item>;
  emptyState: ReactNode;
  children: (item: Item) => ReactNode;
}

export function InboxList<Item>({ list, emptyState, children }: InboxListProps<Item>): ReactElement {
  return (
    <>
      <QueryGate query={list}>
        {(items) =>
          items.length === 0 ? (
            emptyState
          ) : (
            <ul aria-label="Inbox" className="divide-y border bg-card">
              {items.map(children)}
            </ul>
          )
        }
      </QueryGate>
      <NextPageButton list={list} />
    </>
  );
}

interface InboxRowProps {
  threadId: string;
  fullName: string;
  timestamp: string;
  unreadCount?: number;
  badges: ReactNode;
  preview: ReactNode;
}

export function InboxRow({
  threadId,
  fullName,
  timestamp,
  unreadCount = 0,
  badges,
  preview,
}: InboxRowProps): ReactElement {
  const isOpen = useSearch({ from: '/signed-in/inbox' }).threadId === threadId;
  const isToday = useToday() === toIsoDate(new Date(timestamp));
  const isUnread = unreadCount > 0;
  return (
    <li
      className={twJoin(
        'relative flex gap-3 p-4 hover:bg-inset/60',
        isOpen && 'bg-inset shadow-[inset_4px_0] shadow-gold',
      )}
    >
      <Avatar fullName={fullName} className="size-11" />
      <div className="min-w-0 flex-1 space-y-1">
        <div
          className={twJoin(
            'flex flex-wrap items-center gap-x-2 gap-y-1 [overflow-wrap:anywhere]',
            isUnread ? 'font-bold' : 'font-medium',
          )}
        >
          <RowLink from="/inbox" to="." search={(search) => ({ ...search, threadId })}>
            {fullName}
          </RowLink>
          {badges}
        </div>
        {/* Two lines of this width hold less than the server's preview, so a cut shows an ellipsis. */}
        <p className={twJoin('line-clamp-2 max-w-sm', !isUnread && 'text-muted')}>{preview}</p>
      </div>
      <div className="flex shrink-0 flex-col items-end gap-1 text-xs leading-5">
        <time dateTime={timestamp} className={isUnread ? 'font-bold' : 'text-muted'}>
          {isToday ? formatTime(timestamp) : formatTimestamp(timestamp)}
        </time>
        {isUnread && (
          <span className="min-w-5 bg-gold px-1 text-center font-bold text-on-gold">
            {formatNumber(unreadCount)}
            <span className="sr-only"> unread</span>
          </span>
        )}
      </div>
    </li>
  );
}
