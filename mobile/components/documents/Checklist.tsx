import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { CardRow } from '@/components/ui/CardRow';
import { LinkRow } from '@/components/ui/LinkRow';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/profile/useProfile';
import { useToday } from '@/hooks/useToday';
import { buildScanHref } from '@/lib/document-hrefs';
import type { DocumentView } from '@/sync/outbox/document-view';
import type { IsoDate } from '@berthbook/domain/dates/iso-date';
import { buildChecklist, type ChecklistItem } from '@berthbook/domain/rules/document-coverage';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentStatusBadge } from './DocumentStatusBadge';

function ChecklistRow({
  type,
  document,
  today,
}: ChecklistItem<DocumentView> & { today: IsoDate }): ReactElement {
  const { t } = useTranslation();
  return (
    <CardRow href={document ? `/documents/${document.id}` : buildScanHref(type)}>
      <Text variant="strong">{type}</Text>
      {document && document.title !== type && <Text variant="detail">{document.title}</Text>}
      {document ? (
        <DocumentStatusBadge document={document} today={today} />
      ) : (
        <Badge icon={Camera} tone="danger" label={t('checklist.missing')} />
      )}
    </CardRow>
  );
}

export function Checklist({ documents }: { documents: DocumentView[] }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const rank = useProfile().data?.rank;
  const items = buildChecklist(rank ?? '', documents);
  const missingFirst = [...items.filter((item) => !item.document), ...items.filter((item) => item.document)];
  return (
    <ScrollPage>
      <Card title={rank ?? undefined}>
        <Text variant="detail">{t('checklist.introduction')}</Text>
        {!rank && <LinkRow label={t('home.missing.rank')} href="/profile" />}
        {missingFirst.map((item) => (
          <ChecklistRow key={item.type} {...item} today={today} />
        ))}
      </Card>
    </ScrollPage>
  );
}
