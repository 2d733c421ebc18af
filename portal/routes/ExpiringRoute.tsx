import { ExpiringBoard } from '@/components/boards/ExpiringBoard';
import { MemberListPage } from '@/components/members/MemberListPage';
import type { ReactElement } from 'react';

export default function ExpiringRoute(): ReactElement {
  return (
    <MemberListPage title="Expiring documents">
      <ExpiringBoard />
    </MemberListPage>
  );
}
