import { useAction, type Action } from '@/hooks/useAction';
import { useSessionScope } from '@/lib/session-context';
import type { ImageEdit } from '@/services/media/crop-geometry';
import type { LocalFile } from '@/services/media/media-service';
import { IMAGE_ENCODING } from '@berthbook/domain/limits';
import { useEffect, useState } from 'react';

export interface ReviewResult {
  uri: string;
  edit: ImageEdit;
  isLastPage: boolean;
}

export interface CameraCallbacks {
  onCapture: (file: LocalFile) => void;
  onClose: () => void;
}

interface DocumentCameraState {
  /** The full-resolution photo under review; null while the viewfinder shows. */
  photoUri: string | null;
  addedPageCount: number;
  /** Takes the viewfinder's capture function, which resolves to the photo's URI. */
  captureAction: Action<() => Promise<string>>;
  acceptAction: Action<ReviewResult>;
  discardPhoto: () => void;
}

export function useDocumentCamera({ onCapture, onClose }: CameraCallbacks): DocumentCameraState {
  const { media, haptics } = useSessionScope().device;
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const [submittedUri, setSubmittedUri] = useState<string | null>(null);
  const [addedPageCount, setAddedPageCount] = useState(0);

  useEffect(() => {
    if (!photoUri) return undefined;
    return () => void media.deleteTemporaryFile(photoUri);
  }, [media, photoUri]);

  const captureAction = useAction(async (capturePhoto: () => Promise<string>) => {
    const uri = await capturePhoto();
    // Played after the exposure, which the vibration would blur.
    haptics.playLightImpact();
    setPhotoUri(uri);
  });

  const acceptAction = useAction(async ({ uri, edit, isLastPage }: ReviewResult) => {
    setSubmittedUri(uri);
    onCapture(await media.prepareFile(uri, { maxEdgePixels: IMAGE_ENCODING.maxEdgePixels, edit }));
    if (isLastPage) return onClose();
    setAddedPageCount((count) => count + 1);
    setPhotoUri(null);
  });

  return {
    photoUri,
    addedPageCount,
    captureAction,
    // A retaken photo does not inherit the error of the previous one.
    acceptAction: submittedUri === photoUri ? acceptAction : { ...acceptAction, errorMessage: null },
    discardPhoto: () => setPhotoUri(null),
  };
}
