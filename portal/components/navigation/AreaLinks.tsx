import { useOverview } from '@/hooks/company/useCompany';
import { formatNumber } from '@berthbook/domain/english-format';
import { Link, type LinkProps } from '@tanstack/react-router';
import {
  Briefcase,
  ClipboardList,
  FileClock,
  Inbox,
  LayoutDashboard,
  MailPlus,
  QrCode,
  Settings,
  ShieldCheck,
  Ship,
  UserPlus,
  Users,
  type LucideIcon,
} from 'lucide-react';
import type { ReactElement } from 'react';

interface AreaLinkProps {
  to: LinkProps['to'];
  label: string;
  icon: LucideIcon;
  count?: number;
}

function AreaLink({ to, label, icon: Icon, count = 0 }: AreaLinkProps): ReactElement {
  return (
    <Link
      to={to}
      className="group relative flex items-center gap-1 whitespace-nowrap border-transparent px-2 py-3 font-medium text-muted -outline-offset-2 hover:bg-foreground/5 hover:text-foreground data-[status=active]:border-gold data-[status=active]:bg-foreground/10 data-[status=active]:text-foreground max-xl:flex-col max-xl:text-xs max-md:border-b-4 md:border-l-4 md:max-xl:py-1 xl:gap-3 xl:px-4"
    >
      <Icon size={20} className="group-data-[status=active]:text-gold" />
      {label}
      {count > 0 && (
        <span className="right-4 top-1 ml-auto min-w-5 bg-gold px-1 text-center text-xs font-bold leading-5 text-on-gold max-xl:absolute">
          {formatNumber(count)}
        </span>
      )}
    </Link>
  );
}

function GroupDivider(): ReactElement {
  return <hr className="mx-5 my-1.5 border-foreground/15 max-md:hidden" />;
}

export function AreaLinks(): ReactElement {
  const { data: overview } = useOverview();
  return (
    <nav aria-label="Main" className="flex md:flex-col">
      <AreaLink to="/" label="Overview" icon={LayoutDashboard} />
      <AreaLink to="/inbox" label="Inbox" icon={Inbox} count={overview?.unreadThreadCount} />
      <AreaLink to="/jobs" label="Jobs" icon={Briefcase} />
      <AreaLink
        to="/applications"
        label="Applications"
        icon={ClipboardList}
        count={overview?.newApplicationCount}
      />
      <GroupDivider />
      <AreaLink to="/members" label="Members" icon={Users} />
      <AreaLink to="/expiring" label="Expiring" icon={FileClock} />
      <AreaLink to="/due-off" label="Due off" icon={Ship} />
      <GroupDivider />
      <AreaLink to="/requests" label="Join requests" icon={UserPlus} count={overview?.joinRequestCount} />
      <AreaLink to="/invite-crew" label="Invite crew" icon={MailPlus} />
      <AreaLink to="/join-code" label="Join code" icon={QrCode} />
      <GroupDivider />
      <AreaLink to="/staff" label="Staff" icon={ShieldCheck} />
      <AreaLink to="/settings" label="Settings" icon={Settings} />
    </nav>
  );
}
