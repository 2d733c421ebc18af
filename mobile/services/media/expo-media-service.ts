import { LIMITS } from '@berthbook/domain/limits';
import { filetypemime, register } from 'magic-bytes.js';
import { DeviceError } from '../device-error';
import { computeSha256, getFileSize, openUploadSource, readFileBytes, readFileHead } from './file-access';
import { pickFiles } from './file-picker';
import { isJpegWithinEdgeLimit, isTruncatedImage } from './image-structure';
import { CAN_DECODE_HEIC, encodeJpeg } from './jpeg-encoder';
import type { EncodeOptions, LocalFile, MediaService } from './media-service';
import { deleteTemporaryFile, deleteTemporaryFiles } from './temporary-files';

const SIGNATURE_BYTE_COUNT = 64;
const HEIC_TYPES = ['image/heic', 'image/heif'];
const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', ...HEIC_TYPES];

// The bytes of `ftypheix` at offset 4 mark a 10-bit (HDR) HEIC, for which the library has no signature.
register('heif', ['0x66', '0x74', '0x79', '0x70', '0x68', '0x65', '0x69', '0x78'], { mime: 'image/heic' }, 4);

async function measureFile(uri: string, contentType: LocalFile['contentType']): Promise<LocalFile> {
  const byteSize = await getFileSize(uri);
  if (byteSize > LIMITS.fileBytes) throw new DeviceError('file_too_large');
  return { uri, contentType, byteSize };
}

async function prepareFile(uri: string, options: EncodeOptions): Promise<LocalFile> {
  const detectedTypes = filetypemime(await readFileHead(uri, SIGNATURE_BYTE_COUNT));
  if (detectedTypes.includes('application/pdf')) return measureFile(uri, 'application/pdf');

  const imageType = detectedTypes.find((type) => IMAGE_TYPES.includes(type));
  if (!imageType) throw new DeviceError('file_type_unsupported');
  if (HEIC_TYPES.includes(imageType) && !CAN_DECODE_HEIC) return measureFile(uri, 'image/heic');

  const bytes = await readFileBytes(uri);
  if (isTruncatedImage(bytes, imageType)) throw new DeviceError('file_corrupt');

  const jpegUri = await encodeJpeg({ uri, imageType }, options).catch((cause: unknown) => {
    throw new DeviceError('file_corrupt', { cause });
  });
  const isSourceUsable =
    imageType === 'image/jpeg' && !options.edit && isJpegWithinEdgeLimit(bytes, options.maxEdgePixels);
  if (isSourceUsable && bytes.length <= (await getFileSize(jpegUri))) {
    await deleteTemporaryFile(jpegUri);
    return measureFile(uri, 'image/jpeg');
  }
  return measureFile(jpegUri, 'image/jpeg');
}

export function createMediaService(): MediaService {
  return {
    pickFiles,
    prepareFile,
    openUploadSource,
    computeSha256,
    deleteTemporaryFile,
    deleteTemporaryFiles,
  };
}
