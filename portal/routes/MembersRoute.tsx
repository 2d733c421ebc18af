import { ExportMembersButton } from '@/components/members/ExportMembersButton';
import { MemberFilters } from '@/components/members/MemberFilters';
import { MemberListPage } from '@/components/members/MemberListPage';
import { MemberTable } from '@/components/members/MemberTable';
import type { ReactElement } from 'react';

export default function MembersRoute(): ReactElement {
  return (
    <MemberListPage title="Members" action={<ExportMembersButton />}>
      <MemberFilters />
      <MemberTable />
    </MemberListPage>
  );
}
