import { expectNoAxeViolations } from '../support/accessibility';
import { expect } from '../support/fixtures';
import { createImageFile } from '../support/image-files';
import { activateRequest, postJob, registerCompany, test } from '../support/portal';
import { openThread, sendMessageToMember } from '../support/portal-messages';
import { addCareer, createSeafarer } from '../support/portal-seafarers';
import { getControl } from '../support/seafarer-app';

async function expectAccessiblePaths(page, paths) {
  for (const path of paths) {
    await page.goto(`/company${path}`);
    await expect(page).toHaveTitle(/ · Berthbook$/);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await expectNoAxeViolations(page);
  }
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`${colorScheme} theme`, () => {
    test.beforeEach(({ portalPage }) => portalPage.emulateMedia({ colorScheme }));

    test('signed-out portal screens pass axe', async ({ portalPage }) => {
      await expectAccessiblePaths(portalPage, [
        '/login',
        '/forgot-password',
        '/register',
        '/accept-invitation',
        '/no-such-page',
      ]);
    });

    test('signed-in portal screens pass axe', async ({ portalPage, server }) => {
      test.slow();
      const { joinCode } = await registerCompany(portalPage, server);
      await createSeafarer(server, 'Waiting Sample', joinCode);
      const member = await createSeafarer(server, 'Member Sample', joinCode);
      await addCareer(member);
      await member.updateProfile({ rank: 'Second Officer' });
      await activateRequest(portalPage, 'Member Sample');
      const { id, jobId, userId } = await member.applyToJob(await postJob(portalPage));

      await expectAccessiblePaths(portalPage, [
        '',
        '/requests',
        '/join-code',
        '/invite-crew',
        '/expiring',
        '/due-off',
        '/staff',
        '/settings',
        `/jobs?jobId=${jobId}`,
        `/jobs/${jobId}/edit`,
        `/jobs/${jobId}/crew`,
        `/jobs/${jobId}/crew?userId=${userId}`,
        `/applications?applicationId=${id}`,
        `/members?userId=${userId}`,
      ]);
      for (const name of ['Assignments', 'Sea time', 'Documents']) {
        await portalPage.getByRole('tab', { name }).click();
        await expectNoAxeViolations(portalPage);
      }
      await getControl(portalPage, 'View scan of Passport').click();
      await expectNoAxeViolations(portalPage);
      await portalPage.goto('/company/members?documentType=Passport');
      await getControl(portalPage, 'Availability').click();
      await expectNoAxeViolations(portalPage);
    });

    test('messaging screens pass axe', async ({ portalPage, server }) => {
      const { joinCode } = await registerCompany(portalPage, server);
      await createSeafarer(server, 'Member Sample', joinCode);
      await activateRequest(portalPage, 'Member Sample');
      const attachment = await createImageFile('certificate');
      await sendMessageToMember(portalPage, 'Member Sample', {
        body: 'Your ticket',
        category: 'travel',
        attachment,
      });

      await getControl(portalPage, 'Write message').click();
      await expectNoAxeViolations(portalPage);
      await openThread(portalPage, 'Member Sample');
      await expectNoAxeViolations(portalPage);
      await expectAccessiblePaths(portalPage, ['/inbox?filter=unacknowledged']);
    });
  });
}
