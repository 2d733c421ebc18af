import { LIMITS } from '@berthbook/domain/limits';
import { expect } from '../support/fixtures';
import { getRow, postJob, registerCompany, test } from '../support/portal';
import { fillFields, getControl, getField, getText, pressDialogButton } from '../support/seafarer-app';

test.beforeEach(async ({ portalPage, server }) => {
  await registerCompany(portalPage, server, { isApproved: false });
  await postJob(portalPage, { title: 'Relief mate' });
});

test('an edit accepts dates and amounts as people type them', async ({ portalPage }) => {
  await getControl(portalPage, 'Edit').click();
  await fillFields(portalPage, { 'Joining date': '14/03/2031', 'Monthly pay': '4 200', Currency: 'eur' });
  await getControl(portalPage, 'Save').click();
  await expect(portalPage.getByRole('definition')).toContainText(['14 Mar 2031', 'EUR 4,200']);
});

test('a rank is picked by its abbreviation with the keyboard', async ({ portalPage }) => {
  await getControl(portalPage, 'Edit').click();
  const rankField = portalPage.getByRole('combobox', { name: 'Rank' });
  await rankField.fill('c/o');
  await rankField.press('ArrowDown');
  await rankField.press('Enter');
  await expect(rankField).toHaveValue('Chief Officer');
});

test('a duplicate is a second job with the same details', async ({ portalPage }) => {
  await getControl(portalPage, 'Duplicate').click();
  await getControl(portalPage, 'Post job').click();
  await expect(getRow(portalPage, 'Second Officer · Bulk Carrier')).toHaveCount(2);
});

test('a closed job leaves the open list until it is reopened', async ({ portalPage }) => {
  await getControl(portalPage, 'Close job').click();
  await pressDialogButton(portalPage, 'Close job');
  await expect(getText(portalPage, 'No open jobs')).toBeVisible();
  await getControl(portalPage, 'Reopen job').click();
  await expect(getRow(portalPage, 'Relief mate')).toBeVisible();
});

test('sorting includes jobs beyond the first page', async ({ portalPage, server }) => {
  for (let index = 0; index < LIMITS.listPageSize; index++) {
    await portalPage.request.post('/api/company/jobs', {
      headers: { Origin: server.url },
      data: { title: `Tanker berth ${index}`, rank: 'Bosun', vesselType: 'Oil Tanker' },
      failOnStatusCode: true,
    });
  }
  await portalPage.goto('/company/jobs?sort=title');
  await expect(portalPage.getByRole('table').getByRole('link').first()).toHaveText('Relief mate');
});

test('leaving an edited form asks first', async ({ portalPage }) => {
  await getControl(portalPage, 'Edit').click();
  await fillFields(portalPage, { Title: 'Unsaved title' });
  await getControl(portalPage, 'Overview').click();
  await pressDialogButton(portalPage, 'Keep editing');
  await expect(getField(portalPage, 'Title')).toHaveValue('Unsaved title');
});

test('a stale edit can be saved over the other version', async ({ portalPage }) => {
  const otherPage = await portalPage.context().newPage();
  await otherPage.goto(portalPage.url());
  await getControl(portalPage, 'Edit').click();
  await fillFields(portalPage, { Title: 'My title' });
  await getControl(otherPage, 'Edit').click();
  await fillFields(otherPage, { Title: 'Other title' });
  await getControl(otherPage, 'Save').click();
  await expect(getRow(otherPage, 'Other title')).toBeVisible();

  await getControl(portalPage, 'Save').click();
  await pressDialogButton(portalPage, 'Save my version');
  await expect(getRow(portalPage, 'My title')).toBeVisible();
});

test('Escape closes a panel and returns the focus to its row', async ({ portalPage }) => {
  await portalPage.goto('/company/jobs');
  await getControl(portalPage, 'Relief mate').press('Enter');
  await expect(portalPage.getByRole('region', { name: 'Job' })).toBeFocused();
  await portalPage.keyboard.press('Escape');
  await expect(getControl(portalPage, 'Relief mate')).toBeFocused();
});

test('suggested requirements follow a change of rank', async ({ portalPage }) => {
  await getControl(portalPage, 'Edit').click();
  await portalPage.getByRole('combobox', { name: 'Rank' }).fill('Chief Engineer');
  await getControl(portalPage, 'Save').click();
  const documents = portalPage.getByRole('region', { name: 'Job' }).getByRole('listitem');
  await expect(documents.filter({ hasText: 'CoC' })).toHaveText(['CoC Chief Engineer']);
});

test('edited requirements survive a change of rank', async ({ portalPage }) => {
  await getControl(portalPage, 'Edit').click();
  await fillFields(portalPage, { 'Months in rank': '30' });
  await getControl(portalPage, 'Remove GMDSS General Operator').click();
  await portalPage.getByRole('combobox', { name: 'Required documents' }).fill('Company induction');
  await portalPage.keyboard.press('Enter');
  const rankField = portalPage.getByRole('combobox', { name: 'Rank' });
  await rankField.clear();
  await rankField.pressSequentially('Master');

  await expect(getControl(portalPage, 'Remove CoC Master')).toBeVisible();
  await expect(getControl(portalPage, 'Remove Company induction')).toBeVisible();
  await expect(getControl(portalPage, 'Remove GMDSS General Operator')).toBeHidden();
  await expect(getField(portalPage, 'Months in rank')).toHaveValue('30');
});
