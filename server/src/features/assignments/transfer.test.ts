import { ERROR_MESSAGES } from '@berthbook/domain/errors';
import { LIMITS } from '@berthbook/domain/limits';
import { assignmentFieldsSchema } from '@berthbook/domain/schemas/assignment';
import { beforeEach, expect, test } from 'vitest';
import { buildAssignment } from '../../../test-support/fixtures';
import { buildErrorResponse } from '../../../test-support/test-client';
import { setUpTestServer } from '../../../test-support/test-server';

const server = await setUpTestServer();
let seafarer;

beforeEach(async () => {
  seafarer = await server.registerSeafarer();
});

const CSV = Buffer.from('Company,Rank,Vessel,Type,From,To\nExample,AB,Alpha,Tug,01/02/2020,03/04/2020');
const previewFile = (bytes, fields = {}) =>
  seafarer.postFile('/api/assignments/import/preview', bytes, fields);
const importRows = (rows) => seafarer.post('/api/assignments/import', { rows });
const listAssignments = async () => (await seafarer.get('/api/assignments')).body.items;
const buildRows = (length) =>
  Array.from({ length }, (_, index) => buildAssignment({ vesselName: `MV ${index}` }));

test('saves nothing during a preview', async () => {
  await previewFile(CSV, { dateOrder: 'dayFirst' });
  expect(await listAssignments()).toEqual([]);
});

test('applies the chosen date order', async () => {
  const { body } = await previewFile(CSV, { dateOrder: 'monthFirst' });
  expect(body).toMatchObject({ rows: [{ signOn: '2020-01-02' }], problems: [], ambiguousDate: null });
});

test('adds each row once when the same import runs twice concurrently', async () => {
  const responses = await Promise.all([importRows(buildRows(3)), importRows(buildRows(3))]);
  expect(responses.map(({ body }) => body)).toContainEqual({ createdCount: 0, duplicateCount: 3 });
  expect(await listAssignments()).toHaveLength(3);
});

test('imports up to the assignment limit', async () => {
  const { body } = await importRows(buildRows(LIMITS.assignmentsPerSeafarer));
  expect(body).toEqual({ createdCount: LIMITS.assignmentsPerSeafarer, duplicateCount: 0 });
});

test.each([
  ['validation_failed', 422, [buildAssignment(), buildAssignment({ rank: '' })]],
  ['open_assignment_exists', 409, buildRows(2).map((row) => ({ ...row, signOff: null }))],
  ['assignment_limit', 409, buildRows(LIMITS.assignmentsPerSeafarer + 1)],
])('saves no row after %s', async (code, status, rows) => {
  expect(await importRows(rows)).toMatchObject(buildErrorResponse(status, code));
  expect(await listAssignments()).toEqual([]);
});

test('rejects a file one byte over the size limit', async () => {
  expect(await previewFile(Buffer.alloc(LIMITS.spreadsheetBytes + 1, 'a'))).toMatchObject(
    buildErrorResponse(422, 'validation_failed', { file: ERROR_MESSAGES.spreadsheet_too_large }),
  );
});

test.each([
  '=1+1',
  '+63',
  '-',
  '@home',
  "'t Hoen",
  "'=1",
  "''",
  'Total',
  'N/A',
  'a;b,"c"\r\nd',
  'Олексій 王伟',
])('imports every exported field unchanged when the text is %j', async (text) => {
  const expected = assignmentFieldsSchema.parse({
    company: text,
    rank: text,
    vesselName: text,
    vesselType: text,
    flag: text,
    engineType: text,
    description: text,
    imo: '9319466',
    grossTonnage: 30000,
    deadweight: 50000,
    enginePowerKw: 9000,
    signOn: '2024-01-02',
    plannedSignOff: '2024-06-07',
  });
  await importRows([expected]);
  const exported = await seafarer.get('/api/assignments/export');
  const { body } = await previewFile(exported.body);
  expect(body).toEqual({ rows: [expected], problems: [], duplicateCount: 1, ambiguousDate: null });
});
