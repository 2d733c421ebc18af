import { expectNoAxeViolations } from '../support/accessibility';
import { expect } from '../support/fixtures';
import { createImageFile } from '../support/image-files';
import { activateRequest, postJob, registerCompany, test } from '../support/portal';
import { openThread, sendMessageToMember } from '../support/portal-messages';
import {
  fillFields,
  getControl,
  getField,
  getText,
  openArea,
  pressDialogButton,
  registerSeafarer,
  requestToJoin,
} from '../support/seafarer-app';
import { waitForOfflineSupport } from '../support/service-worker';

const COMPANY_NAME = 'Example Tankers';
const FULL_NAME = 'Sample Seafarer';

async function openCompanyThread(page) {
  await openArea(page, 'Messages');
  await getControl(page, new RegExp(`^${COMPANY_NAME}`)).click();
}

test.beforeEach(async ({ page, portalPage, server }) => {
  const { joinCode } = await registerCompany(portalPage, server, { companyName: COMPANY_NAME });
  await registerSeafarer(page, { isOwnDevice: true });
  await requestToJoin(page, joinCode);
  await activateRequest(portalPage, FULL_NAME);
  await expect(page.getByRole('region', { name: COMPANY_NAME })).toContainText('Active');
});

test("acceptance check 12: leaving removes the company's jobs and makes its thread read-only", async ({
  page,
  portalPage,
}) => {
  await postJob(portalPage, { title: 'Mate for members', rank: 'Chief Officer', vesselType: 'Oil Tanker' });
  await openArea(page, 'Jobs');
  await expect(getText(page, 'Mate for members')).toBeVisible();
  await openArea(page, 'Accounts');
  await getControl(page, 'Leave').click();
  await pressDialogButton(page, 'Leave');
  await expect(getText(page, 'Left')).toBeVisible();

  await openArea(page, 'Jobs');
  await expect(getText(page, 'Mate for members')).toHaveCount(0);
  await openCompanyThread(page);
  await expect(getText(page, 'This conversation is read-only.')).toBeVisible();
  await expect(getField(page, 'Message')).toHaveCount(0);
});

test('markup, emoji and right-to-left text arrive live and show as typed', async ({ page, portalPage }) => {
  const body = '<img src=x onerror=alert(1)> ⚓🚢 مرحبا بالطاقم';
  await openThread(portalPage, FULL_NAME);
  await openCompanyThread(page);
  await fillFields(page, { Message: body });
  await getControl(page, 'Send').click();
  await expect(getField(page, 'Message')).toBeEmpty();
  await expect(getText(page, body)).toBeVisible();
  await expect(getText(portalPage, body).last()).toBeVisible();
});

test('an acknowledged travel notice shows as such in the portal', async ({ page, portalPage }) => {
  await openCompanyThread(page);
  await sendMessageToMember(portalPage, FULL_NAME, {
    body: 'Your flight leaves at 09:40.',
    category: 'travel',
  });
  await openThread(portalPage, FULL_NAME);
  await expectNoAxeViolations(page);
  await getControl(page, 'Acknowledge').click();
  await expect(portalPage.getByText(/^Acknowledged/)).toBeVisible();
});

test('an attachment that was never opened is viewable offline', async ({ page, context, portalPage }) => {
  const download = page.waitForEvent('requestfinished', (request) => request.url().includes('/api/files/'));
  const attachment = await createImageFile('certificate');
  await sendMessageToMember(portalPage, FULL_NAME, { body: 'Your ticket.', attachment });
  await download;
  await waitForOfflineSupport(page);
  await openArea(page, 'Jobs');
  await context.setOffline(true);
  await page.reload();
  await openCompanyThread(page);
  await getControl(page, 'certificate.jpg').click();
  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 1600);
});
