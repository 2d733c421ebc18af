import { useSchemaForm, type SchemaForm } from '@/hooks/form/useSchemaForm';
import { useUnsavedChangesGuard } from '@/hooks/form/useUnsavedChangesGuard';
import { useFeedback } from '@/hooks/useFeedback';
import { useSessionScope } from '@/lib/session-scope';
import { hasErrorCode } from '@berthbook/client/api-error';
import { suggestRequirements } from '@berthbook/domain/rules/job-fit';
import {
  jobFieldsSchema,
  type CompanyJob,
  type JobFields,
  type JobFormValues,
} from '@berthbook/domain/schemas/job';
import { useNavigate } from '@tanstack/react-router';
import { useRef, useState } from 'react';
import { useSuggestedRequirements } from './useSuggestedRequirements';

const EMPTY_JOB: Required<JobFormValues> = {
  title: '',
  rank: '',
  vesselType: '',
  vesselName: '',
  flag: '',
  joiningDate: '',
  joiningPort: '',
  durationMonths: '',
  monthlyPay: '',
  payCurrency: 'USD',
  description: '',
  isCommunity: false,
  requirements: suggestRequirements('', ''),
};

export interface JobFormOptions {
  /** The job to update. Without it, saving creates a job. */
  editedJob?: CompanyJob;
  /** The job whose values the form starts with. */
  sourceJob?: CompanyJob;
}

export function useJobForm({
  editedJob,
  sourceJob = editedJob,
}: JobFormOptions): SchemaForm<JobFormValues, JobFields> {
  const { api, queries, queryClient } = useSessionScope();
  const { showDialog, showToast } = useFeedback();
  const navigate = useNavigate();
  // A stable id makes a retry after a lost response idempotent.
  const [jobId] = useState(() => editedJob?.id ?? crypto.randomUUID());
  const baseUpdatedAtRef = useRef(editedJob?.updatedAt);
  const { form, submission } = useSchemaForm(jobFieldsSchema, sourceJob ?? EMPTY_JOB, submitJob);
  useSuggestedRequirements(form);
  useUnsavedChangesGuard(form.formState.isDirty);

  async function showSavedJob(job: CompanyJob): Promise<void> {
    queryClient.setQueryData(queries.getJob(jobId).queryKey, job);
    void queryClient.invalidateQueries();
    showToast('Job saved');
    await navigate({
      to: '/jobs',
      search: { status: job.status, jobId },
      replace: true,
      ignoreBlocker: true,
    });
  }

  async function resolveConflict(fields: JobFields): Promise<void> {
    const choice = await showDialog({
      title: 'This job has changed',
      message: 'Another version was saved while you were editing. Which one do you want to keep?',
      confirmLabel: 'Save my version',
      alternativeLabel: 'Load the other',
      cancelLabel: 'Keep editing',
    });
    if (choice === 'confirm') await showSavedJob(await api.updateJob(jobId, fields));
    if (choice === 'alternative') {
      const latestJob = await api.getJob(jobId);
      baseUpdatedAtRef.current = latestJob.updatedAt;
      form.reset(latestJob);
    }
  }

  function saveJob(fields: JobFields): Promise<CompanyJob> {
    const updatedAt = baseUpdatedAtRef.current;
    return updatedAt
      ? api.updateJob(jobId, { ...fields, updatedAt })
      : api.createJob({ ...fields, id: jobId });
  }

  async function submitJob(fields: JobFields): Promise<void> {
    try {
      await showSavedJob(await saveJob(fields));
    } catch (error) {
      if (!hasErrorCode(error, 'stale_update', 'id_conflict')) throw error;
      await resolveConflict(fields);
    }
  }

  return { form, submission };
}
