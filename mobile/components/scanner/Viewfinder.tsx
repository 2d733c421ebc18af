import { useIsForeground } from '@/hooks/useIsForeground';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  useCameraPermission,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { ViewfinderProps } from './viewfinder-props';

export function Viewfinder({ isTorchOn, onCameraChange, onFailure }: ViewfinderProps): ReactElement | null {
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  const hasTorch = useCameraDevice('back')?.hasTorch ?? false;
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.HIGHEST_4_3,
    containerFormat: 'jpeg',
    qualityPrioritization: 'quality',
  });
  const isForeground = useIsForeground();
  const [isRunning, setIsRunning] = useState(false);

  useEffect(() => {
    async function ensurePermission(): Promise<void> {
      const isGranted = hasPermission || (canRequestPermission && (await requestPermission()));
      if (!isGranted) onFailure('denied');
    }
    ensurePermission().catch(() => onFailure('unavailable'));
  }, [hasPermission, canRequestPermission, requestPermission, onFailure]);

  useEffect(() => {
    if (!isRunning) return undefined;
    onCameraChange({
      hasTorch,
      capturePhoto: async () =>
        `file://${(await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {})).filePath}`,
    });
    return () => onCameraChange(null);
  }, [isRunning, hasTorch, photoOutput, onCameraChange]);

  function handleError(): void {
    // A running session also reports recoverable errors, such as a superseded torch request.
    if (!isRunning) onFailure('unavailable');
  }

  if (!hasPermission) return null;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="back"
      outputs={[photoOutput]}
      isActive={isForeground}
      resizeMode="cover"
      // The orientation sensor is unreliable while the phone is held flat over a page.
      orientationSource="interface"
      // Android rejects any torch mode until the session runs.
      torchMode={isRunning && hasTorch ? torchMode : undefined}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={handleError}
    />
  );
}
