import { FormSection } from '@/components/form/FormSection';
import { DocumentCamera } from '@/components/scanner/DocumentCamera';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { FileViewer } from '@/components/viewer/FileViewer';
import type { PagesDraft } from '@/hooks/documents/usePagesDraft';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { PageTile } from './PageTile';

interface PagesSectionProps {
  title: string;
  draft: PagesDraft;
  startsWithCamera: boolean;
}

export function PagesSection({ title, draft, startsWithCamera }: PagesSectionProps): ReactElement {
  const { t } = useTranslation();
  const [isCameraOpen, setIsCameraOpen] = useState(startsWithCamera);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const { pages, pickAction, remainingPageCount } = draft;

  return (
    <FormSection title={t('documents.scanSection')}>
      {pages.length > 0 && (
        <ScrollView horizontal contentContainerClassName="grow gap-2">
          {pages.map((page, index) => (
            <PageTile
              key={page.id}
              page={page}
              index={index}
              draft={draft}
              onOpen={() => setViewedIndex(index)}
            />
          ))}
        </ScrollView>
      )}
      {pickAction.errorMessage ? <Banner severity="error" message={pickAction.errorMessage} /> : null}
      {remainingPageCount > 0 ? (
        <View className="gap-2">
          <Text variant="detail">
            {t(pages.length === 0 ? 'documents.firstPageHint' : 'documents.nextPageHint')}
          </Text>
          <Button
            variant={pages.length === 0 ? 'primary' : 'secondary'}
            icon={Camera}
            label={t('media.camera')}
            onPress={() => setIsCameraOpen(true)}
          />
          <View className="flex-row gap-2">
            <Button
              variant="secondary"
              className="flex-1 px-2"
              icon={Images}
              label={t('media.gallery')}
              onPress={() => pickAction.runAction('gallery')}
            />
            <Button
              variant="secondary"
              className="flex-1 px-2"
              icon={Paperclip}
              label={t('media.files')}
              onPress={() => pickAction.runAction('files')}
            />
          </View>
        </View>
      ) : (
        <Text variant="detail">{t('errors.page_limit')}</Text>
      )}
      {isCameraOpen && (
        <DocumentCamera
          remainingPageCount={remainingPageCount}
          onCapture={draft.addPage}
          onChooseGallery={() => pickAction.runAction('gallery', { onSettled: () => setIsCameraOpen(false) })}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
      {viewedIndex !== null && (
        <FileViewer
          title={title}
          files={pages}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </FormSection>
  );
}
