import { Button } from '@/components/ui/Button';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking, Platform } from 'react-native';
import { Notice } from './Notice';
import type { CameraFailure } from './viewfinder-props';

/** A web page cannot link to the browser's settings. */
const CAN_OPEN_SETTINGS = Platform.OS !== 'web';
const MESSAGE_KEYS = {
  denied: CAN_OPEN_SETTINGS ? 'scanner.deniedMessage' : 'scanner.deniedBrowserMessage',
  unavailable: 'scanner.unavailableMessage',
} as const;

interface CameraFailureNoticeProps {
  failure: CameraFailure;
  onRetry: () => void;
  onChooseGallery: () => void;
}

export function CameraFailureNotice({
  failure,
  onRetry,
  onChooseGallery,
}: CameraFailureNoticeProps): ReactElement {
  const { t } = useTranslation();
  const [hasOpenedSettings, setHasOpenedSettings] = useState(false);

  // Only a return from the settings retries: Android's permission prompt also changes the app state.
  useEffect(() => {
    if (!hasOpenedSettings) return undefined;
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && onRetry());
    return () => subscription.remove();
  }, [hasOpenedSettings, onRetry]);

  async function openSettings(): Promise<void> {
    setHasOpenedSettings(true);
    await Linking.openSettings();
  }

  return (
    <Notice icon={CameraOff} title={t(`scanner.${failure}Title`)} message={t(MESSAGE_KEYS[failure])}>
      {failure === 'denied' && CAN_OPEN_SETTINGS ? (
        <Button label={t('scanner.openSettings')} onPress={openSettings} />
      ) : (
        <Button label={t('common.retry')} onPress={onRetry} />
      )}
      <Button
        variant="secondary"
        icon={Images}
        label={t('scanner.chooseGallery')}
        onPress={onChooseGallery}
      />
    </Notice>
  );
}
