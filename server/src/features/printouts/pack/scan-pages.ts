import { IMAGE_ENCODING } from '@berthbook/domain/limits';
import type { StoredFile } from '@berthbook/domain/schemas/document';
import { PDFiumLibrary, type PDFiumPage } from '@hyzyla/pdfium';
import sharp from 'sharp';

/** About 200 dpi once the page is fitted inside the margins of A4. */
const PDF_PAGE_EDGE_PIXELS = 2000;

export interface Scan {
  contentType: StoredFile['contentType'];
  bytes: Uint8Array<ArrayBuffer>;
}

export interface PageImage {
  jpeg: Buffer;
  width: number;
  height: number;
}

const pdfium = await PDFiumLibrary.init();

/** Rasterizing keeps stamps, signatures and filled-in fields, and drops scripts, links and attachments. */
async function rasterizePage(page: PDFiumPage): Promise<PageImage> {
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scale = PDF_PAGE_EDGE_PIXELS / Math.max(originalWidth, originalHeight);
  const { data, width, height } = await page.render({
    scale,
    render: 'bitmap',
    colorSpace: 'RGBA',
    renderFormFields: true,
  });
  page.close();
  const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
    .jpeg({ quality: IMAGE_ENCODING.jpegQuality * 100 })
    .toBuffer();
  return { jpeg, width, height };
}

export async function countPdfPages(bytes: Uint8Array): Promise<number> {
  const document = await pdfium.loadDocument(bytes);
  const pageCount = document.getPageCount();
  document.destroy();
  return pageCount;
}

/** A stored JPEG is already upright, so it is passed through without re-encoding. */
export async function* generatePageImages({ contentType, bytes }: Scan): AsyncGenerator<PageImage> {
  if (contentType === 'image/jpeg') {
    const { width, height } = await sharp(bytes).metadata();
    yield { jpeg: Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength), width, height };
    return;
  }
  const document = await pdfium.loadDocument(bytes);
  try {
    document.initializeFormFields();
    for (const page of document.pages()) yield await rasterizePage(page);
  } finally {
    document.destroy();
  }
}
