import { SEAFARER_COLUMN, VESSEL_COLUMN } from '@/components/members/member-columns';
import { VesselSelect } from '@/components/members/VesselSelect';
import { PagedTable } from '@/components/table/PagedTable';
import type { TableColumn } from '@/components/table/table-model';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterButtons } from '@/components/ui/FilterButtons';
import { useExpiringDocuments } from '@/hooks/boards/useBoards';
import type { ExpiringDocument } from '@berthbook/domain/schemas/crew';
import { useNavigate, useSearch } from '@tanstack/react-router';
import { FileCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import { DueDate } from './DueDate';
import { RemindButton } from './RemindButton';

const PERIOD_OPTIONS = ([30, 60, 90] as const).map((value) => ({ value, label: `${value} days` }));

const COLUMNS: TableColumn<ExpiringDocument>[] = [
  SEAFARER_COLUMN,
  { id: 'document', header: 'Document', renderCell: ({ title }) => title },
  {
    id: 'expiryDate',
    header: 'Expiry',
    isSecondary: true,
    renderCell: ({ expiryDate }) => <DueDate date={expiryDate} overdueLabel="Expired" />,
  },
  VESSEL_COLUMN,
  {
    id: 'action',
    header: 'Action',
    isRightAligned: true,
    renderCell: (document) => <RemindButton document={document} />,
  },
];

export function ExpiringBoard(): ReactElement {
  const { days = 90, vesselName, userId } = useSearch({ from: '/signed-in/expiring' });
  const navigate = useNavigate({ from: '/expiring' });
  const list = useExpiringDocuments({ days: `${days}`, vesselName });
  return (
    <>
      <div className="flex flex-wrap items-center gap-3">
        <FilterButtons
          label="Expiring within"
          options={PERIOD_OPTIONS}
          value={days}
          onChange={(value) => navigate({ search: (search) => ({ ...search, days: value }), replace: true })}
        />
        <VesselSelect />
      </div>
      <PagedTable
        label="Expiring documents"
        list={list}
        columns={COLUMNS}
        getRowId={({ id }) => id}
        openRowId={list.data?.find((document) => document.userId === userId)?.id}
        emptyState={
          <EmptyState
            icon={FileCheck}
            title={`Nothing expires in ${days} days`}
            message={`Documents of ${vesselName ? `the crew of ${vesselName}` : 'your members'} appear here as their expiry comes near, so that you can remind them in time.`}
          />
        }
      />
    </>
  );
}
