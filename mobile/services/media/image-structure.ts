const JPEG_MARKERS = { prefix: 0xff, startOfScan: 0xda, endOfImage: 0xd9 };
/** Baseline, extended and progressive frames. */
const JPEG_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
/** Marker, length, precision, height and width. */
const JPEG_FRAME_HEADER_BYTES = 9;
const PNG_SIGNATURE_BYTES = 8;
/** Length, type and CRC. */
const PNG_CHUNK_OVERHEAD_BYTES = 12;
const PNG_IEND_TYPE = 0x49454e44;
const RIFF_HEADER_BYTES = 8;

function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Skips segments by their length, because an EXIF thumbnail contains markers of its own. */
function findJpegSegment(bytes: Uint8Array, markers: number[]): number | null {
  const view = createDataView(bytes);
  let offset = 2;
  while (offset !== -1 && offset + JPEG_FRAME_HEADER_BYTES <= bytes.length) {
    const marker = view.getUint8(offset + 1);
    if (markers.includes(marker)) return offset;
    const skippedByteCount = marker === JPEG_MARKERS.prefix ? 1 : 2 + view.getUint16(offset + 2);
    offset = bytes.indexOf(JPEG_MARKERS.prefix, offset + skippedByteCount);
  }
  return null;
}

/** The end marker need not be last: motion photos append a video. */
function hasJpegEnd(bytes: Uint8Array): boolean {
  let offset = findJpegSegment(bytes, [JPEG_MARKERS.startOfScan]) ?? -1;
  while (offset !== -1 && bytes[offset + 1] !== JPEG_MARKERS.endOfImage)
    offset = bytes.indexOf(JPEG_MARKERS.prefix, offset + 1);
  return offset !== -1;
}

function hasPngEnd(bytes: Uint8Array): boolean {
  const view = createDataView(bytes);
  let offset = PNG_SIGNATURE_BYTES;
  while (offset + PNG_CHUNK_OVERHEAD_BYTES <= bytes.length) {
    if (view.getUint32(offset + 4) === PNG_IEND_TYPE) return true;
    offset += PNG_CHUNK_OVERHEAD_BYTES + view.getUint32(offset);
  }
  return false;
}

/** The phones' decoders accept a truncated file and fill in the missing rows. */
export function isTruncatedImage(bytes: Uint8Array, imageType: string): boolean {
  switch (imageType) {
    case 'image/jpeg':
      return !hasJpegEnd(bytes);
    case 'image/png':
      return !hasPngEnd(bytes);
    case 'image/webp':
      return bytes.length < RIFF_HEADER_BYTES + createDataView(bytes).getUint32(4, true);
    default:
      return false;
  }
}

export function isJpegWithinEdgeLimit(bytes: Uint8Array, maxEdgePixels: number): boolean {
  const offset = findJpegSegment(bytes, JPEG_FRAME_MARKERS);
  if (offset === null) return false;
  const view = createDataView(bytes);
  const [height, width] = [view.getUint16(offset + 5), view.getUint16(offset + 7)];
  return Math.max(width, height) <= maxEdgePixels;
}
