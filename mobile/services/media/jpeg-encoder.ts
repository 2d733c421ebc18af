import { IMAGE_ENCODING } from '@berthbook/domain/limits';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { Images } from 'react-native-nitro-image';
import { getDecodeEdgePixels, getSourceRect, limitSize } from './crop-geometry';
import type { EncodeOptions } from './media-service';
import { deleteTemporaryFile } from './temporary-files';

export const CAN_DECODE_HEIC: boolean = true;

const WHITE = { r: 1, g: 1, b: 1 };
const TYPES_WITH_ALPHA = ['image/png', 'image/webp'];

async function saveJpeg(image: ImageRef): Promise<string> {
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: IMAGE_ENCODING.jpegQuality })).uri;
}

/** Android's JPEG encoder turns transparent pixels black, and the manipulator cannot draw a background. */
async function saveFlattenedJpeg(image: ImageRef): Promise<string> {
  const { uri: pngUri, width, height } = await image.saveAsync({ format: SaveFormat.PNG });
  const foreground = await Images.loadFromFileAsync(pngUri);
  await deleteTemporaryFile(pngUri);
  // Without `enableAlpha` the bitmap would have only 16 bits per pixel.
  const background = await Images.createBlankImageAsync(width, height, true, WHITE);
  const flattened = await background.renderIntoAsync(foreground, 0, 0, width, height);
  try {
    return `file://${await flattened.saveToTemporaryFileAsync('jpg', IMAGE_ENCODING.jpegQuality * 100)}`;
  } finally {
    for (const bitmap of [foreground, background, flattened]) bitmap.dispose();
  }
}

async function renderAndSave(
  context: ImageManipulatorContext,
  saveImage: (image: ImageRef) => Promise<string>,
): Promise<string> {
  const image = await context.renderAsync();
  try {
    return await saveImage(image);
  } finally {
    // A decoded page holds tens of megabytes, too much to leave to the garbage collector.
    image.release();
    context.release();
  }
}

/** Returns the URI of an upright JPEG in the cache directory. Never enlarges. */
export async function encodeJpeg(
  { uri, imageType }: { uri: string; imageType: string },
  { maxEdgePixels, edit }: EncodeOptions,
): Promise<string> {
  const saveImage =
    Platform.OS === 'android' && TYPES_WITH_ALPHA.includes(imageType) ? saveFlattenedJpeg : saveJpeg;
  const decodeEdgePixels = edit ? getDecodeEdgePixels(edit.crop, maxEdgePixels) : maxEdgePixels;
  const context = ImageManipulator.manipulate(uri, {
    maxWidth: decodeEdgePixels,
    maxHeight: decodeEdgePixels,
  });
  if (!edit) return renderAndSave(context, saveImage);

  return renderAndSave(context, (source) => {
    const sourceRect = getSourceRect(edit, source);
    const editContext = ImageManipulator.manipulate(source)
      .crop(sourceRect)
      .resize(limitSize(sourceRect, maxEdgePixels))
      .rotate(edit.quarterTurns * 90);
    return renderAndSave(editContext, saveImage);
  });
}
