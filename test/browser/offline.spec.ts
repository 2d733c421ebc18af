import { expect, test } from '../support/fixtures';
import { createImageFile } from '../support/image-files';
import {
  addDocument,
  chooseFiles,
  chooseOption,
  expectScreen,
  fillFields,
  getControl,
  getField,
  getText,
  openArea,
  registerSeafarer,
} from '../support/seafarer-app';
import { waitForOfflineSupport } from '../support/service-worker';

async function addScannedDocument(page, type) {
  await getControl(page, 'Add document').click();
  await chooseFiles(page, 'Gallery', await createImageFile('certificate'));
  await chooseOption(page, 'Type', type);
  await getControl(page, 'Save').click();
  await expectScreen(page, 'Documents');
}

function recordRequests(context, urlPattern) {
  const requests = [];
  context.on('request', (request) => {
    if (request.method() === 'POST' && urlPattern.test(request.url())) requests.push(request);
  });
  return requests;
}

const UNSYNCED_PATTERN = /Local|Uploading|Failed/;

test.beforeEach(async ({ page }) => {
  await registerSeafarer(page, { isOwnDevice: true });
  await openArea(page, 'Documents');
  await waitForOfflineSupport(page);
});

test('acceptance check 6: a certificate photographed offline survives a reload and syncs', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['camera']);
  await context.setOffline(true);
  await getControl(page, 'Add document').click();
  await getControl(page, 'Camera').click();
  await getControl(page, 'Take photo').click();
  await getControl(page, 'Use photo').click();
  await chooseOption(page, 'Type', 'Basic Training');
  await getControl(page, 'Save').click();
  await expectScreen(page, 'Documents');
  await page.reload();
  await expect(getControl(page, /^Basic Training/)).toContainText('Local');

  const thumbnailResponse = page.waitForResponse(/\/api\/files\/.+\/thumbnail/);
  await context.setOffline(false);
  expect((await thumbnailResponse).status()).toBe(200);
  await getControl(page, /^Basic Training/).click();
  await expect(getText(page, 'Synced')).toBeVisible();
  await expect(getControl(page, 'Page 1').locator('img')).toBeVisible();
});

test('two tabs send a scan once, and both show it synced', async ({ page, context }) => {
  const otherTab = await context.newPage();
  await otherTab.goto('/documents');
  await expectScreen(otherTab, 'Documents');
  await context.setOffline(true);
  await addScannedDocument(page, 'Passport');
  await expect(getControl(otherTab, /^Passport/)).toContainText('Local');

  const uploads = recordRequests(context, /\/image$|\/uploads/);
  await context.setOffline(false);
  for (const tab of [page, otherTab])
    await expect(getControl(tab, /^Passport/)).not.toContainText(UNSYNCED_PATTERN);
  expect(uploads).toHaveLength(1);
});

test('a broken upload continues over tus', async ({ page, context }) => {
  await context.route('**/api/documents/*/image', (route) => route.abort());
  const resumableUploads = recordRequests(context, /\/uploads/);
  await addScannedDocument(page, 'Passport');
  await expect(getControl(page, /^Passport/)).not.toContainText(UNSYNCED_PATTERN);
  expect(resumableUploads.length).toBeGreaterThan(0);
});

test("a Wi-Fi log-in page's 200 is not success", async ({ page, context }) => {
  await context.route('**/api/**', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Crew Wi-Fi</h1>' }),
  );
  await addScannedDocument(page, 'Passport');
  await expect(getControl(page, 'Retry')).toBeVisible();
  await context.unrouteAll();
  await expect(getControl(page, /^Passport/)).not.toContainText(UNSYNCED_PATTERN);
});

test('a synced document is read-only offline, and the form keeps the edit', async ({ page, context }) => {
  await addDocument(page, 'Passport');
  await getControl(page, /^Passport/).click();
  await expect(getText(page, 'Synced')).toBeVisible();
  await context.setOffline(true);
  await fillFields(page, { Number: 'P1234567' });
  await getControl(page, 'Save').click();
  await expect(getText(page, "You're offline")).toBeVisible();
  await expect(getField(page, 'Number')).toHaveValue('P1234567');
});
