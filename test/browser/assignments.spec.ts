import { expect, test } from '../support/fixtures';
import {
  expectScreen,
  getControl,
  getField,
  getText,
  openArea,
  registerSeafarer,
  submitAssignment,
} from '../support/seafarer-app';

test.use({ timezoneId: 'Pacific/Honolulu' });

test.beforeEach(async ({ page }) => {
  await registerSeafarer(page);
  await openArea(page, 'Assignments');
});

test('acceptance check 7: overlapping assignments warn and total 20 days', async ({ page }) => {
  await submitAssignment(page, { vesselName: 'SAMPLE ONE', signOn: '1 Jan 2025', signOff: '10 Jan 2025' });
  await submitAssignment(page, { vesselName: 'SAMPLE TWO', signOn: '5 Jan 2025', signOff: '20 Jan 2025' });
  await expect(getControl(page, /^SAMPLE TWO/)).toContainText('Overlaps with SAMPLE ONE');
  await expect(
    page.getByRole('region', { name: 'Total sea days' }).getByText('20', { exact: true }),
  ).toBeVisible();
});

test('acceptance check 8: a second assignment without sign-off is blocked', async ({ page }) => {
  await submitAssignment(page, { vesselName: 'SAMPLE ONE', signOn: '2025-01-01' });
  await submitAssignment(page, { vesselName: 'SAMPLE TWO', signOn: '2025-06-01' });
  await expect(getText(page, /Only one assignment can be without a sign-off/)).toBeVisible();
  await expect(getField(page, 'Vessel name')).toHaveValue('SAMPLE TWO');
});

test('the day of a promotion on board counts for the new rank', async ({ page }) => {
  await submitAssignment(page, {
    vesselName: 'SAMPLE ONE',
    rank: '3/O',
    signOn: '22.12.2023',
    signOff: '31.12.2023',
  });
  await submitAssignment(page, {
    vesselName: 'SAMPLE ONE',
    rank: '2/O',
    signOn: '31/12/2023',
    signOff: '29-Feb-24',
  });
  await getControl(page, 'Sea time').click();
  await expectScreen(page, 'Sea time');
  await expect(page.getByRole('region', { name: 'Days by rank' })).toContainText(
    /Second Officer61 days.*Third Officer9 days/,
  );
  await expect(page.getByRole('img', { name: '2023: 10 days, 2024: 60 days' })).toBeVisible();
});
