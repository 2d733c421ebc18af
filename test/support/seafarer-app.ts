import { randomUUID } from 'node:crypto';
import { shiftByDays, toIsoDate } from '@berthbook/domain/dates/iso-date';
import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';

export const PASSWORD = 'starboard-lantern-47';

export function getDateFromToday(dayCount: number): string {
  return shiftByDays(toIsoDate(new Date()), dayCount);
}

/** Covered screens stay in the DOM, so text is matched only where it is visible. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getControl(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).or(page.getByRole('link', { name, exact: true }));
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) await getField(page, label).fill(value);
}

export async function pressDialogButton(page: Page, name: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

/** Picks `value` from the catalogue, or keeps it as typed when the catalogue has no such name. */
export async function chooseOption(page: Page, label: string, value: string): Promise<void> {
  await getControl(page, new RegExp(`^${label}:`)).click();
  const picker = page.getByRole('dialog', { name: label });
  await picker.getByRole('searchbox').fill(value);
  await picker
    .getByRole('button', { name: value, exact: true })
    .or(picker.getByRole('button', { name: `Use “${value}”` }))
    .click();
}

export async function chooseFiles(
  page: Page,
  buttonName: string,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getControl(page, buttonName).click(),
  ]);
  await fileChooser.setFiles(files);
}

export async function expectScreen(page: Page, title: string): Promise<void> {
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
}

export async function openArea(page: Page, name: string): Promise<void> {
  if ((await page.getByRole('heading', { level: 1 }).textContent()) === 'Home') {
    await page
      .getByRole('link', { name: new RegExp(`^${name}`) })
      .first()
      .click();
  } else {
    await getControl(page, 'Menu').click();
    await page.getByRole('dialog').getByRole('button', { name }).click();
  }
  await expect(page.getByRole('heading', { level: 1 })).toContainText(name);
}

/** Registers through the form and ends on Profile setup. Returns the e-mail address. */
export async function registerSeafarer(
  page: Page,
  { fullName = 'Sample Seafarer', isOwnDevice = false, email = `${randomUUID()}@example.com` } = {},
): Promise<string> {
  if (page.url() === 'about:blank') await page.goto('/');
  await getControl(page, 'Register').click();
  await fillFields(page, { 'Full name': fullName, 'E-mail': email, Password: PASSWORD });
  await page.getByRole('checkbox', { name: /I accept/ }).click();
  await page.getByRole('checkbox', { name: 'This is my own device' }).setChecked(isOwnDevice);
  await getControl(page, 'Create account').click();
  await expectScreen(page, 'Profile setup');
  return email;
}

export async function signIn(page: Page, email: string, password = PASSWORD): Promise<void> {
  await fillFields(page, { 'E-mail': email, Password: password });
  await getControl(page, 'Sign in').click();
}

/** Starts and ends on the Documents list. */
export async function addDocument(
  page: Page,
  type: string,
  fields: Record<string, string> = {},
): Promise<void> {
  await getControl(page, 'Add document').click();
  await chooseOption(page, 'Type', type);
  await fillFields(page, fields);
  await getControl(page, 'Save').click();
  await expectScreen(page, 'Documents');
}

interface AssignmentEntry {
  vesselName: string;
  signOn: string;
  signOff?: string;
  rank?: string;
  vesselType?: string;
}

/** Starts on the Assignments list, fills in the form and presses Save. */
export async function submitAssignment(page: Page, entry: AssignmentEntry): Promise<void> {
  const { vesselName, signOn, signOff = '', rank = 'Third Officer', vesselType = 'Bulk Carrier' } = entry;
  await getControl(page, 'Add assignment').click();
  await fillFields(page, {
    'Vessel name': vesselName,
    Company: 'Example Lines',
    'Sign-on date': signOn,
    'Sign-off date': signOff,
  });
  await chooseOption(page, 'Vessel type', vesselType);
  await chooseOption(page, 'Rank', rank);
  await getControl(page, 'Save').click();
}

/** Ends on the Accounts list. */
export async function requestToJoin(page: Page, joinCode: string): Promise<void> {
  await openArea(page, 'Accounts');
  await getControl(page, 'Add account').click();
  await fillFields(page, { 'Join code': joinCode });
  await getControl(page, 'Find company').click();
  await pressDialogButton(page, 'Send request');
  await expectScreen(page, 'Accounts');
}
