import { BerthSummary } from '@/components/candidates/BerthSummary';
import { CandidateTable } from '@/components/candidates/CandidateTable';
import { ApprovalGate } from '@/components/company/ApprovalGate';
import { FitList } from '@/components/fit/FitList';
import { MemberPanel } from '@/components/members/MemberPanel';
import { Page } from '@/components/navigation/Page';
import { ButtonLink } from '@/components/ui/Button';
import { PanelSection } from '@/components/ui/PanelSection';
import { QueryGate } from '@/components/ui/QueryGate';
import { useCandidates } from '@/hooks/candidates/useCandidates';
import { useJob } from '@/hooks/jobs/useJobs';
import { useParams, useSearch } from '@tanstack/react-router';
import { ClipboardList } from 'lucide-react';
import type { ReactElement } from 'react';

export default function FindCrewRoute(): ReactElement {
  const { jobId } = useParams({ from: '/signed-in/jobs/$jobId/crew' });
  const { userId } = useSearch({ from: '/signed-in/jobs/$jobId/crew' });
  const jobQuery = useJob(jobId);
  const list = useCandidates(jobId);
  const gaps = list.data?.find((candidate) => candidate.userId === userId)?.gaps ?? [];
  return (
    <Page
      title="Find crew"
      action={
        <ButtonLink
          to="/applications"
          search={{ jobId }}
          variant="secondary"
          icon={ClipboardList}
          label="See applications"
        />
      }
      panel={
        userId && (
          <MemberPanel key={userId} userId={userId}>
            {gaps.length > 0 && (
              <PanelSection title="Gaps for this job">
                <FitList checks={gaps} />
              </PanelSection>
            )}
          </MemberPanel>
        )
      }
    >
      <ApprovalGate>
        <QueryGate query={jobQuery}>
          {(job) => (
            <>
              <BerthSummary job={job} list={list} />
              <CandidateTable job={job} list={list} openUserId={userId} />
            </>
          )}
        </QueryGate>
      </ApprovalGate>
    </Page>
  );
}
