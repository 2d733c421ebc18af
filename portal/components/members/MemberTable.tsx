import { MessageDialog, type MessageRequest } from '@/components/inbox/MessageDialog';
import { PagedTable } from '@/components/table/PagedTable';
import { RowLink, RowSummary } from '@/components/table/RowSummary';
import type { TableColumn } from '@/components/table/table-model';
import { Avatar } from '@/components/ui/Avatar';
import { Button, ButtonLink } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchBox } from '@/components/ui/SearchBox';
import { useMembers } from '@/hooks/members/useMembers';
import { formatTimestamp } from '@/lib/format';
import type { CrewMember } from '@berthbook/domain/schemas/crew';
import { useNavigate, useSearch } from '@tanstack/react-router';
import { SearchX, SquarePen, Users } from 'lucide-react';
import { useState, type ReactElement } from 'react';

const COLUMNS: TableColumn<CrewMember>[] = [
  {
    id: 'name',
    header: 'Name',
    getSortValue: ({ fullName }) => fullName,
    renderCell: ({ userId, fullName, email, photoUrl }) => (
      <RowSummary avatar={<Avatar fullName={fullName} photoUrl={photoUrl} />} detail={email}>
        <RowLink from="/members" to="." search={(search) => ({ ...search, userId })}>
          {fullName}
        </RowLink>
      </RowSummary>
    ),
  },
  { id: 'rank', header: 'Rank', getSortValue: ({ rank }) => rank, renderCell: ({ rank }) => rank },
  {
    id: 'nationality',
    header: 'Nationality',
    isSecondary: true,
    getSortValue: ({ nationality }) => nationality,
    renderCell: ({ nationality }) => nationality,
  },
  {
    id: 'joinedAt',
    header: 'Joined',
    isSecondary: true,
    getSortValue: ({ joinedAt }) => joinedAt,
    renderCell: ({ joinedAt }) => formatTimestamp(joinedAt),
  },
];

function NoMembers({ isFiltered }: { isFiltered: boolean }): ReactElement {
  return isFiltered ? (
    <EmptyState
      icon={SearchX}
      title="No member matches"
      message="Check the spelling, or try part of the name."
      action={<ButtonLink to="/members" variant="secondary" label="Clear search" />}
    />
  ) : (
    <EmptyState
      icon={Users}
      title="No members yet"
      message="Once you activate a seafarer’s request, their profile, documents and sea time are here, always current."
      action={<ButtonLink to="/join-code" label="Share your join code" />}
    />
  );
}

export function MemberTable(): ReactElement {
  const { userId, search, sort, order } = useSearch({ from: '/signed-in/members' });
  const navigate = useNavigate({ from: '/members' });
  const list = useMembers({ search, sort, order });
  const [messageRequest, setMessageRequest] = useState<MessageRequest | null>(null);

  function setSearchText(text: string): void {
    void navigate({ search: (previous) => ({ ...previous, search: text || undefined }), replace: true });
  }

  return (
    <>
      <SearchBox label="Search members" value={search ?? ''} onChange={setSearchText} />
      <PagedTable
        label="Members"
        list={list}
        columns={COLUMNS}
        getRowId={(member) => member.userId}
        openRowId={userId}
        isSortedByServer
        selection={{
          getRowLabel: ({ fullName }) => fullName,
          renderActions: (recipients, clearSelection) => (
            <Button
              isCompact
              icon={SquarePen}
              label="Write notice"
              onClick={() => setMessageRequest({ recipients, onSent: clearSelection })}
            />
          ),
        }}
        emptyState={<NoMembers isFiltered={Boolean(search) || list.isPlaceholderData} />}
      />
      {messageRequest && <MessageDialog {...messageRequest} onClose={() => setMessageRequest(null)} />}
    </>
  );
}
