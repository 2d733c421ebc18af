import { Notice } from '@/components/scanner/Notice';
import { Button } from '@/components/ui/Button';
import { usePalette } from '@/components/ui/PaletteScope';
import { useAction } from '@/hooks/useAction';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { FileState } from '@/hooks/useViewableFile';
import type { ViewableFile } from '@/sync/viewable-file';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { PageViewProps } from './page-view-props';
import { PdfView } from './PdfView';
import { ZoomableImage } from './ZoomableImage';

interface FileContentProps extends Pick<PageViewProps, 'label' | 'onTurnPage'> {
  contentType: ViewableFile['contentType'];
  content: FileState;
}

export function FileContent({
  contentType,
  content: { uri, error, refetch },
  ...pageProps
}: FileContentProps): ReactElement {
  const { t } = useTranslation();
  const { describeError } = useErrorMessage();
  const { gold } = usePalette();
  const [undecodableUri, setUndecodableUri] = useState<string | null>(null);
  const retryAction = useAction(async () => {
    await refetch();
    setUndecodableUri(null);
  });

  if (contentType === 'image/heic')
    return <Notice icon={CloudUpload} title={t('viewer.heicTitle')} message={t('viewer.heicMessage')} />;
  if (uri && uri !== undecodableUri) {
    const PageView = contentType === 'application/pdf' ? PdfView : ZoomableImage;
    return <PageView {...pageProps} uri={uri} onDecodeError={() => setUndecodableUri(uri)} />;
  }
  if (!uri && !error)
    return (
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={gold} style={{ flex: 1 }} />
    );
  return (
    <Notice
      icon={ImageOff}
      title={t('common.loadFailed')}
      message={uri ? t('viewer.decodeFailed') : describeError(error)}
    >
      <Button
        label={t('common.retry')}
        isBusy={retryAction.isRunning}
        onPress={() => retryAction.runAction()}
      />
    </Notice>
  );
}
