import type { IsoDate } from '@berthbook/domain/dates/iso-date';
import { getDocumentStatus } from '@berthbook/domain/rules/document-status';
import type { DocumentRecord } from '@berthbook/domain/schemas/document';
import { toSearchKey } from '@berthbook/domain/text';
import { formatOptionalDate } from './layout/format';
import type { Column } from './layout/table';

/** `reservedWidth` is left free for further columns. */
export function buildDocumentColumns(today: IsoDate, reservedWidth = 0): Column<DocumentRecord>[] {
  return [
    {
      header: 'Document',
      width: 168 - reservedWidth / 2,
      isStrong: true,
      getText: ({ title }) => title,
      getDetail: ({ title, type }) => (toSearchKey(title).includes(toSearchKey(type)) ? null : type),
    },
    { header: 'Number', width: 90, getText: ({ number }) => number },
    { header: 'Issued by', width: 139 - reservedWidth / 2, getText: ({ issuer }) => issuer },
    {
      header: 'Issued',
      width: 59,
      align: 'right',
      getText: ({ issueDate }) => formatOptionalDate(issueDate),
    },
    {
      header: 'Expires',
      width: 59,
      align: 'right',
      getText: ({ expiryDate }) => formatOptionalDate(expiryDate) ?? 'No expiry',
      getDetail: (document) => (getDocumentStatus(document, today) === 'expired' ? 'Expired' : null),
    },
  ];
}
