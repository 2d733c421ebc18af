import { useAction, type Action } from '@/hooks/useAction';
import { useFileUri } from '@/hooks/useFileUri';
import { updateCachedData } from '@/lib/cache-updates';
import { useSessionScope } from '@/lib/session-context';
import { DeviceError } from '@/services/device-error';
import type { LocalFile, MediaSource } from '@/services/media/media-service';
import { IMAGE_ENCODING } from '@berthbook/domain/limits';
import { useState } from 'react';

export interface PhotoDraft {
  previewUri: string | null;
  hasPhoto: boolean;
  hasChanges: boolean;
  pickAction: Action<MediaSource>;
  removePhoto: () => void;
  savePhoto: () => Promise<void>;
}

/** The profile photo as edited. It stays on the device until `savePhoto`. */
export function usePhotoDraft(photoUrl: string | null): PhotoDraft {
  const { api, device, queryClient, queries } = useSessionScope();
  // A change with a null `file` removes the photo.
  const [change, setChange] = useState<{ file: LocalFile | null } | null>(null);
  const savedUri = useFileUri(photoUrl);

  const pickAction = useAction(async (source: MediaSource) => {
    const [uri] = await device.media.pickFiles(source, { allowsMultiple: false });
    if (!uri) return;
    const file = await device.media.prepareFile(uri, { maxEdgePixels: IMAGE_ENCODING.photoEdgePixels });
    if (file.contentType === 'application/pdf') throw new DeviceError('image_required');
    setChange({ file });
  });

  async function savePhoto(): Promise<void> {
    if (!change) return;
    const profile = change.file
      ? await api.uploadPhoto(await device.media.openUploadSource(change.file))
      : await api.deletePhoto();
    updateCachedData(queryClient, queries.profile, () => profile);
    setChange((latestChange) => (latestChange === change ? null : latestChange));
  }

  const pickedUri = change?.file?.contentType === 'image/jpeg' ? change.file.uri : null;
  return {
    previewUri: change ? pickedUri : savedUri,
    hasPhoto: (change ? change.file : photoUrl) !== null,
    hasChanges: change !== null,
    pickAction,
    removePhoto: () => setChange(photoUrl ? { file: null } : null),
    savePhoto,
  };
}
