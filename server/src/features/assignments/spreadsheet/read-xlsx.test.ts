import { ERROR_MESSAGES } from '@berthbook/domain/errors';
import { LIMITS } from '@berthbook/domain/limits';
import { expect, test } from 'vitest';
import { buildWorkbook } from '../../../../test-support/workbook';
import { readSpreadsheet } from './read-spreadsheet';

const buildRowXml = (column, rowNumber, value = '1', attributes = '') =>
  `<row r="${rowNumber}"><c r="${column}${rowNumber}" ${attributes}><v>${value}</v></c></row>`;

test.each([
  ['a date cell', buildWorkbook(buildRowXml('A', 1, '42627', 's="1"')), '2016-09-14'],
  [
    'a date in the 1904 system',
    buildWorkbook(buildRowXml('A', 1, '41165', 's="1"'), '<workbookPr date1904="1"/>'),
    '2016-09-14',
  ],
  [
    'a 1904 date saved by LibreOffice',
    buildWorkbook(buildRowXml('A', 1, '41165', 's="1"'), '<workbookPr date1904="true"/>'),
    '2016-09-14',
  ],
  ['an error cell as text', buildWorkbook(buildRowXml('A', 1, '#REF!', 't="e"')), '#REF!'],
  [
    'a sheet with a formatted empty cell far away',
    buildWorkbook(`${buildRowXml('A', 1)}<row r="1048576"><c r="XFD1048576" s="1"/></row>`),
    '1',
  ],
  [
    'a sheet with many indented empty rows',
    buildWorkbook(buildRowXml('A', 1) + '\n    <row r="2"/>'.repeat(100_000)),
    '1',
  ],
])('reads %s', async (_description, bytes, expected) => {
  expect(await readSpreadsheet(bytes)).toEqual([
    { name: 'Service', rows: [{ rowNumber: 1, cells: [expected] }] },
  ]);
});

test.each([
  ['A', 1048576],
  ['XFD', 5000],
])('rejects a value at %s%i', async (column, rowNumber) => {
  await expect(readSpreadsheet(buildWorkbook(buildRowXml(column, rowNumber)))).rejects.toMatchObject({
    fields: { file: ERROR_MESSAGES.spreadsheet_row_limit },
  });
});

test('rejects a workbook over the unpacked size limit', async () => {
  const bytes = buildWorkbook(' '.repeat(LIMITS.spreadsheetUnpackedBytes));
  await expect(readSpreadsheet(bytes)).rejects.toMatchObject({
    fields: { file: ERROR_MESSAGES.spreadsheet_too_large },
  });
});

test.each([
  ['text node', ' '.repeat(300_000)],
  ['comment', `<!--${'<a>'.repeat(100_000)}-->`],
  ['CDATA section', `<![CDATA[${'<a>'.repeat(100_000)}]]>`],
  ['attribute', `<a b="${'<a>'.repeat(100_000)}"/>`],
])('rejects an oversized %s', async (_description, tokenXml) => {
  const bytes = buildWorkbook(buildRowXml('A', 1) + tokenXml);
  await expect(readSpreadsheet(bytes)).rejects.toMatchObject({ code: 'file_corrupt' });
});

test('rejects a truncated workbook', async () => {
  const bytes = buildWorkbook(buildRowXml('A', 1)).subarray(0, 300);
  await expect(readSpreadsheet(bytes)).rejects.toMatchObject({ code: 'file_corrupt' });
});
