import { expectNoAxeViolations } from '../support/accessibility';
import { expect } from '../support/fixtures';
import { activateRequest, postJob, registerCompany, shortlistApplicant, test } from '../support/portal';
import {
  expectScreen,
  fillFields,
  getControl,
  getField,
  getText,
  openArea,
  pressDialogButton,
  registerSeafarer,
  requestToJoin,
} from '../support/seafarer-app';

const COMPANY_NAME = 'Example Tankers';
const FULL_NAME = 'Sample Seafarer';
const JOB = { title: 'Mate for a crude carrier', rank: 'Chief Officer', vesselType: 'Oil Tanker' };
let joinCode;

async function applyForJob(page, title) {
  await openArea(page, 'Jobs');
  await getControl(page, new RegExp(`^${title}`)).click();
  await getControl(page, 'Apply with profile').click();
  await expect(getControl(page, 'Send application')).toBeInViewport({ ratio: 1 });
  await expectNoAxeViolations(page);
  await pressDialogButton(page, 'Send application');
  await expect(getControl(page, 'Applied')).toBeVisible();
}

test.beforeEach(async ({ portalPage, server }) => {
  ({ joinCode } = await registerCompany(portalPage, server, { companyName: COMPANY_NAME, isApproved: true }));
});

test.describe('a seafarer who asked to join', () => {
  test.beforeEach(async ({ page, portalPage }) => {
    await postJob(portalPage, JOB);
    await registerSeafarer(page);
    await requestToJoin(page, joinCode.toLowerCase());
  });

  test("acceptance check 9: is pending, and sees the company's jobs once activated", async ({
    page,
    portalPage,
  }) => {
    await expect(page.getByRole('region', { name: COMPANY_NAME })).toContainText('Pending');
    await activateRequest(portalPage, FULL_NAME);
    await openArea(page, 'Jobs');
    await expect(getText(page, JOB.title)).toBeVisible();
  });

  test('acceptance check 10: applies once, and a second attempt is blocked', async ({ page, portalPage }) => {
    await activateRequest(portalPage, FULL_NAME);
    await applyForJob(page, JOB.title);
    await page.reload();
    await expect(getControl(page, 'Applied')).toBeDisabled();
  });

  test('sees that the company shortlisted them', async ({ page, portalPage }) => {
    await activateRequest(portalPage, FULL_NAME);
    await applyForJob(page, JOB.title);
    await shortlistApplicant(portalPage, JOB.title, FULL_NAME);
    await getControl(page, 'Back').click();
    await getControl(page, 'My applications').click();
    await expectScreen(page, 'My applications');
    await expect(getText(page, 'Shortlisted')).toBeVisible();
  });
});

test('a join link survives registering on the way', async ({ page }) => {
  await page.goto(`/join/${joinCode}`);
  await registerSeafarer(page);
  await getControl(page, 'Skip for now').click();
  await expect(getField(page, 'Join code')).toHaveValue(joinCode);
  await getControl(page, 'Find company').click();
  await expect(page.getByRole('dialog', { name: `Ask to join ${COMPANY_NAME}?` })).toBeVisible();
});

test('a wrong join code says so', async ({ page }) => {
  await registerSeafarer(page);
  await page.goto('/accounts/add');
  await fillFields(page, { 'Join code': 'ZZZZ-ZZZZ' });
  await getControl(page, 'Find company').click();
  await expect(getText(page, /^No company has this code/)).toBeVisible();
});

test('applying for a community job also sends a join request', async ({ page, portalPage }) => {
  await postJob(portalPage, { ...JOB, title: 'Community berth', isCommunity: true });
  await registerSeafarer(page);
  await applyForJob(page, 'Community berth');
  await page.goto('/accounts');
  await expect(page.getByRole('region', { name: COMPANY_NAME })).toContainText('Pending');
});

test("the app's login links to the portal's", async ({ page }) => {
  await page.goto('/');
  await getControl(page, /company portal/).click();
  await expect(page).toHaveURL(/\/company\/login/);
});
