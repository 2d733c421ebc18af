import { IMAGE_ENCODING } from '@berthbook/domain/limits';
import { getSourceRect, IDENTITY_EDIT, limitSize, rotateSize } from './crop-geometry';
import type { EncodeOptions } from './media-service';

export const CAN_DECODE_HEIC: boolean = false;

/** The web build of expo-image-manipulator turns transparency black and accepts truncated files. */
export async function encodeJpeg(
  { uri }: { uri: string },
  { maxEdgePixels, edit = IDENTITY_EDIT }: EncodeOptions,
): Promise<string> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const { originX, originY, ...cropSize } = getSourceRect(edit, bitmap);
  const { width, height } = limitSize(cropSize, maxEdgePixels);
  const outputSize = rotateSize({ width, height }, edit.quarterTurns);
  const canvas = new OffscreenCanvas(outputSize.width, outputSize.height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas returned no 2d context.');

  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate((edit.quarterTurns * Math.PI) / 2);
  context.translate(-width / 2, -height / 2);
  context.drawImage(bitmap, originX, originY, cropSize.width, cropSize.height, 0, 0, width, height);
  bitmap.close();
  return URL.createObjectURL(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: IMAGE_ENCODING.jpegQuality }),
  );
}
