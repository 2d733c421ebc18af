import { Badge } from '@/components/ui/Badge';
import { Globe, Users } from 'lucide-react';
import type { ReactElement } from 'react';

export function AudienceBadge({ isCommunity }: { isCommunity: boolean }): ReactElement {
  return isCommunity ? (
    <Badge label="Community" icon={Globe} tone="link" />
  ) : (
    <Badge label="Members" icon={Users} tone="muted" />
  );
}
