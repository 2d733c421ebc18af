import { useAssignments } from '@/hooks/assignments/useAssignments';
import { useDocuments } from '@/hooks/documents/useDocuments';
import { useProfile } from '@/hooks/profile/useProfile';
import { useListQuery } from '@/hooks/useListQuery';
import { useToday } from '@/hooks/useToday';
import { useSessionScope } from '@/lib/session-context';
import { toAcceptedBerth } from '@berthbook/domain/rules/accepted-berth';
import { collectFitFacts, createFitChecker } from '@berthbook/domain/rules/job-fit';
import type { FitCheck } from '@berthbook/domain/schemas/fit';
import type { Job } from '@berthbook/domain/schemas/job';
import { useMemo } from 'react';

/** Computed on the device, with the function that the company's search uses. Undefined until the record is known. */
export function useJobFit(job: Job): FitCheck[] | undefined {
  const today = useToday();
  const profile = useProfile().data;
  const documents = useDocuments().data;
  const assignments = useAssignments().data;
  const applications = useListQuery(useSessionScope().queries.applications).data;

  return useMemo(() => {
    if (!profile || !documents || !assignments || !applications) return undefined;
    const acceptedBerths = applications
      .filter(
        ({ status, jobId, jobTerms }) =>
          status === 'accepted' && jobId !== job.id && jobTerms.accountId === job.accountId,
      )
      .map((application) => toAcceptedBerth(application, assignments));
    const facts = collectFitFacts(
      { availableFrom: profile.availableFrom, documents, assignments, acceptedBerths },
      job,
      today,
    );
    return createFitChecker(job, today)(facts);
  }, [job, today, profile, documents, assignments, applications]);
}
