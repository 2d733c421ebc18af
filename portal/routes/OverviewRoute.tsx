import { NewJobButton } from '@/components/jobs/NewJobButton';
import { Page } from '@/components/navigation/Page';
import { Overview } from '@/components/overview/Overview';
import { EmailConfirmationCard } from '@/components/settings/EmailConfirmationCard';
import type { ReactElement } from 'react';

export default function OverviewRoute(): ReactElement {
  return (
    <Page title="Overview" action={<NewJobButton />}>
      <EmailConfirmationCard />
      <Overview />
    </Page>
  );
}
