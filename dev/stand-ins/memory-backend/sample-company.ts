import { suggestRequirements } from '@berthbook/domain/rules/job-fit';
import { jobFieldsSchema, type Job, type JobFormValues } from '@berthbook/domain/schemas/job';

export const SAMPLE_JOIN_CODE = 'CREW4477';
export const SAMPLE_ACCOUNT = {
  accountId: '00000000-0000-4000-8000-000000000002',
  accountName: 'Sample Shipping',
};

function buildJob(index: number, fields: JobFormValues): Job {
  return {
    ...SAMPLE_ACCOUNT,
    ...jobFieldsSchema.parse({ durationMonths: 6, description: 'A fictional vacancy.', ...fields }),
    id: `00000000-0000-4000-8000-00000000010${index}`,
    requirements: suggestRequirements(fields.rank, fields.vesselType),
    status: 'open',
    postedAt: new Date().toISOString(),
  };
}

export const SAMPLE_JOBS: Job[] = [
  buildJob(1, {
    title: 'Bosun, feeder service',
    rank: 'Bosun',
    vesselType: 'Container Ship',
    isCommunity: true,
  }),
  buildJob(2, { title: 'Chief Officer, crude trade', rank: 'Chief Officer', vesselType: 'VLCC' }),
];
