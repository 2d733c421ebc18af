import { randomUUID } from 'node:crypto';
import { expect } from '../support/fixtures';
import { openPortalArea, registerCompany, test } from '../support/portal';
import {
  expectScreen,
  fillFields,
  getControl,
  getText,
  PASSWORD,
  pressDialogButton,
  signIn,
} from '../support/seafarer-app';

const NEW_PASSWORD = 'forward-capstan-58';
const CODE_PATTERN = /\b\d{6}\b/;

async function submitSettingsDialog(page, name, valuesByLabel) {
  await openPortalArea(page, 'Settings');
  await getControl(page, name).click();
  await fillFields(page, valuesByLabel);
  await pressDialogButton(page, name);
}

test('a reset by mailed code replaces the password and ends other sessions', async ({
  portalPage,
  page,
  server,
}) => {
  const { email } = await registerCompany(portalPage, server, { isApproved: false });
  await page.goto('/company/login');
  await getControl(page, 'Forgot password').click();
  await expectScreen(page, 'Forgot password');
  await fillFields(page, { 'E-mail': email });
  await getControl(page, 'Send code').click();

  const [code] = (await server.waitForMail(email, /password/i)).text.match(CODE_PATTERN);
  await fillFields(page, { Code: code, 'New password': NEW_PASSWORD });
  await getControl(page, 'Change password').click();
  await expectScreen(page, 'Company sign-in');
  await signIn(page, email, NEW_PASSWORD);
  await expectScreen(page, 'Overview');

  await portalPage.reload();
  await expectScreen(portalPage, 'Company sign-in');
});

test('Overview shows the address until it is confirmed', async ({ portalPage, server }) => {
  const { email } = await registerCompany(portalPage, server, { isApproved: false });
  await expect(getText(portalPage, email)).toBeVisible();

  const [code] = (await server.waitForMail(email, CODE_PATTERN)).text.match(CODE_PATTERN);
  await getControl(portalPage, 'Confirm e-mail').click();
  await fillFields(portalPage, { Code: code });
  await pressDialogButton(portalPage, 'Confirm e-mail');
  await expect(getText(portalPage, email)).toHaveCount(0);
});

test('a changed password works at the next login', async ({ portalPage, page, server }) => {
  const { email } = await registerCompany(portalPage, server, { isApproved: false });
  await submitSettingsDialog(portalPage, 'Change password', {
    'Current password': PASSWORD,
    'New password': NEW_PASSWORD,
  });
  await expect(getText(portalPage, 'Password changed')).toBeVisible();

  await page.goto('/company/login');
  await signIn(page, email, NEW_PASSWORD);
  await expectScreen(page, 'Overview');
});

test('a wrong current password is reported in the dialog', async ({ portalPage, server }) => {
  await registerCompany(portalPage, server, { isApproved: false });
  await submitSettingsDialog(portalPage, 'Change password', {
    'Current password': 'a-wrong-password',
    'New password': NEW_PASSWORD,
  });
  await expect(portalPage.getByRole('dialog').getByRole('alert')).toHaveText(
    'This is not your current password.',
  );
});

test('a changed address needs confirmation', async ({ portalPage, server }) => {
  await registerCompany(portalPage, server, { isApproved: false });
  const newEmail = `${randomUUID()}@example.com`;
  await submitSettingsDialog(portalPage, 'Change e-mail', {
    'New e-mail': newEmail,
    'Current password': PASSWORD,
  });
  await expect(portalPage.getByText(`Is ${newEmail} your address?`)).toBeVisible();
});

test('the daily mail stays off after a reload', async ({ portalPage, server }) => {
  await registerCompany(portalPage, server, { isApproved: false });
  await openPortalArea(portalPage, 'Settings');
  const checkbox = portalPage.getByRole('checkbox', { name: 'Send me the daily mail' });
  await expect(checkbox).toBeChecked();
  await checkbox.click();
  await expect(getText(portalPage, 'Saved')).toBeVisible();

  await portalPage.reload();
  await expect(checkbox).not.toBeChecked();
});

for (const title of ['Terms of use', 'Privacy notice']) {
  test(`registration opens "${title}" in a new tab`, async ({ portalPage }) => {
    await portalPage.goto('/company/register');
    const [legalPage] = await Promise.all([
      portalPage.context().waitForEvent('page'),
      portalPage.getByRole('link', { name: title }).click(),
    ]);
    await expectScreen(legalPage, title);
  });
}
