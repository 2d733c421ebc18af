import { DETAIL_SEPARATOR } from '@berthbook/domain/english-format';
import {
  drawHairline,
  drawHeading,
  drawParagraph,
  getContentWidth,
  getRemainingHeight,
  HEADING_HEIGHT,
  SECTION_GAP,
} from './page';
import { COLORS, MARGIN, TEXT_STYLES } from './styles';
import { drawLines, measureHeight, wrapText, type Pdf, type TextBox, type TextLine } from './text';

const CELL_PADDING_X = 5;
const CELL_PADDING_Y = 3.5;
const HIGHLIGHT_WIDTH = 2;
/** A table starts on a new page unless this many of its rows fit. */
const MIN_LEADING_ROWS = 4;
const NOTE_HEIGHT = CELL_PADDING_Y + TEXT_STYLES.detail.lineHeight;

export interface Column<Row> {
  header: string;
  /** In points. The widths of a table add up to the content width of 515. */
  width: number;
  align?: TextBox['align'];
  isStrong?: boolean;
  getText: (row: Row) => string | null | undefined;
  /** Smaller text below that of `getText`. */
  getDetail?: (row: Row) => string | null;
}

export interface Table<Row> {
  heading: string;
  columns: Column<Row>[];
  rows: Row[];
  isHighlighted?: (row: Row) => boolean;
  note?: string;
}

type Cell = Pick<TextBox, 'width' | 'align'> & { lines: TextLine[] };

function buildHeaderCell<Row>(pdf: Pdf, column: Column<Row>): Cell {
  const width = column.width - 2 * CELL_PADDING_X;
  return {
    width,
    align: column.align,
    lines: wrapText(pdf, column.header.toUpperCase(), TEXT_STYLES.label, width),
  };
}

/** Details that do not fit on one line get a line each. */
function wrapDetails(pdf: Pdf, text: string, width: number): TextLine[] {
  const lines = wrapText(pdf, text, TEXT_STYLES.detail, width);
  if (lines.length <= 1) return lines;
  return wrapText(pdf, text.replaceAll(DETAIL_SEPARATOR, '\n'), TEXT_STYLES.detail, width);
}

function buildCell<Row>(pdf: Pdf, column: Column<Row>, row: Row): Cell {
  const width = column.width - 2 * CELL_PADDING_X;
  const lines = [
    ...wrapText(pdf, column.getText(row), column.isStrong ? TEXT_STYLES.strongCell : TEXT_STYLES.cell, width),
    ...wrapDetails(pdf, column.getDetail?.(row) ?? '', width),
  ];
  return { width, align: column.align, lines };
}

function measureRow(cells: Cell[]): number {
  return Math.max(...cells.map(({ lines }) => measureHeight(lines))) + 2 * CELL_PADDING_Y;
}

function drawRow(pdf: Pdf, cells: Cell[]): void {
  const top = pdf.y;
  let x = MARGIN + CELL_PADDING_X;
  for (const { lines, width, align } of cells) {
    drawLines(pdf, lines, { x, y: top + CELL_PADDING_Y, width, align });
    x += width + 2 * CELL_PADDING_X;
  }
  pdf.y = top + measureRow(cells);
}

/** Keeps each row on one page and repeats the header on every page. Draws nothing without `rows`. */
export function drawTable<Row>(pdf: Pdf, { heading, columns, rows, isHighlighted, note }: Table<Row>): void {
  if (rows.length === 0) return;
  const buildCells = (row: Row): Cell[] => columns.map((column) => buildCell(pdf, column, row));
  const headerCells = columns.map((column) => buildHeaderCell(pdf, column));
  const headerHeight = measureRow(headerCells);
  const leadingHeight = rows
    .slice(0, MIN_LEADING_ROWS)
    .reduce((sum, row) => sum + measureRow(buildCells(row)), HEADING_HEIGHT + headerHeight);

  for (const [rowIndex, row] of rows.entries()) {
    const cells = buildCells(row);
    const isFirstRow = rowIndex === 0;
    const requiredHeight = (isFirstRow ? leadingHeight : measureRow(cells)) + (note ? NOTE_HEIGHT : 0);
    const needsNewPage = requiredHeight > getRemainingHeight(pdf);
    if (needsNewPage) {
      pdf.addPage();
      pdf.y -= SECTION_GAP;
    }
    if (isFirstRow || needsNewPage) {
      drawHeading(pdf, isFirstRow ? heading : `${heading}, continued`);
      pdf.rect(MARGIN, pdf.y, getContentWidth(pdf), headerHeight).fill(COLORS.inset);
      drawRow(pdf, headerCells);
    }
    if (isHighlighted?.(row)) pdf.rect(MARGIN, pdf.y, HIGHLIGHT_WIDTH, measureRow(cells)).fill(COLORS.gold);
    drawRow(pdf, cells);
    drawHairline(pdf, pdf.y);
  }
  if (note) {
    pdf.y += CELL_PADDING_Y;
    drawParagraph(pdf, note, TEXT_STYLES.detail);
  }
}
