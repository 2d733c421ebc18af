import { MARK } from '@berthbook/theme/mark';
import PDFDocument from 'pdfkit';
import { COLORS, HAIRLINE_WIDTH, MARGIN, TEXT_STYLES } from './styles';
import { drawLines, measureHeight, truncateText, wrapText, type Pdf, type TextStyle } from './text';

const FOOTER_HEIGHT = 52;
const PAGE_NUMBER_WIDTH = 70;
const BANNER_PADDING = 24;
const PHOTO_SIZE = 80;
const MARK_SIZE = 40;
const GOLD_EDGE_WIDTH = 3;
export const SECTION_GAP = 16;
export const HEADING_HEIGHT = SECTION_GAP + TEXT_STYLES.heading.lineHeight + 5;

interface Banner {
  overline: string | null;
  title: string;
  subtitle: string;
  photo?: Uint8Array | null;
}

export function createPdf(title: string): Pdf {
  return new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    bufferPages: true,
    lang: 'en',
    displayTitle: true,
    info: { Title: title, Creator: 'Berthbook' },
  });
}

export function getContentWidth(pdf: Pdf): number {
  return pdf.page.width - 2 * MARGIN;
}

export function getRemainingHeight(pdf: Pdf): number {
  return pdf.page.height - FOOTER_HEIGHT - pdf.y;
}

export function reserveHeight(pdf: Pdf, height: number): void {
  if (height > getRemainingHeight(pdf)) pdf.addPage();
}

export function drawHairline(pdf: Pdf, y: number): void {
  pdf
    .moveTo(MARGIN, y)
    .lineTo(pdf.page.width - MARGIN, y)
    .lineWidth(HAIRLINE_WIDTH)
    .stroke(COLORS.hairline);
}

function drawPhoto(pdf: Pdf, photo: Uint8Array, centerY: number): void {
  const radius = PHOTO_SIZE / 2;
  pdf
    .save()
    .circle(MARGIN + radius, centerY, radius)
    .clip();
  pdf.image(Buffer.from(photo), MARGIN, centerY - radius, {
    cover: [PHOTO_SIZE, PHOTO_SIZE],
    align: 'center',
    valign: 'center',
  });
  pdf
    .restore()
    .circle(MARGIN + radius, centerY, radius)
    .lineWidth(1.5)
    .stroke(COLORS.gold);
}

function drawMark(pdf: Pdf, x: number, centerY: number): void {
  pdf
    .save()
    .translate(x, centerY - MARK_SIZE / 2)
    .scale(MARK_SIZE / MARK.viewBoxSize);
  pdf.path(MARK.path).lineWidth(MARK.strokeWidth).stroke(COLORS.gold).restore();
}

/** The navy block at the top of the first page. It grows with its text. */
export function drawBanner(pdf: Pdf, { overline, title, subtitle, photo }: Banner): void {
  const x = photo ? MARGIN + PHOTO_SIZE + BANNER_PADDING : MARGIN;
  const markX = pdf.page.width - MARGIN - MARK_SIZE;
  const width = markX - SECTION_GAP - x;
  const lines = [
    ...wrapText(pdf, overline?.toUpperCase(), TEXT_STYLES.overline, width),
    ...wrapText(pdf, title, TEXT_STYLES.title, width),
    ...wrapText(pdf, subtitle, TEXT_STYLES.subtitle, width),
  ];
  const height = Math.max(measureHeight(lines), PHOTO_SIZE) + 2 * BANNER_PADDING;

  pdf.rect(0, 0, pdf.page.width, height).fill(COLORS.navy);
  pdf.rect(0, height, pdf.page.width, GOLD_EDGE_WIDTH).fill(COLORS.gold);
  if (photo) drawPhoto(pdf, photo, height / 2);
  drawMark(pdf, markX, height / 2);
  drawLines(pdf, lines, { x, y: (height - measureHeight(lines)) / 2, width });
  pdf.y = height + GOLD_EDGE_WIDTH + SECTION_GAP / 2;
}

export function drawHeading(pdf: Pdf, text: string): void {
  const top = pdf.y;
  drawLines(pdf, [{ text, style: TEXT_STYLES.heading }], {
    x: MARGIN,
    y: top + SECTION_GAP,
    width: getContentWidth(pdf),
  });
  pdf.y = top + HEADING_HEIGHT;
}

/** Continues on a new page when the current one is full. */
export function drawParagraph(pdf: Pdf, text: string, style: TextStyle): void {
  const width = getContentWidth(pdf);
  for (const line of wrapText(pdf, text, style, width)) {
    reserveHeight(pdf, style.lineHeight);
    drawLines(pdf, [line], { x: MARGIN, y: pdf.y, width });
  }
}

export function drawTextSection(pdf: Pdf, heading: string, text: string): void {
  reserveHeight(pdf, HEADING_HEIGHT + 2 * TEXT_STYLES.body.lineHeight);
  drawHeading(pdf, heading);
  drawParagraph(pdf, text, TEXT_STYLES.body);
}

/** Draws `footerText` and the page number on every page, then ends the stream. */
export function finishPdf(pdf: Pdf, footerText: string): void {
  const { count: pageCount } = pdf.bufferedPageRange();
  const style = TEXT_STYLES.detail;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    pdf.switchToPage(pageIndex);
    const box = { x: MARGIN, y: pdf.page.height - MARGIN, width: getContentWidth(pdf) };
    drawLines(pdf, truncateText(pdf, footerText, style, box.width - PAGE_NUMBER_WIDTH), box);
    drawLines(pdf, [{ text: `Page ${pageIndex + 1} of ${pageCount}`, style }], { ...box, align: 'right' });
  }
  pdf.end();
}
