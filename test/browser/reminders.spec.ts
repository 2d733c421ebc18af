import { expect, test } from '../support/fixtures';
import {
  addDocument,
  expectScreen,
  getControl,
  getDateFromToday,
  getField,
  getText,
  openArea,
  pressDialogButton,
  registerSeafarer,
} from '../support/seafarer-app';

const REMINDER_PATTERN = /Passport expires on/;

/** The default lead of 60 days puts the first reminder 2 days ahead. */
async function registerWithPassport(page, options) {
  await registerSeafarer(page, options);
  await openArea(page, 'Documents');
  await addDocument(page, 'Passport', { 'Expiry date': getDateFromToday(62) });
  await expect(getControl(page, /^Passport/)).toBeVisible();
}

async function reopenAfterFirstReminder(page) {
  await page.clock.setSystemTime(new Date(`${getDateFromToday(3)}T12:00:00`));
  await page.reload();
}

test('acceptance check 5: with notifications denied, the banner appears and the save succeeds', async ({
  page,
  context,
}) => {
  // Chromium denies every permission that is not in the list.
  await context.grantPermissions([]);
  await registerWithPassport(page);
  await expect(getText(page, /^Reminders are off/)).toBeVisible();
  await page.reload();
  await expect(getControl(page, /^Passport/)).toBeVisible();
});

test('a due reminder shows when the app opens, and opens its document', async ({ page, context }) => {
  await context.grantPermissions(['notifications']);
  await registerWithPassport(page, { isOwnDevice: true });
  await reopenAfterFirstReminder(page);
  await expect(page.getByRole('dialog')).toContainText(REMINDER_PATTERN);
  await pressDialogButton(page, 'Open document');
  await expect(getField(page, 'Title')).toHaveValue('Passport');
});

test('a due reminder shows once', async ({ page }) => {
  await registerWithPassport(page);
  await reopenAfterFirstReminder(page);
  await pressDialogButton(page, 'Close');
  await page.reload();
  await expectScreen(page, 'Documents');
  await openArea(page, 'Assignments');
  await expect(getText(page, REMINDER_PATTERN)).toHaveCount(0);
});

test('a due reminder shows in a browser without the Notification API', async ({ page }) => {
  await page.addInitScript(() => delete window.Notification);
  await registerWithPassport(page);
  await reopenAfterFirstReminder(page);
  await expect(page.getByRole('dialog')).toContainText(REMINDER_PATTERN);
});

test('on a shared computer, reminders are stored only in the tab', async ({ page, context }) => {
  await registerWithPassport(page);
  await expect.poll(() => page.evaluate(() => JSON.stringify(sessionStorage))).toMatch(REMINDER_PATTERN);
  expect(JSON.stringify(await context.storageState({ indexedDB: true }))).not.toMatch(REMINDER_PATTERN);
});
