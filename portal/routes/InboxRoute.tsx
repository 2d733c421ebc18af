import { ApprovalGate } from '@/components/company/ApprovalGate';
import { ThreadList } from '@/components/inbox/ThreadList';
import { ThreadPanel } from '@/components/inbox/ThreadPanel';
import { UnacknowledgedList } from '@/components/inbox/UnacknowledgedList';
import { Page } from '@/components/navigation/Page';
import { ButtonLink } from '@/components/ui/Button';
import { FilterButtons } from '@/components/ui/FilterButtons';
import { useSession } from '@/hooks/auth/useSession';
import { useNavigate, useSearch } from '@tanstack/react-router';
import { SquarePen } from 'lucide-react';
import type { ReactElement } from 'react';

const FILTER_OPTIONS = [
  { value: undefined, label: 'All' },
  { value: 'unread', label: 'Unread' },
  { value: 'unacknowledged', label: 'Not acknowledged' },
] as const;

export default function InboxRoute(): ReactElement {
  const { filter, threadId } = useSearch({ from: '/signed-in/inbox' });
  const navigate = useNavigate({ from: '/inbox' });
  const isApproved = useSession().account.status === 'approved';
  return (
    <Page
      title="Inbox"
      action={<ButtonLink to="/members" variant="secondary" icon={SquarePen} label="Write to members" />}
      panel={isApproved && threadId && <ThreadPanel key={threadId} threadId={threadId} />}
    >
      <ApprovalGate>
        <FilterButtons
          label="Show"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={(value) => void navigate({ search: { filter: value } })}
        />
        {filter === 'unacknowledged' ? <UnacknowledgedList /> : <ThreadList filter={filter} />}
      </ApprovalGate>
    </Page>
  );
}
