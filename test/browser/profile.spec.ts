import { expect, test } from '../support/fixtures';
import { createImageFile } from '../support/image-files';
import {
  chooseFiles,
  expectScreen,
  fillFields,
  getControl,
  getField,
  getText,
  openArea,
  pressDialogButton,
  registerSeafarer,
} from '../support/seafarer-app';

test.beforeEach(async ({ page }) => {
  await registerSeafarer(page, { isOwnDevice: true });
  await getControl(page, 'Skip for now').click();
  await expectScreen(page, 'Home');
  await openArea(page, 'Profile');
});

test('acceptance check 2: leaving asks first, and a saved name persists', async ({ page, server }) => {
  await fillFields(page, { 'Full name': 'Renamed Seafarer' });
  await getControl(page, 'Home').click();
  await pressDialogButton(page, 'Keep editing');
  await getControl(page, 'Save').click();
  await expect(getText(page, 'Saved')).toBeVisible();
  await server.restart();
  await page.reload();
  await expect(getField(page, 'Full name')).toHaveValue('Renamed Seafarer');
});

test('the menu asks before it discards changes', async ({ page }) => {
  await fillFields(page, { 'Home port': 'Iloilo' });
  await getControl(page, 'Menu').click();
  await pressDialogButton(page, 'Documents');
  await pressDialogButton(page, 'Discard');
  await expectScreen(page, 'Documents');
});

test("the browser's Back asks before it discards changes", async ({ page }) => {
  await fillFields(page, { 'Home port': 'Iloilo' });
  await page.goBack();
  await pressDialogButton(page, 'Keep editing');
  await expect(getField(page, 'Home port')).toHaveValue('Iloilo');
  await expect(page).toHaveURL('/profile');
});

test('a phone number is stored in international form', async ({ page }) => {
  await fillFields(page, { Phone: '0063 (917) 555-0100' });
  await getControl(page, 'Save').click();
  await expect(getField(page, 'Phone')).toHaveValue('+639175550100');
});

test('a saved photo counts toward completeness', async ({ page }) => {
  await chooseFiles(page, 'Gallery', await createImageFile('portrait'));
  await expect(page.getByRole('img', { name: 'Profile photo' })).toBeVisible();
  await getControl(page, 'Save').click();
  await expect(getText(page, 'Saved')).toBeVisible();
  await getControl(page, 'Home').click();
  await expect(page.getByRole('region', { name: 'Profile completeness' })).toContainText('22%');
});

test('a dead network keeps what was typed', async ({ page, context }) => {
  await fillFields(page, { 'Home port': 'Iloilo' });
  await context.setOffline(true);
  await getControl(page, 'Save').click();
  await expect(getText(page, "You're offline")).toBeVisible();
  await expect(getField(page, 'Home port')).toHaveValue('Iloilo');
});

for (const [choice, expectedPort] of [
  ['Save my version', 'Iloilo'],
  ['Use the other version', 'Cebu'],
]) {
  test(`after an edit on another device, "${choice}" keeps ${expectedPort}`, async ({ page, context }) => {
    await fillFields(page, { 'Home port': 'Iloilo' });
    const otherTab = await context.newPage();
    await otherTab.goto('/profile');
    await fillFields(otherTab, { 'Home port': 'Cebu' });
    await getControl(otherTab, 'Save').click();
    await expect(getText(otherTab, 'Saved')).toBeVisible();

    await getControl(page, 'Save').click();
    await pressDialogButton(page, choice);
    await expect(getControl(page, 'Save')).toBeEnabled();
    await page.reload();
    await expect(getField(page, 'Home port')).toHaveValue(expectedPort);
  });
}

test('a long unbroken name stays inside a 320 px viewport', async ({ page }) => {
  const fullName = 'Specimen'.repeat(5);
  await page.setViewportSize({ width: 320, height: 700 });
  await fillFields(page, { 'Full name': fullName });
  await getControl(page, 'Save').click();
  await getText(page, fullName).scrollIntoViewIfNeeded();
  await expect(getText(page, fullName)).toBeInViewport({ ratio: 1 });
});
