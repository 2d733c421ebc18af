import { FitBadge } from '@/components/fit/FitBadge';
import { PagedTable } from '@/components/table/PagedTable';
import { RowLink, RowSummary } from '@/components/table/RowSummary';
import type { TableColumn } from '@/components/table/table-model';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ButtonLink } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useApplications } from '@/hooks/applications/useApplications';
import { formatTimestamp } from '@/lib/format';
import { joinDetails } from '@berthbook/domain/english-format';
import { listGaps } from '@berthbook/domain/rules/job-fit';
import type { CompanyApplication } from '@berthbook/domain/schemas/application';
import { useSearch } from '@tanstack/react-router';
import { ClipboardList, SearchX } from 'lucide-react';
import type { ReactElement } from 'react';
import { APPLICATION_BADGES, getApplicantName } from './application-text';
import { ApplicationActions } from './ApplicationActions';

function describeApplicant({ applicant, membership }: CompanyApplication): string {
  if (applicant) return joinDetails(applicant.rank, applicant.nationality);
  return membership.status === 'pending' ? 'Not admitted' : 'Record closed';
}

const COLUMNS: TableColumn<CompanyApplication>[] = [
  {
    id: 'name',
    header: 'Applicant',
    getSortValue: getApplicantName,
    renderCell: (application) => (
      <RowSummary
        avatar={<Avatar fullName={getApplicantName(application)} />}
        detail={describeApplicant(application)}
      >
        <RowLink
          from="/applications"
          to="."
          search={(search) => ({ ...search, applicationId: application.id })}
        >
          {getApplicantName(application)}
        </RowLink>
      </RowSummary>
    ),
  },
  {
    id: 'job',
    header: 'Job',
    getSortValue: ({ jobTitle }) => jobTitle,
    renderCell: ({ jobTitle }) => jobTitle,
  },
  {
    id: 'appliedAt',
    header: 'Applied',
    isSecondary: true,
    getSortValue: ({ profileSnapshotAt }) => profileSnapshotAt,
    renderCell: ({ profileSnapshotAt }) => (
      <span className="whitespace-nowrap">{formatTimestamp(profileSnapshotAt)}</span>
    ),
  },
  {
    id: 'fit',
    header: 'Fit',
    getSortValue: ({ applicant }) => applicant && listGaps(applicant.fit).length,
    renderCell: ({ applicant }) => applicant && <FitBadge checks={applicant.fit} />,
  },
  {
    id: 'status',
    header: 'Status',
    getSortValue: ({ status }) => APPLICATION_BADGES[status].label,
    renderCell: ({ status, applicant }) => (
      <>
        <Badge {...APPLICATION_BADGES[status]} />
        {applicant?.hasChangedSinceApplying && (
          <p className="mt-0.5 text-xs text-warning">Changed since applying</p>
        )}
      </>
    ),
  },
];

/** Used while the filter or the side panel already names the job. */
const COMPACT_COLUMNS = COLUMNS.map((column) =>
  column.id === 'job' ? { ...column, isSecondary: true } : column,
);

function NoApplications({ isFiltered }: { isFiltered: boolean }): ReactElement {
  return isFiltered ? (
    <EmptyState
      icon={SearchX}
      title="No application matches"
      message="Try another job or status."
      action={<ButtonLink to="/applications" variant="secondary" label="Clear filters" />}
    />
  ) : (
    <EmptyState
      icon={ClipboardList}
      title="No applications yet"
      message="Seafarers apply with their profile, so each one arrives with documents and sea time."
      action={<ButtonLink to="/jobs/new" label="Post a job" />}
    />
  );
}

export function ApplicationTable(): ReactElement {
  const { jobId, status, sort, applicationId } = useSearch({ from: '/signed-in/applications' });
  const list = useApplications({ jobId, status }, { loadsAllPages: sort !== undefined });
  return (
    <PagedTable
      // A new filter starts with an empty selection.
      key={`${jobId}:${status}`}
      label="Applications"
      list={list}
      columns={jobId || applicationId ? COMPACT_COLUMNS : COLUMNS}
      getRowId={({ id }) => id}
      openRowId={applicationId}
      selection={{
        getRowLabel: getApplicantName,
        renderActions: (applications) => <ApplicationActions applications={applications} />,
      }}
      emptyState={<NoApplications isFiltered={Boolean(jobId ?? status)} />}
    />
  );
}
