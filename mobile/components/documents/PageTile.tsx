import { IconButton } from '@/components/ui/IconButton';
import { mergeClasses } from '@/components/ui/merge-classes';
import { NavyBlock } from '@/components/ui/PaletteScope';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { PagesDraft } from '@/hooks/documents/usePagesDraft';
import { useThumbnailUri } from '@/hooks/useViewableFile';
import type { ViewableFile } from '@/sync/viewable-file';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface PageTileProps {
  page: ViewableFile;
  index: number;
  draft: PagesDraft;
  onOpen: () => void;
}

export function PageTile({ page, index, draft, onOpen }: PageTileProps): ReactElement {
  const { t } = useTranslation();
  const number = index + 1;
  const isOnlyPage = draft.pages.length === 1;
  return (
    <View className={mergeClasses('border border-hairline', isOnlyPage ? 'grow' : 'w-36')}>
      <Touchable aria-label={t('documents.page', { number })} onPress={onOpen}>
        <Picture
          uri={useThumbnailUri(page)}
          label=""
          placeholderIcon={FileText}
          contentFit="contain"
          className={isOnlyPage ? 'h-52' : 'h-36'}
        />
        <NavyBlock className="absolute left-0 top-0 px-2 py-1">
          <Text variant="label" className="text-foreground">
            {page.contentType === 'application/pdf' ? `${number} · PDF` : number}
          </Text>
        </NavyBlock>
      </Touchable>
      <View className="flex-row justify-center border-t border-hairline">
        {!isOnlyPage && (
          <IconButton
            icon={ChevronLeft}
            label={t('documents.movePageEarlier', { number })}
            disabled={index === 0}
            onPress={() => draft.movePage(page.id, -1)}
          />
        )}
        <IconButton
          icon={Trash}
          label={t('documents.removePage', { number })}
          onPress={() => draft.removePage(page.id)}
        />
        {!isOnlyPage && (
          <IconButton
            icon={ChevronRight}
            label={t('documents.movePageLater', { number })}
            disabled={number === draft.pages.length}
            onPress={() => draft.movePage(page.id, 1)}
          />
        )}
      </View>
    </View>
  );
}
