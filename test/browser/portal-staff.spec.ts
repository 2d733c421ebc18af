import { randomUUID } from 'node:crypto';
import { expect } from '../support/fixtures';
import { getRow, openPortalArea, registerCompany, test } from '../support/portal';
import {
  expectScreen,
  fillFields,
  getControl,
  getText,
  PASSWORD,
  pressDialogButton,
  signIn,
} from '../support/seafarer-app';

async function addRecruiter(adminPage, recruiterPage, server) {
  const email = `${randomUUID()}@example.com`;
  await openPortalArea(adminPage, 'Staff');
  await getControl(adminPage, 'Invite staff').click();
  await fillFields(adminPage, { 'E-mail': email });
  await pressDialogButton(adminPage, 'Send invitation');

  const [invitationUrl] = (await server.waitForMail(email)).text.match(/http\S+/);
  await recruiterPage.goto(invitationUrl);
  await fillFields(recruiterPage, { 'Your full name': 'Sample Recruiter', Password: PASSWORD });
  await recruiterPage.getByRole('checkbox').check();
  await getControl(recruiterPage, 'Accept invitation').click();
  await expect(getControl(recruiterPage, 'Members 0')).toBeVisible();
  return invitationUrl;
}

test('a new company gets its join code only after approval', async ({ portalPage, server }) => {
  const { companyId, joinCode } = await registerCompany(portalPage, server, { isApproved: false });
  await openPortalArea(portalPage, 'Join code');
  await expect(getText(portalPage, 'Opens after approval')).toBeVisible();

  await server.approveCompany(companyId);
  await portalPage.reload();
  await expect(getText(portalPage, `${server.url}/join/${joinCode}`)).toBeVisible();
});

test('an invitation works once', async ({ portalPage, page, server }) => {
  await registerCompany(portalPage, server);
  await page.goto(await addRecruiter(portalPage, page, server));
  await expect(getText(page, 'No longer available')).toBeVisible();
});

test('removed staff return to the login page without interaction', async ({ portalPage, page, server }) => {
  await registerCompany(portalPage, server);
  await addRecruiter(portalPage, page, server);
  await openPortalArea(page, 'Jobs');
  await portalPage.reload();
  await getRow(portalPage, 'Sample Recruiter').getByRole('button', { name: 'Remove' }).click();
  await pressDialogButton(portalPage, 'Remove');
  await expect(getText(portalPage, 'Sample Recruiter removed')).toBeVisible();

  await expectScreen(page, 'Company sign-in');
  await expect(page).toHaveURL('/company/login?redirect=%2Fjobs');
});

test('the last admin cannot leave', async ({ portalPage, server }) => {
  await registerCompany(portalPage, server, { isApproved: false });
  await openPortalArea(portalPage, 'Staff');
  await getControl(portalPage, 'Leave').click();
  await pressDialogButton(portalPage, 'Leave');
  await expect(getText(portalPage, /^A company needs at least one admin/)).toBeVisible();
});

test('signing in continues to the requested page', async ({ portalPage, server }) => {
  const { email } = await registerCompany(portalPage, server, { isApproved: false });
  await getControl(portalPage, 'Sign out').click();
  await pressDialogButton(portalPage, 'Sign out');
  await expectScreen(portalPage, 'Company sign-in');

  await portalPage.goto('/company/jobs?status=closed');
  await signIn(portalPage, email, 'a-wrong-password');
  await expect(portalPage.getByRole('alert')).toContainText('password is wrong');
  await signIn(portalPage, email);
  await expect(getText(portalPage, 'No closed jobs')).toBeVisible();
});
