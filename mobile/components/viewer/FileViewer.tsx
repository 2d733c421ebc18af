import { NavyModal } from '@/components/scanner/NavyModal';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFileContent } from '@/hooks/useViewableFile';
import { useShareAction } from '@/hooks/viewer/useShareAction';
import type { ViewableFile } from '@/sync/viewable-file';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FileContent } from './FileContent';

interface FileViewerProps {
  title: string;
  files: ViewableFile[];
  initialIndex: number;
  onClose: () => void;
}

export function FileViewer({ title, files, initialIndex, onClose }: FileViewerProps): ReactElement | null {
  const { t } = useTranslation();
  const [requestedIndex, setRequestedIndex] = useState(initialIndex);
  // A swipe can pass either end, and a sync can shorten `files` while the viewer is open.
  const index = Math.max(0, Math.min(requestedIndex, files.length - 1));
  const file = files[index];
  const content = useFileContent(file);
  const shareAction = useShareAction();
  if (!file) return null;

  const { uri } = content;
  const hasPages = files.length > 1;
  const position = t('viewer.position', { number: index + 1, total: files.length });
  const baseName = hasPages ? t('viewer.pageFileName', { title, number: index + 1 }) : title;
  const turnPage = (offset: number): void => setRequestedIndex(index + offset);

  return (
    <NavyModal
      title={title}
      onClose={onClose}
      action={
        <IconButton
          icon={Share}
          label={t('viewer.share')}
          disabled={!uri}
          onPress={() => uri && shareAction.runAction({ uri, baseName, contentType: file.contentType })}
        />
      }
    >
      {shareAction.errorMessage ? <Banner severity="error" message={shareAction.errorMessage} /> : null}
      <View className="flex-1 overflow-hidden bg-page">
        <FileContent
          key={file.id}
          contentType={file.contentType}
          content={content}
          label={position}
          onTurnPage={turnPage}
        />
      </View>
      {hasPages && (
        <View className="w-full max-w-column flex-row items-center gap-3 self-center px-4 py-3">
          <IconButton
            icon={ChevronLeft}
            label={t('viewer.previous')}
            disabled={index === 0}
            className="w-14 border border-outline"
            onPress={() => turnPage(-1)}
          />
          <Text variant="strong" aria-live="polite" className="flex-1 text-center">
            {position}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={t('viewer.next')}
            disabled={index === files.length - 1}
            className="w-14 border border-outline"
            onPress={() => turnPage(1)}
          />
        </View>
      )}
    </NavyModal>
  );
}
