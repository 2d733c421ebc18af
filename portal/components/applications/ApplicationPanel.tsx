import { SeafarerRecordView } from '@/components/record/SeafarerRecordView';
import { ActionButton } from '@/components/ui/ActionButton';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryGate } from '@/components/ui/QueryGate';
import { SidePanel } from '@/components/ui/SidePanel';
import { Text } from '@/components/ui/Text';
import { useOpenedApplication } from '@/hooks/applications/useApplications';
import { useDeclineRequests } from '@/hooks/members/useJoinRequests';
import { formatTimestamp } from '@/lib/format';
import type { CompanyApplication } from '@berthbook/domain/schemas/application';
import type { CompanyMembership } from '@berthbook/domain/schemas/membership';
import { useNavigate } from '@tanstack/react-router';
import { Lock, UserPlus } from 'lucide-react';
import type { ReactElement } from 'react';
import { ApplicantFit } from './ApplicantFit';
import { APPLICATION_BADGES } from './application-text';
import { ApplicationActions } from './ApplicationActions';
import { ApplicationNotes } from './ApplicationNotes';
import { FillJobPrompts } from './FillJobPrompts';

function NonMemberNotice({ membership }: { membership: CompanyMembership }): ReactElement {
  const { id, status, fullName, email } = membership;
  const declineRequests = useDeclineRequests();
  return status === 'pending' ? (
    <EmptyState
      icon={UserPlus}
      title={fullName}
      message={`${email} is not a member yet. Admit them to review their profile, documents and sea time.`}
      action={
        <ActionButton action={declineRequests} input={[id]} variant="secondary" label="Decline request" />
      }
    />
  ) : (
    <EmptyState
      icon={Lock}
      title={fullName}
      message="This seafarer is not a member of your company, so their record is closed."
    />
  );
}

function ApplicationDetail({ application }: { application: CompanyApplication }): ReactElement {
  const { id, jobId, jobTitle, status, profileSnapshotAt, applicant, membership } = application;
  return (
    <>
      <div className="flex items-start justify-between gap-4">
        <div className="min-w-0">
          <Text as="h2" variant="heading">
            {jobTitle}
          </Text>
          <Text variant="detail">Applied {formatTimestamp(profileSnapshotAt)}</Text>
        </div>
        <Badge {...APPLICATION_BADGES[status]} />
      </div>
      <FillJobPrompts jobId={jobId} />
      {applicant?.hasChangedSinceApplying && (
        <Banner severity="warning">
          <b>Changed since applying.</b> You are reading the current record.
        </Banner>
      )}
      {applicant ? (
        <SeafarerRecordView userId={applicant.userId}>
          <ApplicantFit checks={applicant.fit} />
          <ApplicationNotes applicationId={id} />
        </SeafarerRecordView>
      ) : (
        <NonMemberNotice membership={membership} />
      )}
    </>
  );
}

export function ApplicationPanel({ applicationId }: { applicationId: string }): ReactElement {
  const navigate = useNavigate({ from: '/applications' });
  const query = useOpenedApplication(applicationId);
  return (
    <SidePanel
      label="Application"
      actions={query.data && <ApplicationActions applications={[query.data]} />}
      onClose={() => navigate({ search: (search) => ({ ...search, applicationId: undefined }) })}
    >
      <QueryGate query={query}>{(application) => <ApplicationDetail application={application} />}</QueryGate>
    </SidePanel>
  );
}
