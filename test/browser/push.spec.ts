import { ADMIN_LOGIN } from '@berthbook/dev/seed/test-logins';
import { startDevServer, type DevServer } from '../support/dev-server';
import { expect } from '../support/fixtures';
import { activateRequest, test as portalTest } from '../support/portal';
import { sendMessageToMember } from '../support/portal-messages';
import {
  expectScreen,
  getControl,
  getText,
  registerSeafarer,
  requestToJoin,
  signIn,
} from '../support/seafarer-app';

const FULL_NAME = 'Sample Recipient';
const MESSAGE_BODY = 'Your flight leaves at 09:40 on Monday.';
const STARTUP_TIMEOUT_MS = 10 * 60_000;

const test = portalTest.extend<object, { devServer: DevServer }>({
  devServer: [
    async ({}, use) => {
      const devServer = await startDevServer();
      await use(devServer);
      await devServer.close();
    },
    { scope: 'worker', timeout: STARTUP_TIMEOUT_MS },
  ],
  baseURL: ({ devServer }, use) => use(devServer.url),
});

function getPushBanner(page) {
  return page.getByRole('alert', { name: 'Push notification' });
}

function getUnreadCard(page) {
  return page.getByRole('region', { name: 'Unread messages' });
}

/** Returns the seeded company. */
async function signInAsAdmin(portalPage) {
  await portalPage.goto('/company/');
  await signIn(portalPage, ADMIN_LOGIN.email, ADMIN_LOGIN.password);
  await expectScreen(portalPage, 'Overview');
  return (await portalPage.request.get('/api/company')).json();
}

/** Ends on Home, with the activation's push dismissed and every notice read. */
async function becomeMember(page, portalPage, company) {
  await registerSeafarer(page, { fullName: FULL_NAME });
  await Promise.all([page.waitForResponse('**/api/devices'), requestToJoin(page, company.joinCode)]);
  // The banner hides itself, so the click must already be waiting when it appears.
  const dismissButton = getPushBanner(page).getByRole('button', { name: 'Dismiss' });
  await Promise.all([dismissButton.click({ timeout: 60_000 }), activateRequest(portalPage, FULL_NAME)]);

  await page.goto('/');
  for (const notice of [/Welcome to Berthbook/, /accepted you/]) {
    await getUnreadCard(page).getByRole('link', { name: notice }).click();
    await expect(page.getByRole('heading', { level: 1 })).not.toHaveText('Home');
    await expect(getText(page, notice)).toBeVisible();
    await getControl(page, 'Back').click();
  }
  await expect(getUnreadCard(page)).toContainText('Nothing unread');
}

test('acceptance check 11: a message arrives as a push that opens the thread and clears the count', async ({
  page,
  portalPage,
}) => {
  test.slow();
  const company = await signInAsAdmin(portalPage);
  await becomeMember(page, portalPage, company);

  await sendMessageToMember(portalPage, FULL_NAME, { body: MESSAGE_BODY, category: 'travel' });
  await expect(getPushBanner(page)).toContainText(company.name);
  await expect(getPushBanner(page)).not.toContainText(MESSAGE_BODY);
  await expect(getUnreadCard(page)).toContainText(company.name);

  await getPushBanner(page).getByRole('button', { name: company.name }).click();
  await expectScreen(page, company.name);
  await expect(getText(page, MESSAGE_BODY)).toBeVisible();

  await getControl(page, 'Back').click();
  await expect(getUnreadCard(page)).toContainText('Nothing unread');
});
