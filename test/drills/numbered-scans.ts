import sharp, { type Sharp } from 'sharp';

/** Three channels of six levels encode 216 numbers, far enough apart to survive JPEG re-encoding. */
const LEVEL_COUNT = 6;
const LEVEL_STEP = 255 / (LEVEL_COUNT - 1);
const MARKER_HEIGHT = 64;

/** Noise does not compress, so the encoded size is proportional to the area. */
export function createNoiseImage(width: number, height: number): Sharp {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
  return sharp({ create: { width, height, channels: 3, background: 'black', noise } });
}

/** The colour of a band along the top edge encodes `scanNumber`. */
export async function createNumberedScan(
  scanNumber: number,
): Promise<{ name: string; mimeType: string; buffer: Buffer }> {
  const digits = [...scanNumber.toString(LEVEL_COUNT).padStart(3, '0')];
  const [r, g, b] = digits.map((digit) => Number(digit) * LEVEL_STEP);
  const image = createNoiseImage(640, 416).extend({ top: MARKER_HEIGHT, background: { r, g, b } });
  return { name: `scan-${scanNumber}.jpg`, mimeType: 'image/jpeg', buffer: await image.jpeg().toBuffer() };
}

export async function readScanNumber(image: Buffer): Promise<number> {
  const region = { left: MARKER_HEIGHT / 2, top: MARKER_HEIGHT / 2, width: 1, height: 1 };
  const channels = await sharp(image).extract(region).raw().toBuffer();
  return parseInt(Array.from(channels, (value) => Math.round(value / LEVEL_STEP)).join(''), LEVEL_COUNT);
}
