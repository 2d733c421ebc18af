import { getDocumentAsync } from 'expo-document-picker';
import {
  CameraType,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { DeviceError, type DeviceErrorCode } from '../device-error';
import type { MediaSource } from './media-service';

const FAILURE_CODES: Record<MediaSource, DeviceErrorCode> = {
  // Before Android 10, launching the camera also requests the storage permission and rejects without it.
  camera: 'camera_denied',
  gallery: 'image_required',
  files: 'file_corrupt',
};

interface PickerResult {
  assets: { uri: string }[] | null;
}

function launchPicker(source: MediaSource, allowsMultiple: boolean): Promise<PickerResult> {
  switch (source) {
    case 'camera':
      return launchCameraAsync({ mediaTypes: ['images'], cameraType: CameraType.front });
    case 'gallery':
      return launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: allowsMultiple,
        orderedSelection: true,
      });
    case 'files':
      // No type filter: it would go by file name, and files are judged by content.
      return getDocumentAsync({ multiple: allowsMultiple, copyToCacheDirectory: true, base64: false });
  }
}

export async function pickFiles(
  source: MediaSource,
  { allowsMultiple }: { allowsMultiple: boolean },
): Promise<string[]> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted)
    throw new DeviceError('camera_denied');
  try {
    const { assets } = await launchPicker(source, allowsMultiple);
    return assets?.map(({ uri }) => uri) ?? [];
  } catch (cause) {
    throw new DeviceError(FAILURE_CODES[source], { cause });
  }
}
