import { NewJobButton } from '@/components/jobs/NewJobButton';
import { Page } from '@/components/navigation/Page';
import { Overview } from '@/components/overview/Overview';
import type { ReactElement } from 'react';

export default function OverviewRoute(): ReactElement {
  return (
    <Page title="Overview" action={<NewJobButton />}>
      <Overview />
    </Page>
  );
}
