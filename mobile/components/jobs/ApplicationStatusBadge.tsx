import { Badge, type BadgeStyle } from '@/components/ui/Badge';
import type { ApplicationStatus } from '@berthbook/domain/rules/application-steps';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Eye from 'lucide-react-native/icons/eye';
import Handshake from 'lucide-react-native/icons/handshake';
import Send from 'lucide-react-native/icons/send';
import Star from 'lucide-react-native/icons/star';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const STATUS_STYLES: Record<ApplicationStatus, BadgeStyle> = {
  submitted: { icon: Send, tone: 'link' },
  viewed: { icon: Eye, tone: 'link' },
  shortlisted: { icon: Star, tone: 'success' },
  offered: { icon: Handshake, tone: 'on-gold' },
  accepted: { icon: CheckCheck, tone: 'success' },
  rejected: { icon: X, tone: 'danger' },
  withdrawn: { icon: Undo2, tone: 'muted' },
};

export function ApplicationStatusBadge({ status }: { status: ApplicationStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge {...STATUS_STYLES[status]} label={t(`applications.status.${status}`, status)} />;
}
