import { expect, test } from '../support/fixtures';
import {
  expectScreen,
  fillFields,
  getControl,
  getField,
  getText,
  openArea,
  pressDialogButton,
  registerSeafarer,
  signIn,
} from '../support/seafarer-app';

test('acceptance check 1: a new user lands on Profile setup with only the default account', async ({
  page,
}) => {
  await registerSeafarer(page);
  await openArea(page, 'Accounts');
  await expect(page.getByRole('main').getByRole('region')).toHaveText([/^Berthbook CommunityActive/]);
});

test('an e-mail address matches whatever its case and surrounding spaces', async ({ page }) => {
  const email = await registerSeafarer(page);
  await openArea(page, 'Settings');
  await getControl(page, 'Sign out').click();
  await pressDialogButton(page, 'Sign out');
  await signIn(page, `  ${email.toUpperCase()} `);
  await expectScreen(page, 'Home');
});

test('a wrong password is reported inline', async ({ page }) => {
  await page.goto('/');
  await signIn(page, 'nobody@example.com');
  await expect(getText(page, 'The e-mail address or password is wrong.')).toBeVisible();
});

test('a very common password is refused at its field', async ({ page }) => {
  await page.goto('/register');
  await fillFields(page, {
    'Full name': 'Sample Seafarer',
    'E-mail': 'common@example.com',
    Password: 'password123',
  });
  await page.getByRole('checkbox', { name: /I accept/ }).press('Space');
  await getControl(page, 'Create account').click();
  await expect(getText(page, /very common/)).toBeVisible();
  await expect(getField(page, 'Password')).toBeFocused();
});

test('on a shared computer the session and cache end with the tab', async ({ page, context }) => {
  await registerSeafarer(page);
  await expect(getField(page, 'Full name')).toHaveValue('Sample Seafarer');
  await page.close();
  const nextTab = await context.newPage();
  await nextTab.goto('/documents');
  await expectScreen(nextTab, 'Sign in');
  expect(JSON.stringify(await context.storageState({ indexedDB: true }))).not.toMatch(
    /Sample Seafarer|token/,
  );
});

test('on an own device the session outlives the tab', async ({ page, context }) => {
  await registerSeafarer(page, { isOwnDevice: true });
  await page.close();
  const nextTab = await context.newPage();
  await nextTab.goto('/');
  await expect(getText(nextTab, 'Welcome aboard, Sample Seafarer')).toBeVisible();
});
