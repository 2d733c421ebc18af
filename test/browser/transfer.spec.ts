import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/fixtures';
import {
  addDocument,
  chooseFiles,
  getControl,
  getText,
  openArea,
  registerSeafarer,
} from '../support/seafarer-app';

const CSV_ROWS = [
  'Company;Rank;Vessel Name;Vessel Type;Signed On;Signed Off',
  'Example Lines;3/O;SAMPLE ONE;Bulker;01/02/2024;03/04/2024',
  'Example Lines;3/O;SAMPLE TWO;Bulker;soon;05/06/2024',
];

async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), getControl(page, buttonName).click()]);
  return readFile(await download.path());
}

async function previewImport(page, buffer) {
  await page.goto('/assignments/import');
  await chooseFiles(page, 'Choose a file', { name: 'service.csv', mimeType: 'text/csv', buffer });
}

async function previewSampleImport(page) {
  await previewImport(page, Buffer.from(CSV_ROWS.join('\r\n')));
  await getControl(page, 'Day first: 1 Feb 2024').click();
}

test.beforeEach(({ page }) => registerSeafarer(page));

test('an import asks for the date order, names the bad row and saves the good one', async ({ page }) => {
  await previewSampleImport(page);
  await expect(getText(page, /^Row 3 · Signed On · “soon”/)).toBeVisible();
  await getControl(page, 'Save').click();
  await expect(page.getByRole('region', { name: 'Total sea days' })).toContainText('63');
});

test('importing an export adds nothing', async ({ page }) => {
  await previewSampleImport(page);
  await getControl(page, 'Save').click();
  await previewImport(page, await downloadFile(page, 'Export'));
  await expect(getText(page, 'Already there, so skipped: 1')).toBeVisible();
  await expect(getControl(page, 'Save')).toBeDisabled();
});

test('a file that is no spreadsheet is refused with what to do', async ({ page }) => {
  await previewImport(page, Buffer.from('%PDF-1.7\n\xff\xfe', 'latin1'));
  await expect(page.getByRole('alert')).toContainText('XLSX');
});

test('Profile shares the CV as a PDF', async ({ page }) => {
  await page.goto('/profile');
  expect((await downloadFile(page, 'Share CV')).toString('latin1', 0, 5)).toBe('%PDF-');
});

test('chosen documents are shared as one PDF', async ({ page }) => {
  await openArea(page, 'Documents');
  await addDocument(page, 'Passport');
  await getControl(page, 'PDF pack').click();
  await page.getByRole('checkbox', { name: 'Passport' }).click();
  expect((await downloadFile(page, 'Share PDF')).toString('latin1', 0, 5)).toBe('%PDF-');
});
