import { formatDate } from '@berthbook/domain/dates/date-text';
import type { IsoDate } from '@berthbook/domain/dates/iso-date';
import { formatCount, joinDetails } from '@berthbook/domain/english-format';
import type { DocumentRecord } from '@berthbook/domain/schemas/document';
import { buildDocumentColumns } from '../document-columns';
import { createPdf, drawBanner } from '../layout/page';
import { drawTable } from '../layout/table';
import type { Pdf } from '../layout/text';

const PAGE_COLUMN_WIDTH = 50;

interface PackIndex {
  fullName: string;
  today: IsoDate;
  entries: { document: DocumentRecord; pageCount: number }[];
}

function formatPageRange(firstPageNumber: number, pageCount: number): string {
  if (pageCount === 0) return 'No scan';
  return pageCount === 1 ? String(firstPageNumber) : `${firstPageNumber}–${firstPageNumber + pageCount - 1}`;
}

function drawIndexPages(pdf: Pdf, { fullName, today, entries }: PackIndex, indexPageCount: number): void {
  const rows: (DocumentRecord & { pageRange: string })[] = [];
  let nextPageNumber = indexPageCount + 1;
  for (const { document, pageCount } of entries) {
    rows.push({ ...document, pageRange: formatPageRange(nextPageNumber, pageCount) });
    nextPageNumber += pageCount;
  }
  drawBanner(pdf, {
    overline: 'Document pack',
    title: fullName,
    subtitle: joinDetails(formatCount(entries.length, 'document'), formatDate(today)),
  });
  drawTable(pdf, {
    heading: 'Index',
    rows,
    columns: [
      ...buildDocumentColumns(today, PAGE_COLUMN_WIDTH),
      {
        header: 'Page',
        width: PAGE_COLUMN_WIDTH,
        align: 'right',
        isStrong: true,
        getText: (row) => row.pageRange,
      },
    ],
  });
}

/** The page numbers depend on the length of the index itself, so a draft is laid out first. */
export function drawPackIndex(pdf: Pdf, index: PackIndex): void {
  const draft = createPdf('Draft');
  drawIndexPages(draft, index, 0);
  drawIndexPages(pdf, index, draft.bufferedPageRange().count);
}
