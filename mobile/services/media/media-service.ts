import type { UploadSource } from '@berthbook/client/upload-form';

export type MediaSource = 'camera' | 'gallery' | 'files';

export interface LocalFile {
  uri: string;
  /** HEIC occurs only in browsers, which cannot decode it; the server converts it. */
  contentType: 'image/jpeg' | 'image/heic' | 'application/pdf';
  byteSize: number;
}

export interface EncodeOptions {
  maxEdgePixels: number;
}

export interface MediaService {
  /** Resolves to the chosen URIs, or to none when the user cancels. Rejects with a `DeviceError`. */
  pickFiles: (source: MediaSource, options: { allowsMultiple: boolean }) => Promise<string[]>;
  /** Compresses an image to JPEG and leaves a PDF unchanged. Rejects with a `DeviceError`. */
  prepareFile: (uri: string, options: EncodeOptions) => Promise<LocalFile>;
  openUploadSource: (file: Pick<LocalFile, 'uri' | 'contentType'>) => Promise<UploadSource>;
}
