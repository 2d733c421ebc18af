import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/fixtures';
import {
  addDocument,
  expectScreen,
  fillFields,
  getControl,
  getText,
  openArea,
  PASSWORD,
  registerSeafarer,
  signIn,
} from '../support/seafarer-app';

const NEW_PASSWORD = 'port-side-bollard-93';

async function readMailedCode(server, email, pattern) {
  const { text } = await server.waitForMail(email, pattern);
  return /\b\d{6}\b/.exec(text)[0];
}

test('a reset of an unconfirmed account asks for a document number and ends other sessions', async ({
  page,
  context,
  server,
}) => {
  const email = await registerSeafarer(page);
  await openArea(page, 'Documents');
  await addDocument(page, 'Passport', { Number: 'P 1234567' });

  const otherTab = await context.newPage();
  await otherTab.goto('/');
  await getControl(otherTab, 'Forgot password').click();
  await expectScreen(otherTab, 'Forgot password');
  await fillFields(otherTab, { 'E-mail': email });
  await getControl(otherTab, 'Send code').click();
  await fillFields(otherTab, {
    Code: await readMailedCode(server, email, /password/i),
    'New password': NEW_PASSWORD,
  });
  await getControl(otherTab, 'Change password').click();
  await fillFields(otherTab, { 'Document number': 'p1234567' });
  await getControl(otherTab, 'Change password').click();
  await expectScreen(otherTab, 'Sign in');
  await signIn(otherTab, email, NEW_PASSWORD);

  await expectScreen(otherTab, 'Home');
  await expectScreen(page, 'Sign in');
});

test('Home asks for confirmation of the address until its code is entered', async ({ page, server }) => {
  const email = await registerSeafarer(page);
  await getControl(page, 'Skip for now').click();
  await expect(getText(page, new RegExp(email))).toBeVisible();
  await getControl(page, 'Confirm e-mail').click();
  await fillFields(page, { Code: await readMailedCode(server, email) });
  await getControl(page, 'Confirm e-mail').click();
  await expectScreen(page, 'Home');
  await expect(getText(page, new RegExp(email))).toHaveCount(0);
});

test('signing in cancels a deletion request and says so', async ({ page }) => {
  const email = await registerSeafarer(page);
  await openArea(page, 'Settings');
  await getControl(page, 'Request data deletion').click();
  await fillFields(page, { Password: PASSWORD });
  await getControl(page, 'Delete my data').click();
  await expect(getText(page, /deletion request is confirmed/)).toBeVisible();
  await signIn(page, email);
  await expect(getText(page, /deletion request is cancelled/)).toBeVisible();
});

test('"Download my data" gives a ZIP archive', async ({ page }) => {
  await registerSeafarer(page);
  await openArea(page, 'Settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getControl(page, 'Download my data').click(),
  ]);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^PK[^]*\.json/);
});
