import { APPLICATION_BADGES } from '@/components/applications/application-text';
import { FitBadge } from '@/components/fit/FitBadge';
import { MessageDialog, type MessageRequest } from '@/components/inbox/MessageDialog';
import { formatInvitation } from '@/components/jobs/job-text';
import { AVAILABILITY_COLUMN, VESSEL_COLUMN } from '@/components/members/member-columns';
import { MemberSummary } from '@/components/members/MemberSummary';
import { PagedTable } from '@/components/table/PagedTable';
import type { TableColumn } from '@/components/table/table-model';
import { Badge } from '@/components/ui/Badge';
import { Button, ButtonLink } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { PagedList } from '@/hooks/usePagedList';
import { formatFitCheck } from '@berthbook/domain/fit-texts';
import type { Candidate } from '@berthbook/domain/schemas/crew';
import type { CompanyJob } from '@berthbook/domain/schemas/job';
import { Send, UserSearch } from 'lucide-react';
import { useState, type ReactElement, type ReactNode } from 'react';

const APPLIED_BADGES = {
  ...APPLICATION_BADGES,
  submitted: { ...APPLICATION_BADGES.submitted, label: 'Applied' },
  viewed: { ...APPLICATION_BADGES.viewed, label: 'Applied' },
};

const COLUMNS: TableColumn<Candidate>[] = [
  {
    id: 'name',
    header: 'Seafarer',
    renderCell: (candidate) => <MemberSummary member={candidate} detail={candidate.nationality} />,
  },
  {
    id: 'fit',
    header: 'Fit',
    renderCell: ({ gaps, applicationStatus }) => (
      <div className="flex items-center gap-3">
        <div className="flex min-w-20 shrink-0 flex-col items-start gap-1">
          <FitBadge checks={gaps} />
          {applicationStatus && <Badge {...APPLIED_BADGES[applicationStatus]} />}
        </div>
        <ul className="space-y-0.5 text-xs group-data-[split=true]/page:hidden">
          {gaps.map((gap, index) => (
            <li key={index}>{formatFitCheck(gap)}</li>
          ))}
        </ul>
      </div>
    ),
  },
  VESSEL_COLUMN,
  AVAILABILITY_COLUMN,
];

interface CandidateTableProps {
  job: CompanyJob;
  list: PagedList<Candidate>;
  openUserId: string | undefined;
}

export function CandidateTable({ job, list, openUserId }: CandidateTableProps): ReactElement {
  const [messageRequest, setMessageRequest] = useState<MessageRequest | null>(null);

  function renderActions(candidates: Candidate[], onSent: () => void): ReactNode {
    if (job.status === 'closed') return 'Reopen the job to invite them.';
    const recipients = candidates.filter(({ applicationStatus }) => applicationStatus === null);
    const appliedCount = candidates.length - recipients.length;
    return (
      <>
        {appliedCount > 0 && (
          <p className="mr-2 text-muted">{appliedCount} already applied and will not be invited</p>
        )}
        <Button
          isCompact
          icon={Send}
          label="Invite to apply"
          disabled={recipients.length === 0}
          onClick={() =>
            setMessageRequest({ recipients, jobId: job.id, initialBody: formatInvitation(job), onSent })
          }
        />
      </>
    );
  }

  return (
    <>
      <PagedTable
        label="Candidates"
        list={list}
        columns={COLUMNS}
        getRowId={({ userId }) => userId}
        openRowId={openUserId}
        selection={{ getRowLabel: ({ fullName }) => fullName, renderActions }}
        emptyState={
          <EmptyState
            icon={UserSearch}
            title={`No ${job.rank} among your members`}
            message="Invite seafarers you know, or list the job in the community so that others can apply."
            action={<ButtonLink to="/invite-crew" label="Invite seafarers" />}
          />
        }
      />
      {messageRequest && <MessageDialog {...messageRequest} onClose={() => setMessageRequest(null)} />}
    </>
  );
}
