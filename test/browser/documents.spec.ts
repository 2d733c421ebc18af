import { expect, test } from '../support/fixtures';
import { createImageFile } from '../support/image-files';
import {
  addDocument,
  chooseFiles,
  chooseOption,
  fillFields,
  getControl,
  getDateFromToday,
  getField,
  getText,
  openArea,
  pressDialogButton,
  registerSeafarer,
} from '../support/seafarer-app';

test.beforeEach(async ({ page }) => {
  await registerSeafarer(page);
  await openArea(page, 'Documents');
});

test('acceptance check 3: 30 days from expiry with a 60-day lead is expiring and on Home', async ({
  page,
}) => {
  await addDocument(page, 'Basic Training', {
    'Expiry date': getDateFromToday(30),
    'Alert lead in days': '60',
  });
  await expect(getControl(page, /^Basic Training/)).toContainText('Expiring');
  await getControl(page, 'Home').click();
  await expect(page.getByRole('region', { name: 'Expiring within 90 days' })).toContainText('Basic Training');
});

test('acceptance check 4: an expiry of yesterday is expired', async ({ page }) => {
  await addDocument(page, 'Passport', { 'Expiry date': getDateFromToday(400) });
  await getControl(page, /^Passport/).click();
  await fillFields(page, { 'Expiry date': getDateFromToday(-1) });
  await getControl(page, 'Save').click();
  await expect(getControl(page, /^Passport/)).toContainText('Expired');
});

test('a catalogue type fills in the title and category', async ({ page }) => {
  await getControl(page, 'Add document').click();
  await chooseOption(page, 'Type', 'Passport');
  await expect(getField(page, 'Title')).toHaveValue('Passport');
  await expect(page.getByRole('radio', { name: 'Travel' })).toBeChecked();
});

test('an ambiguous date is refused with its cause', async ({ page }) => {
  await getControl(page, 'Add document').click();
  await chooseOption(page, 'Type', 'Passport');
  await fillFields(page, { 'Expiry date': '03/04/2030' });
  await getControl(page, 'Save').click();
  await expect(getText(page, /could be read either way/)).toBeVisible();
  await expect(getField(page, 'Expiry date')).toBeFocused();
});

test('a truncated image is refused when it is picked', async ({ page }) => {
  const image = await createImageFile('certificate');
  await getControl(page, 'Add document').click();
  await chooseFiles(page, 'File', { ...image, buffer: image.buffer.subarray(0, image.buffer.length / 2) });
  await expect(getText(page, /damaged or incomplete/)).toBeVisible();
});

test('search finds a document by an alias of its type', async ({ page }) => {
  await addDocument(page, 'Passport');
  await addDocument(page, "Seaman's Book");
  await page.getByRole('searchbox').fill('cdc');
  await expect(page.getByRole('main').getByRole('link', { name: /expire/ })).toHaveText([/^Seaman's Book/]);
});

test('a deleted document leaves the list', async ({ page }) => {
  await addDocument(page, 'Passport');
  await getControl(page, /^Passport/).click();
  await getControl(page, 'Delete').click();
  await pressDialogButton(page, 'Delete');
  await expect(getText(page, 'No documents yet')).toBeVisible();
});
