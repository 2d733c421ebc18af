import { readFile } from 'node:fs/promises';
import { expect } from '../support/fixtures';
import {
  activateRequest,
  getRow,
  openApplication,
  openPortalArea,
  postJob,
  registerCompany,
  shortlistApplicant,
  test as portalTest,
} from '../support/portal';
import { addCareer, createSeafarer } from '../support/portal-seafarers';
import { getControl, getText, pressDialogButton } from '../support/seafarer-app';

const MEMBER_NAME = 'José Peña Sample';

const test = portalTest.extend({
  company: async ({ portalPage, server }, use) => use(await registerCompany(portalPage, server)),
  member: async ({ portalPage, server, company }, use) => {
    const member = await createSeafarer(server, MEMBER_NAME, company.joinCode);
    await activateRequest(portalPage, MEMBER_NAME);
    await use(member);
  },
});

async function runBulkAction(page, name) {
  await page.getByRole('checkbox', { name: 'Select all' }).check();
  await page.getByRole('group', { name: 'Selection' }).getByRole('button', { name }).click();
}

async function openRecordTab(page, name) {
  await openPortalArea(page, 'Members');
  await getRow(page, MEMBER_NAME).click();
  await page.getByRole('tab', { name }).click();
}

test('members activated in bulk are found without accents', async ({ portalPage, server, company }) => {
  for (const name of [MEMBER_NAME, 'Olga Example']) await createSeafarer(server, name, company.joinCode);
  await portalPage.goto('/company/requests');
  await runBulkAction(portalPage, 'Activate');
  await expect(getText(portalPage, '2 requests activated')).toBeVisible();

  await openPortalArea(portalPage, 'Members');
  await portalPage.getByRole('searchbox').fill('PENA');
  await expect(portalPage).toHaveURL(/search=PENA/);
  await expect(portalPage.getByRole('table').getByRole('link')).toHaveText([MEMBER_NAME]);
});

test('the second click of a double click activates no other request', async ({
  portalPage,
  server,
  company,
}) => {
  for (const name of ['Mia Sample', 'Zoe Sample']) await createSeafarer(server, name, company.joinCode);
  await openPortalArea(portalPage, 'Join requests');
  await getControl(portalPage, 'Activate').first().click();
  await expect(getRow(portalPage, 'Sample')).toHaveCount(1);
  await portalPage.mouse.down({ clickCount: 2 });
  await portalPage.mouse.up({ clickCount: 2 });
  await portalPage.reload();
  await expect(getRow(portalPage, 'Sample')).toHaveCount(1);
});

test('a sort order survives a reload', async ({ portalPage, server, company }) => {
  for (const name of ['Mia Sample', 'Ábel Sample', 'Zoe Sample'])
    await createSeafarer(server, name, company.joinCode);
  await openPortalArea(portalPage, 'Join requests');
  await getControl(portalPage, 'Seafarer').click();
  await portalPage.reload();
  await expect(getRow(portalPage, 'Sample')).toContainText(['Ábel', 'Mia', 'Zoe']);
});

test('a member’s scan opens in the viewer', async ({ portalPage, member }) => {
  await addCareer(member);
  await openRecordTab(portalPage, 'Documents');
  await getControl(portalPage, 'View scan of Passport').click();
  await expect(portalPage.getByAltText('Passport, page 1 of 1')).toHaveJSProperty('naturalWidth', 1600);
});

test('an open record is no longer shown after the member leaves', async ({ portalPage, member }) => {
  await addCareer(member);
  await openRecordTab(portalPage, 'Sea time');
  await expect(portalPage.getByRole('tabpanel')).toContainText('100 days');

  const { items } = await member.listMemberships();
  await member.leaveMembership(items.find(({ isDefault }) => !isDefault).id);
  await portalPage.locator('body').dispatchEvent('visibilitychange');
  await expect(getText(portalPage, 'No longer available')).toBeVisible();
  await expect(getText(portalPage, MEMBER_NAME)).toHaveCount(0);
});

test('a record edited after applying is marked', async ({ portalPage, member }) => {
  await member.applyToJob(await postJob(portalPage, { title: 'Relief mate' }));
  await member.updateProfile({ rank: 'Chief Officer' });
  await shortlistApplicant(portalPage, 'Relief mate', MEMBER_NAME);
  await expect(getRow(portalPage, MEMBER_NAME)).toContainText('Changed since applying');
});

test('applications are rejected in bulk', async ({ portalPage, member }) => {
  for (const title of ['First berth', 'Second berth'])
    await member.applyToJob(await postJob(portalPage, { title }));
  await openPortalArea(portalPage, 'Applications');
  await runBulkAction(portalPage, 'Reject');
  await pressDialogButton(portalPage, 'Reject');
  await expect(getRow(portalPage, 'Rejected')).toHaveCount(2);
});

test('a community application becomes viewed once it is admitted', async ({ portalPage, server }) => {
  await registerCompany(portalPage, server);
  const applicant = await createSeafarer(server, 'Olga Example');
  await applicant.applyToJob(await postJob(portalPage, { title: 'Open berth', isCommunity: true }));
  await openApplication(portalPage, 'Open berth', 'Olga Example');
  await expect(getRow(portalPage, 'Olga Example')).toContainText('New');
  await getControl(portalPage, 'Admit to review').click();
  await expect(getRow(portalPage, 'Olga Example')).toContainText('Viewed');
});

test('staff download a member’s CV', async ({ portalPage, member }) => {
  await addCareer(member);
  await openRecordTab(portalPage, 'Profile');
  const downloadPromise = portalPage.waitForEvent('download');
  await getControl(portalPage, 'Download CV').click();
  const download = await downloadPromise;
  expect(download.suggestedFilename()).toBe(`CV - ${MEMBER_NAME}.pdf`);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});

test('a profile shows availability and the nearest airport', async ({ portalPage, member }) => {
  await member.updateProfile({ availableFrom: '2040-03-14', nearestAirport: 'Manila' });
  await openRecordTab(portalPage, 'Profile');
  await expect(portalPage.getByRole('tabpanel')).toContainText(
    /Nearest airport\s*Manila\s*Available from\s*14 Mar 2040/,
  );
});

test('a renewed document is archived instead of expired', async ({ portalPage, member }) => {
  const passport = { category: 'travel', type: 'Passport', title: 'Passport' };
  const { id } = await member.createDocument({ ...passport, number: 'OLD-1', expiryDate: '2020-01-01' });
  await member.createDocument({ ...passport, number: 'NEW-2', replacesId: id });
  await openRecordTab(portalPage, 'Documents');
  await expect(portalPage.getByRole('list', { name: 'Archived' }).getByRole('listitem')).toHaveText([
    /OLD-1/,
  ]);
  await expect(portalPage.getByRole('tabpanel')).not.toContainText('Expired');
});
