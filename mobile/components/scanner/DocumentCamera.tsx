import { Button } from '@/components/ui/Button';
import { useDocumentCamera, type CameraCallbacks } from '@/hooks/scanner/useDocumentCamera';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CaptureStep } from './CaptureStep';
import { NavyModal } from './NavyModal';
import { ReviewStep } from './ReviewStep';

interface DocumentCameraProps extends CameraCallbacks {
  /** How many more pages the document can take. The caller lowers it after each `onCapture`. */
  remainingPageCount: number;
  /** Called with the modal still open, because iOS drops a picker that is presented during a dismissal. */
  onChooseGallery: () => void;
}

export function DocumentCamera({
  remainingPageCount,
  onCapture,
  onChooseGallery,
  onClose,
}: DocumentCameraProps): ReactElement {
  const { t } = useTranslation();
  const { photoUri, addedPageCount, captureAction, acceptAction, discardPhoto } = useDocumentCamera({
    onCapture,
    onClose,
  });
  const [isTorchOn, setIsTorchOn] = useState(false);
  const canFinish = addedPageCount > 0 && !photoUri;

  function handleClose(): void {
    // Closing deletes the photo, which the encoder is still reading.
    if (!acceptAction.isRunning) onClose();
  }

  return (
    <NavyModal
      title={t(photoUri ? 'scanner.reviewTitle' : 'scanner.title')}
      action={canFinish && <Button label={t('common.done')} className="min-h-11" onPress={onClose} />}
      onClose={handleClose}
    >
      {photoUri ? (
        <ReviewStep
          uri={photoUri}
          canAddPage={remainingPageCount > 1}
          acceptAction={acceptAction}
          onRetake={discardPhoto}
        />
      ) : (
        <CaptureStep
          addedPageCount={addedPageCount}
          captureAction={captureAction}
          isTorchOn={isTorchOn}
          onToggleTorch={() => setIsTorchOn(!isTorchOn)}
          onChooseGallery={onChooseGallery}
        />
      )}
    </NavyModal>
  );
}
