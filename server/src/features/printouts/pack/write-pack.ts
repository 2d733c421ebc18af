import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { formatDate } from '@berthbook/domain/dates/date-text';
import type { IsoDate } from '@berthbook/domain/dates/iso-date';
import { joinDetails } from '@berthbook/domain/english-format';
import { LIMITS, MEBIBYTE } from '@berthbook/domain/limits';
import type { DocumentRecord } from '@berthbook/domain/schemas/document';
import { createPdf, drawHairline, finishPdf, getContentWidth, getRemainingHeight } from '../layout/page';
import { MARGIN, TEXT_STYLES } from '../layout/styles';
import { drawLines, truncateText, type Pdf } from '../layout/text';
import { drawPackIndex } from './pack-index';
import { countPdfPages, generatePageImages, type PageImage, type Scan } from './scan-pages';

/** A small PDF can hold thousands of pages, so their rasterized size is estimated before any is rendered. */
const ESTIMATED_PDF_PAGE_BYTES = MEBIBYTE / 2;
const CAPTION_TOP = 26;
const CAPTION_GAP = 6;

export interface PackTask {
  fullName: string;
  today: IsoDate;
  entries: { document: DocumentRecord; scans: Scan[] }[];
  outputPath: string;
}

/** An error loses its class between threads, so a refusal is returned as its code. */
export type PackErrorCode = 'pack_too_large' | 'file_corrupt';

interface PackSection {
  document: DocumentRecord;
  images: PageImage[];
}

async function estimatePackBytes(scans: Scan[]): Promise<number> {
  let byteCount = 0;
  for (const scan of scans) {
    byteCount +=
      scan.contentType === 'image/jpeg'
        ? scan.bytes.byteLength
        : (await countPdfPages(scan.bytes)) * ESTIMATED_PDF_PAGE_BYTES;
  }
  return byteCount;
}

async function buildSections(entries: PackTask['entries']): Promise<PackSection[] | PackErrorCode> {
  const estimatedBytes = await estimatePackBytes(entries.flatMap(({ scans }) => scans));
  if (estimatedBytes > LIMITS.documentPackBytes) return 'pack_too_large';

  const sections: PackSection[] = [];
  let byteCount = 0;
  for (const { document, scans } of entries) {
    const images: PageImage[] = [];
    for (const scan of scans) {
      for await (const image of generatePageImages(scan)) {
        byteCount += image.jpeg.byteLength;
        if (byteCount > LIMITS.documentPackBytes) return 'pack_too_large';
        images.push(image);
      }
    }
    sections.push({ document, images });
  }
  return sections;
}

function drawScanPage(pdf: Pdf, image: PageImage, caption: string): void {
  pdf.addPage({ size: 'A4', margin: MARGIN, layout: image.width > image.height ? 'landscape' : 'portrait' });
  const width = getContentWidth(pdf);
  drawLines(pdf, truncateText(pdf, caption, TEXT_STYLES.strongCell, width), {
    x: MARGIN,
    y: CAPTION_TOP,
    width,
  });
  drawHairline(pdf, pdf.y + CAPTION_GAP);
  pdf.y += 3 * CAPTION_GAP;
  pdf.image(image.jpeg, MARGIN, pdf.y, {
    fit: [width, getRemainingHeight(pdf)],
    align: 'center',
    valign: 'center',
  });
}

/** Resolves with null once the pack is at `outputPath`. */
export async function writePack({
  fullName,
  today,
  entries,
  outputPath,
}: PackTask): Promise<PackErrorCode | null> {
  // An upload is checked by its first page only, so a later page can still fail to decode.
  const sections = await buildSections(entries).catch((): PackErrorCode => 'file_corrupt');
  if (typeof sections === 'string') return sections;

  const pdf = createPdf(`${fullName} – Documents`);
  drawPackIndex(pdf, {
    fullName,
    today,
    entries: sections.map(({ document, images }) => ({ document, pageCount: images.length })),
  });
  for (const { document, images } of sections) {
    for (const [index, image] of images.entries()) {
      const position = images.length > 1 ? `${index + 1} of ${images.length}` : null;
      drawScanPage(pdf, image, joinDetails(document.title, document.number, position));
      if (index === 0) pdf.outline.addItem(document.title);
    }
  }
  finishPdf(pdf, joinDetails(fullName, 'Document pack', formatDate(today)));
  await pipeline(pdf, createWriteStream(outputPath, { mode: 0o600 }));
  return null;
}
