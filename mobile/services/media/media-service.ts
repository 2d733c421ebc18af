import type { UploadSource } from '@berthbook/client/upload-form';
import type { ImageEdit } from './crop-geometry';

export type MediaSource = 'camera' | 'gallery' | 'files';

export interface LocalFile {
  uri: string;
  /** HEIC occurs only in browsers, which cannot decode it; the server converts it. */
  contentType: 'image/jpeg' | 'image/heic' | 'application/pdf';
  byteSize: number;
}

export interface EncodeOptions {
  maxEdgePixels: number;
  /** Applied before the image is reduced to `maxEdgePixels`. With an edit, the result is always a new file. */
  edit?: ImageEdit;
}

export interface MediaService {
  /** Resolves to the chosen URIs, or to none when the user cancels. Rejects with a `DeviceError`. */
  pickFiles: (source: MediaSource, options: { allowsMultiple: boolean }) => Promise<string[]>;
  /** Compresses an image to JPEG and leaves a PDF unchanged. Rejects with a `DeviceError`. */
  prepareFile: (uri: string, options: EncodeOptions) => Promise<LocalFile>;
  openUploadSource: (file: { uri: string; contentType: string }) => Promise<UploadSource>;
  /** Resolves to the digest in lowercase hexadecimal. */
  computeSha256: (uri: string) => Promise<string>;
  deleteTemporaryFile: (uri: string) => Promise<void>;
  /** Deletes every copy that the camera, the pickers, the encoder and sharing left on the device. */
  deleteTemporaryFiles: () => Promise<void>;
}
