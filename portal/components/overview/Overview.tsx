import { FillJobPrompts } from '@/components/applications/FillJobPrompts';
import { QueryGate } from '@/components/ui/QueryGate';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/auth/useSession';
import { useOverview } from '@/hooks/company/useCompany';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@berthbook/domain/dates/date-text';
import { joinDetails } from '@berthbook/domain/english-format';
import { Briefcase, ClipboardList, Inbox, UserPlus, Users } from 'lucide-react';
import type { ReactElement } from 'react';
import { CountTile } from './CountTile';
import { JoinRequestsCard, NewApplicationsCard, OpenJobsCard } from './WorkCards';

export function Overview(): ReactElement {
  const { user, account } = useSession();
  const query = useOverview();
  const today = useToday();
  return (
    <>
      <div className="space-y-1">
        <Text variant="label">{joinDetails(formatDate(today), account.name)}</Text>
        <Text variant="heading">Welcome, {user.fullName}</Text>
      </div>
      <QueryGate query={query}>
        {(overview) => (
          <div className="grid grid-cols-2 gap-4 lg:grid-cols-5">
            <CountTile
              to="/applications"
              search={{ status: 'submitted' }}
              label="New applications"
              icon={ClipboardList}
              count={overview.newApplicationCount}
              isFeatured
            />
            <CountTile
              to="/inbox"
              search={{ filter: 'unread' }}
              label="Unread in inbox"
              icon={Inbox}
              count={overview.unreadThreadCount}
            />
            <CountTile
              to="/requests"
              label="Join requests"
              icon={UserPlus}
              count={overview.joinRequestCount}
            />
            <CountTile to="/jobs" label="Open jobs" icon={Briefcase} count={overview.openJobCount} />
            <CountTile to="/members" label="Members" icon={Users} count={overview.memberCount} />
          </div>
        )}
      </QueryGate>
      {account.status === 'approved' && (
        <>
          <FillJobPrompts />
          <div className="grid gap-4 lg:grid-cols-2">
            <NewApplicationsCard />
            <JoinRequestsCard />
          </div>
        </>
      )}
      <OpenJobsCard />
    </>
  );
}
