import { FILE_KEY_PREFIX } from '@/lib/queries';
import { useSessionScope } from '@/lib/session-context';
import type { ViewableFile } from '@/sync/viewable-file';
import { skipToken, useQuery } from '@tanstack/react-query';

export interface FileState {
  /** A local URI; null until the file is on the device. */
  uri: string | null;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

function useFileState(file: ViewableFile | undefined, variant: 'content' | 'thumbnail'): FileState {
  const { fileCache, outbox } = useSessionScope();

  async function loadUri(viewableFile: ViewableFile): Promise<string | null> {
    if (viewableFile.location === 'server') {
      const { url, thumbnailUrl, contentType } = viewableFile;
      return variant === 'content'
        ? fileCache.loadFileUri(url, contentType)
        : fileCache.loadFileUri(thumbnailUrl);
    }
    // Only the server makes thumbnails of PDF and HEIC files.
    if (variant === 'thumbnail' && viewableFile.contentType !== 'image/jpeg') return null;
    return viewableFile.location === 'draft' ? viewableFile.uri : outbox.findPageUri(viewableFile);
  }

  const { data, error, refetch } = useQuery({
    queryKey: [FILE_KEY_PREFIX, file?.location, file?.id, variant],
    queryFn: file ? () => loadUri(file) : skipToken,
  });
  return { uri: data ?? null, error, refetch };
}

export function useFileContent(file: ViewableFile | undefined): FileState {
  return useFileState(file, 'content');
}

export function useThumbnailUri(file: ViewableFile | undefined): string | null {
  return useFileState(file, 'thumbnail').uri;
}
