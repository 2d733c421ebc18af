import { RowLink, RowSummary } from '@/components/table/RowSummary';
import { Avatar } from '@/components/ui/Avatar';
import type { ReactElement } from 'react';

interface MemberSummaryProps {
  member: { userId: string; fullName: string; photoUrl?: string | null };
  detail: string | null;
}

/** Links its row to the member's record through the `userId` search parameter. */
export function MemberSummary({
  member: { userId, fullName, photoUrl },
  detail,
}: MemberSummaryProps): ReactElement {
  return (
    <RowSummary avatar={<Avatar fullName={fullName} photoUrl={photoUrl} />} detail={detail}>
      <RowLink to="." search={(search) => ({ ...search, userId })}>
        {fullName}
      </RowLink>
    </RowSummary>
  );
}
