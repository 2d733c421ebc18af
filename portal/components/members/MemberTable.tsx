import { MessageDialog, type MessageRequest } from '@/components/inbox/MessageDialog';
import { PagedTable } from '@/components/table/PagedTable';
import type { TableColumn } from '@/components/table/table-model';
import { Button, ButtonLink } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useMemberQuery } from '@/hooks/members/useMemberQuery';
import { useMembers } from '@/hooks/members/useMembers';
import { formatTimestamp } from '@/lib/format';
import type { CrewMember } from '@berthbook/domain/schemas/crew';
import { SearchX, SquarePen, Users } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { AVAILABILITY_COLUMN, VESSEL_COLUMN } from './member-columns';
import { MemberSummary } from './MemberSummary';

const COLUMNS: TableColumn<CrewMember>[] = [
  {
    id: 'name',
    header: 'Name',
    getSortValue: ({ fullName }) => fullName,
    renderCell: (member) => <MemberSummary member={member} detail={member.email} />,
  },
  { id: 'rank', header: 'Rank', getSortValue: ({ rank }) => rank, renderCell: ({ rank }) => rank },
  {
    id: 'nationality',
    header: 'Nationality',
    isSecondary: true,
    getSortValue: ({ nationality }) => nationality,
    renderCell: ({ nationality }) => nationality,
  },
  VESSEL_COLUMN,
  AVAILABILITY_COLUMN,
  {
    id: 'joinedAt',
    header: 'Joined',
    isSecondary: true,
    getSortValue: ({ joinedAt }) => joinedAt,
    renderCell: ({ joinedAt }) => <span className="whitespace-nowrap">{formatTimestamp(joinedAt)}</span>,
  },
];

function NoMembers({ isFiltered }: { isFiltered: boolean }): ReactElement {
  const { clearFilters } = useMemberQuery();
  return isFiltered ? (
    <EmptyState
      icon={SearchX}
      title="No member matches"
      message="Check the spelling, or remove a filter."
      action={<Button variant="secondary" label="Clear filters" onClick={clearFilters} />}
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
  const { query, openUserId, isFiltered } = useMemberQuery();
  const list = useMembers(query);
  const [messageRequest, setMessageRequest] = useState<MessageRequest | null>(null);

  return (
    <>
      <PagedTable
        label="Members"
        list={list}
        columns={COLUMNS}
        getRowId={(member) => member.userId}
        openRowId={openUserId}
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
        emptyState={<NoMembers isFiltered={isFiltered || list.isPlaceholderData} />}
      />
      {messageRequest && <MessageDialog {...messageRequest} onClose={() => setMessageRequest(null)} />}
    </>
  );
}
