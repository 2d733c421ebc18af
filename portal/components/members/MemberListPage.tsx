import { ApprovalGate } from '@/components/company/ApprovalGate';
import { Page } from '@/components/navigation/Page';
import { useSearch } from '@tanstack/react-router';
import type { ComponentProps, ReactElement } from 'react';
import { MemberPanel } from './MemberPanel';

/** Shows the record that the `userId` search parameter names beside `children`. */
export function MemberListPage({
  children,
  ...pageProps
}: Omit<ComponentProps<typeof Page>, 'panel'>): ReactElement {
  const { userId } = useSearch({ strict: false });
  return (
    <Page {...pageProps} panel={userId && <MemberPanel key={userId} userId={userId} />}>
      <ApprovalGate>{children}</ApprovalGate>
    </Page>
  );
}
