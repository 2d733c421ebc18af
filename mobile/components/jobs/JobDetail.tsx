import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { NavyBlock } from '@/components/ui/PaletteScope';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { Text } from '@/components/ui/Text';
import { useJobApplication } from '@/hooks/jobs/useApplications';
import type { Job } from '@berthbook/domain/schemas/job';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplicationStatusBadge } from './ApplicationStatusBadge';
import { ApplyBar } from './ApplyBar';
import { FitCard } from './FitCard';
import { JobFacts } from './JobFacts';
import { OfferActions } from './OfferActions';

export function JobDetail({ job, onRefresh }: { job: Job; onRefresh: () => Promise<unknown> }): ReactElement {
  const { t } = useTranslation();
  const application = useJobApplication(job.id);
  return (
    <>
      <ScrollPage onRefresh={onRefresh}>
        <NavyBlock className="gap-2 border-b-4 border-gold p-4">
          <Text variant="label" className="text-gold">
            {job.accountName}
          </Text>
          <Text variant="title" headingLevel={2}>
            {job.title}
          </Text>
          {application && <ApplicationStatusBadge status={application.status} />}
        </NavyBlock>
        {application && <OfferActions application={application} />}
        <JobFacts job={job} />
        {application?.status !== 'accepted' && <FitCard job={job} />}
        {job.description ? (
          <Card title={t('assignments.description')}>
            <Text selectable>{job.description}</Text>
          </Card>
        ) : null}
        <Banner severity="info" message={t('jobs.noFees')} />
      </ScrollPage>
      <ApplyBar job={job} />
    </>
  );
}
