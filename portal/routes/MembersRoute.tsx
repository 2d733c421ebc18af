import { ApprovalGate } from '@/components/company/ApprovalGate';
import { MemberPanel } from '@/components/members/MemberPanel';
import { MemberTable } from '@/components/members/MemberTable';
import { Page } from '@/components/navigation/Page';
import { useSearch } from '@tanstack/react-router';
import type { ReactElement } from 'react';

export default function MembersRoute(): ReactElement {
  const { userId } = useSearch({ from: '/signed-in/members' });
  return (
    <Page title="Members" panel={userId && <MemberPanel key={userId} userId={userId} />}>
      <ApprovalGate>
        <MemberTable />
      </ApprovalGate>
    </Page>
  );
}
