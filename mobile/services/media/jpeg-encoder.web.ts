import { IMAGE_ENCODING } from '@berthbook/domain/limits';
import type { EncodeOptions } from './media-service';

export const CAN_DECODE_HEIC: boolean = false;

/** The web build of expo-image-manipulator turns transparency black and accepts truncated files. */
export async function encodeJpeg(uri: string, { maxEdgePixels }: EncodeOptions): Promise<string> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const scale = Math.min(1, maxEdgePixels / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(Math.round(bitmap.width * scale), Math.round(bitmap.height * scale));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas returned no 2d context.');

  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return URL.createObjectURL(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: IMAGE_ENCODING.jpegQuality }),
  );
}
