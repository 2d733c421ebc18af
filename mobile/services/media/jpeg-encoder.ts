import { IMAGE_ENCODING } from '@berthbook/domain/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { EncodeOptions } from './media-service';

export const CAN_DECODE_HEIC: boolean = true;

/** Returns the URI of an upright JPEG in the cache directory. Never enlarges. */
export async function encodeJpeg(uri: string, { maxEdgePixels }: EncodeOptions): Promise<string> {
  const context = ImageManipulator.manipulate(uri, { maxWidth: maxEdgePixels, maxHeight: maxEdgePixels });
  const image = await context.renderAsync();
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: IMAGE_ENCODING.jpegQuality })).uri;
  } finally {
    // A decoded page holds tens of megabytes, too much to leave to the garbage collector.
    image.release();
    context.release();
  }
}
