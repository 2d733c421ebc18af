// The WebAssembly decoders block their thread, so they run in a worker. This module is type-checked
// JavaScript because a worker thread does not inherit the TypeScript loader.
import { readFile } from 'node:fs/promises';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import heicDecoder from 'heic-decode';

/** @import { DecoderTasks, RgbaBitmap } from './decoder-tasks' */

const BOX_HEADER_BYTES = 8;

const pdfium = await PDFiumLibrary.init();

/**
 * Checks the sizes of the top-level ISO BMFF boxes, because libheif decodes missing tiles as blank.
 * A size of 1 means that a 64-bit size follows; a size of 0 means that the box ends with the file.
 * @param {Buffer} buffer
 * @returns {boolean}
 */
function isHeicTruncated(buffer) {
  let offset = 0;
  while (offset + BOX_HEADER_BYTES <= buffer.length) {
    const shortSize = buffer.readUInt32BE(offset);
    const boxSize = shortSize === 1 ? Number(buffer.readBigUInt64BE(offset + BOX_HEADER_BYTES)) : shortSize;
    if (boxSize === 0) return false;
    // Only the media data matters: some cameras append a trailer that is not a box.
    if (offset + boxSize > buffer.length) return buffer.toString('latin1', offset + 4, offset + 8) === 'mdat';
    offset += boxSize;
  }
  return false;
}

/**
 * @param {DecoderTasks['decodeHeic']} task
 * @returns {Promise<RgbaBitmap>}
 */
export async function decodeHeic({ filePath, maxPixels }) {
  const buffer = await readFile(filePath);
  if (isHeicTruncated(buffer)) throw new Error('HEIC file is truncated');
  const images = await heicDecoder.all({ buffer });
  try {
    const [image] = images;
    if (!image) throw new Error('HEIC file contains no image');
    if (image.width * image.height > maxPixels) throw new Error('Input image exceeds pixel limit');
    return await image.decode();
  } finally {
    images.dispose();
  }
}

/**
 * @param {DecoderTasks['renderFirstPdfPage']} task
 * @returns {Promise<RgbaBitmap>}
 */
export async function renderFirstPdfPage({ filePath, edgePixels }) {
  const document = await pdfium.loadDocument(await readFile(filePath));
  try {
    const page = document.getPage(0);
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const scale = edgePixels / Math.max(originalWidth, originalHeight);
    return await page.render({ scale, render: 'bitmap', colorSpace: 'RGBA' });
  } finally {
    document.destroy();
  }
}
