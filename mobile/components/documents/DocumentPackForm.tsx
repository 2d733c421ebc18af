import { ActionButton } from '@/components/ui/ActionButton';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { RecordList } from '@/components/ui/RecordList';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/profile/useProfile';
import { useShareDownload } from '@/hooks/useShareDownload';
import type { DocumentView } from '@/sync/outbox/document-view';
import { sortByCategory } from '@berthbook/domain/rules/document-list';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function DocumentPackForm({ documents }: { documents: DocumentView[] }): ReactElement {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const sortedDocuments = sortByCategory(documents);
  // The server makes the pack, so it would lack the changes of an unsynced document.
  const syncedIds = sortedDocuments.filter(({ syncState }) => syncState === 'synced').map(({ id }) => id);
  const packIds = syncedIds.filter((id) => selectedIds.includes(id));
  const shareAction = useShareDownload(`${useProfile().data?.fullName ?? ''} documents.pdf`, (api) =>
    api.downloadDocumentPack(packIds),
  );

  const header = (
    <>
      <Text variant="detail">{t('printouts.packIntroduction')}</Text>
      <Checkbox
        label={t('printouts.selectAll')}
        isChecked={packIds.length > 0 && packIds.length === syncedIds.length}
        onChange={(isChecked) => setSelectedIds(isChecked ? syncedIds : [])}
      />
    </>
  );
  return (
    <>
      <RecordList
        items={sortedDocuments}
        header={header}
        emptyState={<Button label={t('documents.addFirst')} href="/documents/new" />}
        renderItem={({ id, title, pages, syncState }) => (
          <Card className="-mb-2 px-3 py-0">
            <Checkbox
              label={title}
              hint={
                syncState === 'synced'
                  ? t('printouts.pageCount', { total: pages.length })
                  : t('printouts.notSynced')
              }
              disabled={syncState !== 'synced'}
              isChecked={packIds.includes(id)}
              onChange={(isChecked) =>
                setSelectedIds(isChecked ? [...packIds, id] : packIds.filter((otherId) => otherId !== id))
              }
            />
          </Card>
        )}
      />
      <BottomBar>
        <ActionButton
          className="min-h-14"
          icon={Share}
          label={t('printouts.sharePack')}
          disabled={packIds.length === 0}
          action={shareAction}
        />
      </BottomBar>
    </>
  );
}
