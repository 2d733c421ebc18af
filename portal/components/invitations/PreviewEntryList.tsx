import { Badge, type BadgeProps } from '@/components/ui/Badge';
import type { CrewInvitationPreview } from '@berthbook/domain/schemas/crew-invitation';
import { Check, Copy, MailCheck, TriangleAlert, UserCheck } from 'lucide-react';
import type { ReactElement } from 'react';

type PreviewEntry = CrewInvitationPreview['entries'][number];

/** In display order: the entries that need attention come first. */
const STATUS_BADGES: Record<PreviewEntry['status'], BadgeProps> = {
  invalid: { label: 'Not an address', icon: TriangleAlert, tone: 'danger' },
  repeated: { label: 'Repeated', icon: Copy, tone: 'warning' },
  member: { label: 'Already a member', icon: UserCheck, tone: 'muted' },
  invited: { label: 'Already invited', icon: MailCheck, tone: 'muted' },
  new: { label: 'Ready', icon: Check, tone: 'success' },
};

export function PreviewEntryList({ entries }: { entries: PreviewEntry[] }): ReactElement {
  return (
    <ul aria-label="Preview" tabIndex={0} className="max-h-64 divide-y overflow-y-auto border empty:hidden">
      {Object.entries(STATUS_BADGES).flatMap(([status, badge]) =>
        entries
          .filter((entry) => entry.status === status)
          .map(({ email, text }, index) => (
            <li key={`${status}:${index}`} className="flex items-center justify-between gap-3 px-3 py-2">
              <bdi className="min-w-0 [overflow-wrap:anywhere]">{email ?? text}</bdi>
              <Badge {...badge} />
            </li>
          )),
      )}
    </ul>
  );
}
