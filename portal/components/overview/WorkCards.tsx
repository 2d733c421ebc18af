import { getApplicantName } from '@/components/applications/application-text';
import { ApplicationTotal } from '@/components/jobs/ApplicationCounts';
import { describeBerth } from '@/components/jobs/job-text';
import { JoinRequestActions } from '@/components/members/JoinRequestActions';
import { RowLink, RowSummary } from '@/components/table/RowSummary';
import { Avatar } from '@/components/ui/Avatar';
import { ButtonLink } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useApplications } from '@/hooks/applications/useApplications';
import { useJobs } from '@/hooks/jobs/useJobs';
import { useJoinRequests } from '@/hooks/members/useJoinRequests';
import { formatTimestamp } from '@/lib/format';
import { formatDate } from '@berthbook/domain/dates/date-text';
import { joinDetails } from '@berthbook/domain/english-format';
import type { ReactElement } from 'react';
import { PreviewList } from './PreviewList';

export function NewApplicationsCard(): ReactElement {
  const list = useApplications({ status: 'submitted' });
  return (
    <Card
      title="New applications"
      action={<ButtonLink to="/applications" variant="link" label="All applications" />}
    >
      <PreviewList list={list} emptyMessage="Applications that no one has opened yet appear here.">
        {(application) => (
          <>
            <RowSummary
              avatar={<Avatar fullName={getApplicantName(application)} />}
              detail={application.jobTitle}
            >
              <RowLink
                to="/applications"
                search={{ jobId: application.jobId, applicationId: application.id }}
              >
                {getApplicantName(application)}
              </RowLink>
            </RowSummary>
            <span className="shrink-0 text-muted">{formatTimestamp(application.profileSnapshotAt)}</span>
          </>
        )}
      </PreviewList>
    </Card>
  );
}

export function JoinRequestsCard(): ReactElement {
  const list = useJoinRequests();
  return (
    <Card title="Join requests" action={<ButtonLink to="/requests" variant="link" label="All requests" />}>
      <PreviewList list={list} emptyMessage="No one is waiting. Share your join code to bring crew in.">
        {(request) => (
          <>
            <RowSummary avatar={<Avatar fullName={request.fullName} />} detail={request.email}>
              {request.fullName}
            </RowSummary>
            <JoinRequestActions requests={[request]} />
          </>
        )}
      </PreviewList>
    </Card>
  );
}

export function OpenJobsCard(): ReactElement {
  const list = useJobs({ status: 'open' });
  return (
    <Card title="Open jobs" action={<ButtonLink to="/jobs" variant="link" label="All jobs" />}>
      <PreviewList list={list} emptyMessage="Have a berth to fill? Start with New job.">
        {(job) => (
          <>
            <RowSummary
              detail={joinDetails(
                describeBerth(job),
                job.joiningDate && `Joins ${formatDate(job.joiningDate)}`,
              )}
            >
              <RowLink to="/jobs" search={{ jobId: job.id }}>
                {job.title}
              </RowLink>
            </RowSummary>
            <ApplicationTotal job={job} />
          </>
        )}
      </PreviewList>
    </Card>
  );
}
