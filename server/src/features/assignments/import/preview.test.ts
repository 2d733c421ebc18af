import { ERROR_MESSAGES } from '@berthbook/domain/errors';
import { LIMITS } from '@berthbook/domain/limits';
import { assignmentFieldsSchema } from '@berthbook/domain/schemas/assignment';
import { expect, test } from 'vitest';
import { buildImportPreview } from './preview';

const HEADER = 'Company,Rank,Vessel Name,Vessel Type,Signed On,Signed Off';
const buildLine = (signOn = '14/09/2016', signOff = '02/10/2017', vesselName = 'Peña') =>
  `Example,AB,${vesselName},Tug,${signOn},${signOff}`;
const LINE = buildLine();
const CSV = `${HEADER}\n${LINE}\n`;
const EXPECTED = assignmentFieldsSchema.parse({
  company: 'Example',
  rank: 'AB',
  vesselName: 'Peña',
  vesselType: 'Tug',
  signOn: '2016-09-14',
  signOff: '2017-10-02',
});
const previewCsv = (content, stored = []) => buildImportPreview(Buffer.from(content), stored);
const previewLines = (lines, stored = []) => previewCsv([HEADER, ...lines].join('\n'), stored);
const buildLines = (length) => Array.from({ length }, (_, index) => LINE.replace('Peña', `MV ${index}`));

test.each([
  ['semicolons below a title', `Sea service, deck\n\n${CSV.replaceAll(',', ';')}`],
  ['a byte-order mark', `\uFEFF${CSV}`],
  ['UTF-16 and tabs', Buffer.from(`\uFEFF${CSV.replaceAll(',', '\t')}`, 'utf16le')],
  ['mixed line endings', CSV.replace('\n', '\r\n')],
  ['a totals row', `${CSV}Total,,,,,384 days`],
  ['a repeated header', CSV + HEADER],
  ['trailing empty rows', CSV + ',,,,,\n'.repeat(9000)],
  [
    'other headers',
    'End Date,From (dd/mm/yy),Vsl Type,VSL NAME,rank,MANG. COMPANY/PRINCIPAL\n2.10.17,14.09.16,Tug,Peña,AB,Example',
  ],
])('reads a file with %s', async (_description, content) => {
  expect(await previewCsv(content)).toMatchObject({ rows: [EXPECTED], problems: [] });
});

test.each(['2016-09-14', '14-Sep-2016', '9/14/2016 12:00 AM', '42627'])('reads the date %s', async (text) => {
  expect((await previewLines([buildLine(text, '2017-10-02')])).rows).toEqual([EXPECTED]);
});

test.each(['', 'Present', 'on board', 'till date'])('reads %j as an open sign-off', async (text) => {
  expect((await previewLines([buildLine('14/09/2016', text)])).rows).toMatchObject([{ signOff: null }]);
});

test('applies the date order of a later row to the whole file', async () => {
  const { rows } = await previewLines([buildLine('01/02/2016'), buildLine('09/14/2016')]);
  expect(rows[0].signOn).toBe('2016-01-02');
});

test.each([
  ['no date proves an order', []],
  ['dates prove both orders', [buildLine('14/09/2016', '10/22/2017')]],
])('asks for the date order when %s', async (_description, lines) => {
  expect(await previewLines([buildLine('01/02/2016', ''), ...lines])).toMatchObject({
    ambiguousDate: '01/02/2016',
    problems: [{ rowNumber: 2, column: 'Signed On', message: ERROR_MESSAGES.ambiguous_date }],
  });
});

test.each([
  ['invalid_date', buildLine('31/02/2016')],
  ['required', 'Total,AB,Alpha,Tug,,'],
  ['sign_off_before_sign_on', buildLine('14/09/2018')],
  ['import_quote_unbalanced', `"${LINE}`],
  ['import_surplus_cells', `Acme,${LINE}`],
  ['import_not_assignment', 'Signed by the master'],
])('reports %s with the row number', async (code, line) => {
  expect(await previewLines([LINE, '', line])).toMatchObject({
    rows: [EXPECTED],
    problems: [{ rowNumber: 4, message: ERROR_MESSAGES[code] }],
  });
});

test.each([
  ['GT', '"32,987.00"', { grossTonnage: 32987 }],
  ['GT,GRT', ',32.000', { grossTonnage: 32000 }],
  ['IMO,GT', '9.319466E+06,3.298700E+04', { imo: '9319466', grossTonnage: 32987 }],
  ['IMO', '９３１９４６６', { imo: '9319466' }],
  ['IMO', 'N/A', { imo: null }],
  ['BHP,kW', '12000,8950 kW', { enginePowerKw: 8950 }],
  ['Type', 'Contract', { vesselType: 'Tug' }],
])('reads the columns %s from %s', async (columns, values, expected) => {
  expect(await previewCsv(`${HEADER},${columns}\n${LINE},${values}`)).toMatchObject({
    rows: [expected],
    problems: [],
  });
});

test.each([
  ['Main Engine (BHP)', '12000', 'import_power_column_skipped', [EXPECTED]],
  ['kW/BHP', '12000', 'import_power_column_skipped', [EXPECTED]],
  ['GT', '4.46E+04', 'invalid_quantity', []],
  ['kW', '12000 BHP', 'import_power_not_kw', []],
  ['GT,GRT', '100,200', 'import_columns_conflict', []],
])('reports the columns %s with %s as %s', async (columns, values, code, rows) => {
  expect(await previewCsv(`${HEADER},${columns}\n${LINE},${values}`)).toMatchObject({
    rows,
    problems: [{ message: ERROR_MESSAGES[code] }],
  });
});

test('names a missing required column', async () => {
  expect(await previewCsv(CSV.replace('Rank', 'Other'))).toMatchObject({
    rows: [],
    problems: [{ rowNumber: 1, column: 'Rank', message: ERROR_MESSAGES.import_column_missing }],
  });
});

test('counts a repeated row as a duplicate', async () => {
  expect((await previewLines([LINE, LINE])).duplicateCount).toBe(1);
});

test.each([
  ['open_assignment_exists', buildLine('14/09/2020', '')],
  ['import_differs_from_saved', LINE],
])('reports %s against a stored open assignment', async (code, line) => {
  expect(await previewLines([line], [{ ...EXPECTED, signOff: null }])).toMatchObject({
    rows: [],
    problems: [{ message: ERROR_MESSAGES[code] }],
  });
});

test('reports the rows past the assignment limit', async () => {
  const { problems } = await previewLines(buildLines(LIMITS.assignmentsPerSeafarer), [EXPECTED]);
  expect(problems).toMatchObject([{ rowNumber: 1001, message: ERROR_MESSAGES.assignment_limit }]);
});

test.each([
  ['Windows-1252 text', Buffer.from(CSV, 'latin1'), 'spreadsheet_unreadable'],
  ['an XLS file', Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex'), 'spreadsheet_format_unsupported'],
  ['a file without a header', LINE, 'spreadsheet_header_missing'],
  ['one row too many', CSV + buildLines(LIMITS.spreadsheetRows).join('\n'), 'spreadsheet_row_limit'],
  ['a row far below the table', CSV + '\n'.repeat(9000) + LINE, 'spreadsheet_row_limit'],
])('rejects %s', async (_description, content, code) => {
  await expect(previewCsv(content)).rejects.toMatchObject({ fields: { file: ERROR_MESSAGES[code] } });
});
