import { DueOffBoard } from '@/components/boards/DueOffBoard';
import { MemberListPage } from '@/components/members/MemberListPage';
import type { ReactElement } from 'react';

export default function DueOffRoute(): ReactElement {
  return (
    <MemberListPage title="Due off">
      <DueOffBoard />
    </MemberListPage>
  );
}
