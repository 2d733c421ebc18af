import { Badge, type BadgeStyle } from '@/components/ui/Badge';
import type { DocumentView, SyncState } from '@/sync/outbox/document-view';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const STATE_STYLES: Record<SyncState, BadgeStyle> = {
  local: { icon: Smartphone, tone: 'muted' },
  uploading: { icon: CloudUpload, tone: 'link' },
  synced: { icon: CloudCheck, tone: 'success' },
  failed: { icon: CloudAlert, tone: 'danger' },
};

export function SyncStateBadge({ document }: { document: DocumentView }): ReactElement {
  const { t } = useTranslation();
  const { syncState, activity } = document;
  const percent = activity?.kind === 'sending' ? Math.floor(activity.progress * 100) : 0;
  return <Badge {...STATE_STYLES[syncState]} label={t(`sync.states.${syncState}`, { percent })} />;
}
