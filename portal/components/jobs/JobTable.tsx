import { PagedTable } from '@/components/table/PagedTable';
import { RowLink, RowSummary } from '@/components/table/RowSummary';
import type { TableColumn } from '@/components/table/table-model';
import { ButtonLink } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterButtons } from '@/components/ui/FilterButtons';
import { useJobs } from '@/hooks/jobs/useJobs';
import { formatDate } from '@berthbook/domain/dates/date-text';
import type { CompanyJob } from '@berthbook/domain/schemas/job';
import { useNavigate, useSearch } from '@tanstack/react-router';
import { Archive, Briefcase } from 'lucide-react';
import type { ReactElement } from 'react';
import { ApplicationTotal, countApplications } from './ApplicationCounts';
import { AudienceBadge } from './AudienceBadge';
import { FindCrewButton } from './FindCrewButton';
import { describeBerth, formatDuration, formatPay } from './job-text';

const STATUS_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Closed' },
] as const;

const COLUMNS: TableColumn<CompanyJob>[] = [
  {
    id: 'title',
    header: 'Job',
    getSortValue: ({ title }) => title,
    renderCell: (job) => (
      <RowSummary detail={describeBerth(job)}>
        <RowLink from="/jobs" to="." search={(search) => ({ ...search, jobId: job.id })}>
          {job.title}
        </RowLink>
      </RowSummary>
    ),
  },
  {
    id: 'joiningDate',
    header: 'Joining',
    isSecondary: true,
    getSortValue: ({ joiningDate }) => joiningDate,
    renderCell: (job) => (
      <div className="whitespace-nowrap">
        {job.joiningDate ? formatDate(job.joiningDate) : <span className="text-muted">No date</span>}
        <div className="mt-0.5 text-xs text-muted">{formatDuration(job)}</div>
      </div>
    ),
  },
  {
    id: 'pay',
    header: 'Monthly pay',
    isSecondary: true,
    getSortValue: ({ monthlyPay, payCurrency }) => monthlyPay && `${payCurrency} ${monthlyPay}`,
    renderCell: formatPay,
  },
  {
    id: 'audience',
    header: 'Shown to',
    isSecondary: true,
    renderCell: ({ isCommunity }) => <AudienceBadge isCommunity={isCommunity} />,
  },
  {
    id: 'applications',
    header: 'Applications',
    getSortValue: countApplications,
    renderCell: (job) => <ApplicationTotal job={job} />,
  },
];

const OPEN_JOB_COLUMNS: TableColumn<CompanyJob>[] = [
  ...COLUMNS,
  {
    id: 'action',
    header: 'Action',
    isSecondary: true,
    isRightAligned: true,
    renderCell: ({ id }) => <FindCrewButton jobId={id} isCompact variant="secondary" className="relative" />,
  },
];

function NoJobs({ status }: Pick<CompanyJob, 'status'>): ReactElement {
  return status === 'open' ? (
    <EmptyState
      icon={Briefcase}
      title="No open jobs"
      message="Post a berth for your own members, or list it in the community for every seafarer to see."
      action={<ButtonLink to="/jobs/new" label="Post a job" />}
    />
  ) : (
    <EmptyState
      icon={Archive}
      title="No closed jobs"
      message="A job that you close is kept here with its applications, ready to reopen or duplicate."
    />
  );
}

export function JobTable(): ReactElement {
  const { status = 'open', sort, jobId } = useSearch({ from: '/signed-in/jobs' });
  const navigate = useNavigate({ from: '/jobs' });
  const list = useJobs({ status }, { loadsAllPages: sort !== undefined });
  return (
    <>
      <FilterButtons
        label="Status"
        options={STATUS_OPTIONS}
        value={status}
        onChange={(value) => navigate({ search: (search) => ({ ...search, status: value }) })}
      />
      <PagedTable
        label="Jobs"
        list={list}
        columns={status === 'open' ? OPEN_JOB_COLUMNS : COLUMNS}
        getRowId={({ id }) => id}
        openRowId={jobId}
        emptyState={<NoJobs status={status} />}
      />
    </>
  );
}
