import { SEAFARER_COLUMN, VESSEL_COLUMN } from '@/components/members/member-columns';
import { VesselSelect } from '@/components/members/VesselSelect';
import { PagedTable } from '@/components/table/PagedTable';
import type { TableColumn } from '@/components/table/table-model';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { useDueOffMembers } from '@/hooks/boards/useBoards';
import { formatNumber } from '@berthbook/domain/english-format';
import { MAX_MONTHS_ON_BOARD } from '@berthbook/domain/rules/current-ship';
import type { CrewMember } from '@berthbook/domain/schemas/crew';
import { useSearch } from '@tanstack/react-router';
import { Clock, Ship } from 'lucide-react';
import type { ReactElement } from 'react';
import { DueDate } from './DueDate';

const COLUMNS: TableColumn<CrewMember>[] = [
  SEAFARER_COLUMN,
  VESSEL_COLUMN,
  {
    id: 'signOffDate',
    header: 'Due off',
    renderCell: ({ currentShip }) =>
      currentShip?.signOffDate ? (
        <DueDate date={currentShip.signOffDate} overdueLabel="Overdue" />
      ) : (
        <span className="text-muted">Not planned</span>
      ),
  },
  {
    id: 'daysOnBoard',
    header: 'Days on board',
    renderCell: ({ currentShip }) =>
      currentShip && (
        <div className="flex flex-wrap items-center gap-x-3 gap-y-1">
          <b className="min-w-8 text-base">{formatNumber(currentShip.daysOnBoard)}</b>
          {currentShip.isNearLimit && (
            <Badge label={`${MAX_MONTHS_ON_BOARD}-month limit`} icon={Clock} tone="warning" />
          )}
        </div>
      ),
  },
];

export function DueOffBoard(): ReactElement {
  const { vesselName, userId } = useSearch({ from: '/signed-in/due-off' });
  const list = useDueOffMembers({ vesselName });
  return (
    <>
      <VesselSelect />
      <PagedTable
        label="Members due off"
        list={list}
        columns={COLUMNS}
        getRowId={(member) => member.userId}
        openRowId={userId}
        emptyState={
          <EmptyState
            icon={Ship}
            title={vesselName ? `No one is on board ${vesselName}` : 'No one is on board'}
            message="Members appear here once they record a sign-on, with the earliest sign-off first."
          />
        }
      />
    </>
  );
}
