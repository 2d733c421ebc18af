import sharp from 'sharp';

/** The argument type of Playwright's `setFiles` and `setInputFiles`. */
interface FilePayload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

interface ImageOptions {
  width?: number;
  height?: number;
  format?: 'jpeg' | 'png' | 'webp';
  /** 6 displays the stored `width` by `height` pixels rotated by 90 degrees. */
  exifOrientation?: number;
}

const IMAGE_SHAPES = {
  certificate: `
    <rect width="100" height="100" fill="#f4efe1"/>
    <rect x="4" y="4" width="92" height="92" fill="none" stroke="#1d3f66"/>
    <rect x="10" y="30" width="22" height="40" fill="#9fb3c8"/>
    <path d="M25 16h50M40 34h48M40 45h36M40 56h44M40 67h24M10 84h80" stroke="#1d3f66" stroke-width="3"/>`,
  portrait: `
    <rect width="100" height="100" fill="#cfe0ee"/>
    <circle cx="50" cy="38" r="19" fill="#b9835a"/>
    <ellipse cx="50" cy="100" rx="38" ry="38" fill="#1d3f66"/>`,
};

export async function createImageFile(
  subject: keyof typeof IMAGE_SHAPES,
  { width = 1600, height = 1200, format = 'jpeg', exifOrientation = 1 }: ImageOptions = {},
): Promise<FilePayload> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="0 0 100 100" preserveAspectRatio="none">${IMAGE_SHAPES[subject]}</svg>`;
  const buffer = await sharp(Buffer.from(svg))
    .withMetadata({ orientation: exifOrientation })
    .toFormat(format)
    .toBuffer();
  return { name: `${subject}.${format}`, mimeType: `image/${format}`, buffer };
}
