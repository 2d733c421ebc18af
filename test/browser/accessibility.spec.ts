import { expectNoAxeViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import {
  addDocument,
  expectScreen,
  getDateFromToday,
  openArea,
  registerSeafarer,
  submitAssignment,
} from '../support/seafarer-app';

const SIGNED_OUT_PATHS = ['/login', '/register', '/forgot-password', '/terms', '/privacy', '/no-such-page'];
const SIGNED_IN_PATHS = [
  '/',
  '/accounts',
  '/profile',
  '/profile/setup',
  '/documents',
  '/documents/new',
  '/assignments',
  '/assignments/new',
  '/sea-time',
  '/assignments/import',
  '/documents/checklist',
  '/documents/pack',
  '/jobs',
  '/jobs/applications',
  '/accounts/add',
  '/messages',
  '/settings',
  '/settings/password',
  '/settings/email',
  '/settings/confirm-email',
  '/settings/deletion',
  '/resources',
];

async function expectAccessiblePaths(page, paths) {
  for (const path of paths) {
    await page.goto(path);
    await expect(page).toHaveTitle(/ · Berthbook$/);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await expectNoAxeViolations(page);
  }
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`${colorScheme} theme`, () => {
    test.use({ colorScheme });

    test('signed-out screens pass axe', async ({ page }) => {
      await expectAccessiblePaths(page, SIGNED_OUT_PATHS);
    });

    test('signed-in screens pass axe', async ({ page }) => {
      test.slow();
      await registerSeafarer(page);
      await openArea(page, 'Documents');
      await addDocument(page, 'Passport', { 'Expiry date': getDateFromToday(30) });
      await openArea(page, 'Assignments');
      await submitAssignment(page, { vesselName: 'SAMPLE ONE', signOn: getDateFromToday(-40) });
      await expectScreen(page, 'Assignments');
      await expectAccessiblePaths(page, SIGNED_IN_PATHS);
    });
  });
}
