import { splitIntoFontRuns, type FontRun, type FontWeight } from './fonts';

export type Pdf = PDFKit.PDFDocument;

export interface TextStyle {
  weight: FontWeight;
  size: number;
  lineHeight: number;
  color: string;
  letterSpacing?: number;
}

export interface TextLine {
  text: string;
  style: TextStyle;
}

export interface TextBox {
  x: number;
  y: number;
  width: number;
  align?: 'left' | 'right';
}

/** Roboto's cap height as a fraction of the font size. */
const CAP_HEIGHT = 0.71;
const GRAPHEME_SEGMENTER = new Intl.Segmenter('en', { granularity: 'grapheme' });

/** Leaves the font of `run` selected. */
function measureRun(pdf: Pdf, run: FontRun, { size, letterSpacing = 0 }: TextStyle): number {
  return pdf.font(run.fontPath, size).widthOfString(run.text) + letterSpacing * run.text.length;
}

function measureText(pdf: Pdf, text: string, style: TextStyle): number {
  return splitIntoFontRuns(text, style.weight).reduce((sum, run) => sum + measureRun(pdf, run, style), 0);
}

function wrapParagraph(paragraph: string, fitsLine: (text: string) => boolean): string[] {
  const lines: string[] = [];
  let line = '';
  for (const word of paragraph.trim().split(/[^\S\u00A0]+/)) {
    const segments = fitsLine(word)
      ? [word]
      : Array.from(GRAPHEME_SEGMENTER.segment(word), ({ segment }) => segment);
    for (const [index, segment] of segments.entries()) {
      const extendedLine = line && index === 0 ? `${line} ${segment}` : line + segment;
      if (fitsLine(extendedLine)) {
        line = extendedLine;
      } else {
        lines.push(line);
        line = segment;
      }
    }
  }
  return [...lines, line];
}

/** Breaks at spaces, and inside a word only when it exceeds `width`. Empty `text` has no lines. */
export function wrapText(
  pdf: Pdf,
  text: string | null | undefined,
  style: TextStyle,
  width: number,
): TextLine[] {
  if (!text) return [];
  return text
    .split('\n')
    .flatMap((paragraph) => wrapParagraph(paragraph, (line) => measureText(pdf, line, style) <= width))
    .map((line) => ({ text: line, style }));
}

/** The first line of `text`, with an ellipsis if more would follow. */
export function truncateText(pdf: Pdf, text: string, style: TextStyle, width: number): TextLine[] {
  const lines = wrapText(pdf, text, style, width - style.size);
  return lines.length > 1 ? [{ text: `${lines[0]?.text}…`, style }] : lines;
}

export function measureHeight(lines: TextLine[]): number {
  return lines.reduce((sum, { style }) => sum + style.lineHeight, 0);
}

/** Moves `pdf.y` below the last line. Never adds a page. */
export function drawLines(pdf: Pdf, lines: TextLine[], box: TextBox): void {
  let y = box.y;
  for (const { text, style } of lines) {
    let x = box.align === 'right' ? box.x + box.width - measureText(pdf, text, style) : box.x;
    const baselineY = y + (style.lineHeight + style.size * CAP_HEIGHT) / 2;
    pdf.fillColor(style.color);
    for (const run of splitIntoFontRuns(text, style.weight)) {
      const runWidth = measureRun(pdf, run, style);
      pdf.text(run.text, x, baselineY, {
        lineBreak: false,
        baseline: 'alphabetic',
        characterSpacing: style.letterSpacing,
      });
      x += runWidth;
    }
    y += style.lineHeight;
  }
  pdf.y = y;
}
