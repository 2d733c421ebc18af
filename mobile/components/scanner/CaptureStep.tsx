import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { createSpaceKeyProps } from '@/components/ui/space-key';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Action } from '@/hooks/useAction';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CameraFailureNotice } from './CameraFailureNotice';
import { CornerBrackets } from './CornerBrackets';
import { StepLayout } from './StepLayout';
import { Viewfinder } from './Viewfinder';
import type { CameraFailure, RunningCamera } from './viewfinder-props';

interface CaptureStepProps {
  addedPageCount: number;
  captureAction: Action<RunningCamera['capturePhoto']>;
  isTorchOn: boolean;
  onToggleTorch: () => void;
  onChooseGallery: () => void;
}

export function CaptureStep({
  addedPageCount,
  captureAction,
  isTorchOn,
  onToggleTorch,
  onChooseGallery,
}: CaptureStepProps): ReactElement {
  const { t } = useTranslation();
  const [camera, setCamera] = useState<RunningCamera | null>(null);
  const [failure, setFailure] = useState<CameraFailure | null>(null);

  if (failure)
    return (
      <CameraFailureNotice
        failure={failure}
        onRetry={() => setFailure(null)}
        onChooseGallery={onChooseGallery}
      />
    );

  const preview = (
    <View className="flex-1 overflow-hidden bg-scrim">
      <Viewfinder isTorchOn={isTorchOn} onCameraChange={setCamera} onFailure={setFailure} />
      <View className="m-7 flex-1" style={{ pointerEvents: 'none' }}>
        <CornerBrackets className="h-12 w-12" />
      </View>
    </View>
  );
  return (
    <StepLayout preview={preview}>
      {captureAction.errorMessage ? <Banner severity="error" message={captureAction.errorMessage} /> : null}
      <Text variant="detail" aria-live="polite" className="text-center">
        {addedPageCount > 0 ? t('scanner.pagesAdded', { count: addedPageCount }) : t('scanner.hint')}
      </Text>
      <View className="flex-row items-center justify-around py-2">
        <IconButton
          icon={Images}
          label={t('scanner.chooseGallery')}
          className="h-14 w-14 border border-outline"
          onPress={onChooseGallery}
        />
        <Touchable
          aria-label={t('scanner.takePhoto')}
          disabled={!camera || captureAction.isRunning}
          className="h-20 w-20 rounded-full border-4 border-foreground p-1"
          onPress={() => camera && captureAction.runAction(camera.capturePhoto)}
        >
          <View className="flex-1 rounded-full bg-gold" />
        </Touchable>
        <View className="w-14">
          {camera?.hasTorch && (
            <IconButton
              icon={Flashlight}
              label={t('scanner.torch')}
              role="checkbox"
              aria-checked={isTorchOn}
              isPrimary={isTorchOn}
              className="h-14 w-14 border border-outline"
              onPress={onToggleTorch}
              {...createSpaceKeyProps(onToggleTorch)}
            />
          )}
        </View>
      </View>
    </StepLayout>
  );
}
