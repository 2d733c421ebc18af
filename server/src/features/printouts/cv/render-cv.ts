import { buffer } from 'node:stream/consumers';
import type { DocumentCategory } from '@berthbook/domain/catalogues/document-types';
import { RANKS } from '@berthbook/domain/catalogues/ranks';
import { formatDate } from '@berthbook/domain/dates/date-text';
import type { IsoDate } from '@berthbook/domain/dates/iso-date';
import { joinDetails } from '@berthbook/domain/english-format';
import { partitionByArchived } from '@berthbook/domain/rules/document-archive';
import { sortByCatalogueOrder } from '@berthbook/domain/rules/document-list';
import type { SeafarerRecord } from '@berthbook/domain/schemas/crew';
import { buildDocumentColumns } from '../document-columns';
import { createPdf, drawBanner, drawTextSection, finishPdf } from '../layout/page';
import { drawTable } from '../layout/table';
import { drawParticulars } from './particulars';
import { drawSeaService } from './sea-service';
import { drawSeaTimeTotals } from './sea-time-totals';

export interface CvContent extends Pick<SeafarerRecord, 'email' | 'profile' | 'documents' | 'assignments'> {
  photo: Uint8Array | null;
  today: IsoDate;
}

/** In print order. The `other` category is omitted, because it holds private papers such as contracts. */
const CATEGORY_HEADINGS: Partial<Record<DocumentCategory, string>> = {
  travel: 'Travel documents',
  certificate: 'Certificates',
};

export function renderCv({
  email,
  profile,
  documents,
  assignments,
  photo,
  today,
}: CvContent): Promise<Uint8Array<ArrayBuffer>> {
  const pdf = createPdf(`${profile.fullName} – CV`);
  drawBanner(pdf, {
    overline: profile.rank && RANKS.resolveName(profile.rank),
    title: profile.fullName,
    subtitle: joinDetails(email, profile.phone),
    photo,
  });
  drawParticulars(pdf, profile, assignments, today);
  if (profile.summary) drawTextSection(pdf, 'Summary', profile.summary);

  const currentDocuments = sortByCatalogueOrder(partitionByArchived(documents).current);
  for (const [category, heading] of Object.entries(CATEGORY_HEADINGS)) {
    const rows = currentDocuments.filter((document) => document.category === category);
    drawTable(pdf, { heading, columns: buildDocumentColumns(today), rows });
  }

  drawSeaTimeTotals(pdf, assignments, today);
  drawSeaService(pdf, assignments, today);
  finishPdf(pdf, joinDetails(profile.fullName, 'Curriculum vitae', formatDate(today)));
  return buffer(pdf);
}
