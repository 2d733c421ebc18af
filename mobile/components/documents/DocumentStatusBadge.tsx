import { Badge, type BadgeStyle } from '@/components/ui/Badge';
import type { IsoDate } from '@berthbook/domain/dates/iso-date';
import { getDocumentStatus, type DocumentStatus, type Expiry } from '@berthbook/domain/rules/document-status';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const STATUS_STYLES: Record<DocumentStatus, BadgeStyle> = {
  valid: { icon: Check, tone: 'success' },
  expiring: { icon: Clock, tone: 'warning' },
  expired: { icon: TriangleAlert, tone: 'danger' },
};

export function DocumentStatusBadge({ document, today }: { document: Expiry; today: IsoDate }): ReactElement {
  const { t } = useTranslation();
  const status = getDocumentStatus(document, today);
  return <Badge {...STATUS_STYLES[status]} label={t(`documents.status.${status}`)} />;
}
