import { readFile, stat } from 'node:fs/promises';
import { IMAGE_ENCODING, LIMITS } from '@berthbook/domain/limits';
import type { StoredFile } from '@berthbook/domain/schemas/document';
import { fileTypeFromFile } from 'file-type';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../api-error';
import type { DecoderTasks, RgbaBitmap } from './decoder-tasks';

const THUMBNAIL_EDGE_PIXELS = 480;
const DECODE_TIMEOUT_MS = 60_000;
const SUPPORTED_FORMATS = ['jpg', 'png', 'webp', 'heic', 'pdf'] as const;
type FileFormat = (typeof SUPPORTED_FORMATS)[number];

export interface ConversionOptions {
  maxEdgePixels: number;
  acceptsPdf: boolean;
}

interface ConvertedFile {
  contentType: StoredFile['contentType'];
  content: Buffer;
  thumbnail: Buffer;
}

// Threads start on demand and exit when idle, which frees their WebAssembly memory.
const decoderPool = new Piscina<object, RgbaBitmap>({
  filename: new URL('decoder-worker.js', import.meta.url).href,
  minThreads: 0,
  idleTimeout: 10_000,
});

/** HEIC, progressive JPEG and interlaced PNG are decoded whole, which takes over 300 MB at the pixel limit. */
const limitFullFrameDecodes = pLimit(1);

// Each input is read once, so the cache would only hold memory and deleted files.
sharp.cache(false);

async function decodeInWorker<Name extends keyof DecoderTasks>(
  name: Name,
  task: DecoderTasks[Name],
): Promise<Sharp> {
  const signal = AbortSignal.timeout(DECODE_TIMEOUT_MS);
  const { data, width, height } = await decoderPool.run(task, { name, signal });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

async function detectFormat(filePath: string): Promise<FileFormat> {
  if ((await stat(filePath)).size === 0) throw new ApiError('file_missing');
  const fileType = await fileTypeFromFile(filePath).catch(throwDecodeError);
  const format = SUPPORTED_FORMATS.find((extension) => extension === fileType?.ext);
  if (!format) throw new ApiError('file_type_unsupported');
  return format;
}

// The decoders have no error codes, so the cause is read from the message.
function throwDecodeError(error: Error): never {
  if (error.message.includes('exceeds pixel limit')) throw new ApiError('image_too_large');
  if (error.message.includes('Password required')) throw new ApiError('file_encrypted');
  throw new ApiError('file_corrupt');
}

/** sharp writes no metadata by default, so EXIF and GPS tags are dropped. */
function encodeJpeg(image: Sharp, maxEdgePixels: number): Promise<Buffer> {
  return image
    .autoOrient()
    .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: IMAGE_ENCODING.jpegQuality * 100 })
    .toBuffer();
}

async function transcodeImage(filePath: string, format: FileFormat, maxEdgePixels: number): Promise<Buffer> {
  if (format === 'heic') {
    return limitFullFrameDecodes(async () => {
      const bitmap = await decodeInWorker('decodeHeic', { filePath, maxPixels: LIMITS.imagePixels });
      return encodeJpeg(bitmap, maxEdgePixels);
    });
  }
  const image = sharp(filePath, { limitInputPixels: LIMITS.imagePixels });
  const encodeImage = (): Promise<Buffer> => encodeJpeg(image, maxEdgePixels);
  const { isProgressive } = await image.metadata();
  return isProgressive ? limitFullFrameDecodes(encodeImage) : encodeImage();
}

async function convertImage(
  filePath: string,
  format: FileFormat,
  maxEdgePixels: number,
): Promise<ConvertedFile> {
  const content = await transcodeImage(filePath, format, maxEdgePixels);
  const thumbnail = await encodeJpeg(sharp(content), THUMBNAIL_EDGE_PIXELS);
  return { contentType: 'image/jpeg', content, thumbnail };
}

async function convertPdf(filePath: string): Promise<ConvertedFile> {
  const firstPage = await decodeInWorker('renderFirstPdfPage', {
    filePath,
    edgePixels: THUMBNAIL_EDGE_PIXELS,
  });
  const thumbnail = await encodeJpeg(firstPage, THUMBNAIL_EDGE_PIXELS);
  return { contentType: 'application/pdf', content: await readFile(filePath), thumbnail };
}

/** Detects the format by content. An image becomes an upright JPEG; a PDF keeps its bytes. */
export async function convertFile(filePath: string, options: ConversionOptions): Promise<ConvertedFile> {
  const format = await detectFormat(filePath);
  if (format !== 'pdf') return convertImage(filePath, format, options.maxEdgePixels).catch(throwDecodeError);
  if (!options.acceptsPdf) throw new ApiError('image_required');
  return convertPdf(filePath).catch(throwDecodeError);
}
