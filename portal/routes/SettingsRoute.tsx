import { Page } from '@/components/navigation/Page';
import { CredentialsCard } from '@/components/settings/CredentialsCard';
import { DailyMailCard } from '@/components/settings/DailyMailCard';
import { EmailConfirmationCard } from '@/components/settings/EmailConfirmationCard';
import type { ReactElement } from 'react';

export default function SettingsRoute(): ReactElement {
  return (
    <Page title="Settings">
      <EmailConfirmationCard />
      <div className="grid gap-4 lg:grid-cols-2">
        <CredentialsCard />
        <DailyMailCard />
      </div>
    </Page>
  );
}
