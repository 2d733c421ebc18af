import { shiftByDays, toIsoDate } from '@berthbook/domain/dates/iso-date';
import { parse as parseContentDisposition } from 'content-disposition';
import { beforeEach, expect, test } from 'vitest';
import { buildAssignment, buildDocument, createImage } from '../../../test-support/fixtures';
import { readPdfPages } from '../../../test-support/pdf-reader';
import { setUpTestServer } from '../../../test-support/test-server';

const NAMES = ['Nguyễn Thị Ánh', 'Олексій', 'Γιώργος', 'Peña', '王伟'];

const server = await setUpTestServer();
let seafarer;

beforeEach(async () => {
  seafarer = await server.registerSeafarer();
});

const downloadCv = () => seafarer.get('/api/profile/cv');
const readPageTexts = async () => (await readPdfPages((await downloadCv()).body)).map(({ text }) => text);
const readCvText = async () => (await readPageTexts()).join(' ');

test.each(NAMES)('the text layer starts with the name %s', async (fullName) => {
  await seafarer.put('/api/profile', { fullName });
  expect(await readCvText()).toMatch(new RegExp(`^${fullName} `));
});

test('one line mixes scripts', async () => {
  await seafarer.put('/api/profile', { summary: NAMES.join(', ') });
  expect(await readCvText()).toContain(NAMES.join(', '));
});

test('the Chinese font is embedded only when needed', async () => {
  expect((await downloadCv()).body.includes('NotoSansSC')).toBe(false);
  await seafarer.put('/api/profile', { fullName: '王伟' });
  expect((await downloadCv()).body.includes('NotoSansSC')).toBe(true);
});

test('omits emoji', async () => {
  await seafarer.put('/api/profile', { summary: 'Ready 👩🏽‍✈️🇵🇭 to sail 🚢' });
  expect(await readCvText()).toContain('Ready to sail Sea service');
});

test('marks a letter that no font has', async () => {
  await seafarer.put('/api/profile', { summary: 'Kim 김' });
  expect(await readCvText()).toContain('Kim \uFFFD');
});

test('wraps a word that is wider than the page without losing characters', async () => {
  await seafarer.put('/api/profile', { summary: 'W'.repeat(2000) });
  const lines = (await readCvText()).match(/W{2,}/g);
  expect(lines.length).toBeGreaterThan(20);
  expect(lines.join('')).toHaveLength(2000);
});

test('shows availability and the nearest airport', async () => {
  await seafarer.put('/api/profile', { availableFrom: '2040-03-14', nearestAirport: 'Manila' });
  expect(await readCvText()).toContain('NEAREST AIRPORT Manila AVAILABLE FROM 14 Mar 2040');
});

test('embeds the photo', async () => {
  await seafarer.postFile('/api/profile/photo', await createImage().toBuffer());
  expect((await downloadCv()).body.includes('/DCTDecode')).toBe(true);
});

test('omits renewed and archived documents', async () => {
  const renewed = buildDocument({ number: 'NO-RENEWED' });
  await seafarer.post('/api/documents', renewed);
  await seafarer.post('/api/documents', buildDocument({ number: 'NO-CURRENT', replacesId: renewed.id }));
  await seafarer.post('/api/documents', buildDocument({ number: 'NO-ARCHIVED', isArchived: true }));
  expect((await readCvText()).match(/NO-\w+/g)).toEqual(['NO-CURRENT']);
});

test('omits documents of the category other', async () => {
  await seafarer.post('/api/documents', buildDocument({ number: 'NO-CERTIFICATE', category: 'certificate' }));
  await seafarer.post('/api/documents', buildDocument({ number: 'NO-CONTRACT', category: 'other' }));
  expect((await readCvText()).match(/NO-\w+/g)).toEqual(['NO-CERTIFICATE']);
});

test('totals exclude planned days and state them separately', async () => {
  const today = toIsoDate(new Date());
  await seafarer.post(
    '/api/assignments',
    buildAssignment({ signOn: shiftByDays(today, -39), signOff: shiftByDays(today, 20) }),
  );
  const text = await readCvText();
  expect(text).toContain('40 days served');
  expect(text).toContain('Chief Officer 1 m 10 d 40 Oil Tanker 1 m 10 d 40');
  expect(text).toContain('Not included: 20 planned days.');
});

test('every page of a long table has the header and a page number', async () => {
  for (let year = 1980; year < 2020; year++) {
    await seafarer.post(
      '/api/assignments',
      buildAssignment({ signOn: `${year}-01-01`, signOff: `${year}-06-30` }),
    );
  }
  expect(await readPageTexts()).toEqual([
    expect.stringMatching(/VESSEL TYPE AND SIZE.*Page 1 of 2/),
    expect.stringMatching(/VESSEL TYPE AND SIZE.*Page 2 of 2/),
  ]);
});

test('the file name keeps letters and has no path or quote characters', async () => {
  await seafarer.put('/api/profile', { fullName: '../王伟 "Peña"' });
  const header = (await downloadCv()).headers['content-disposition'];
  expect(header).toMatch(/^attachment; [ -~]+$/);
  expect(parseContentDisposition(header).parameters.filename).toBe('CV - ..-王伟 -Peña-.pdf');
});
