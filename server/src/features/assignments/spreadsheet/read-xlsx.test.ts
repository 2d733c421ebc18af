import { ERROR_MESSAGES } from '@berthbook/domain/errors';
import { LIMITS } from '@berthbook/domain/limits';
import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { readSpreadsheet } from './read-spreadsheet';

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function buildWorkbook(rowsXml, propertiesXml = '') {
  return zipSync({
    'xl/workbook.xml': strToU8(`<workbook xmlns:r="${RELATIONSHIPS}">${propertiesXml}
      <sheets><sheet name="Service" sheetId="1" r:id="rId1"/></sheets></workbook>`),
    'xl/_rels/workbook.xml.rels': strToU8(`<Relationships>
      <Relationship Id="rId1" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet1.xml"/>
      <Relationship Id="rId2" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/></Relationships>`),
    'xl/styles.xml': strToU8(
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ),
    'xl/worksheets/sheet1.xml': strToU8(
      `<worksheet xmlns:r="${RELATIONSHIPS}"><sheetData>${rowsXml}</sheetData></worksheet>`,
    ),
  });
}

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

test('rejects a truncated workbook', async () => {
  const bytes = buildWorkbook(buildRowXml('A', 1)).subarray(0, 300);
  await expect(readSpreadsheet(bytes)).rejects.toMatchObject({ code: 'file_corrupt' });
});
