import { expectNoAxeViolations } from '../support/accessibility';
import { expect } from '../support/fixtures';
import {
  activateRequest,
  getRow,
  openApplication,
  postJob,
  registerCompany,
  test as portalTest,
} from '../support/portal';
import { addCareer, createSeafarer } from '../support/portal-seafarers';
import { fillFields, getControl, getField, getText, pressDialogButton } from '../support/seafarer-app';

const APPLICANT_NAME = 'Olga Example';
const JOB_TITLE = 'Mate for a bulk carrier';

const test = portalTest.extend({
  company: [
    async ({ portalPage, server }, use) => use(await registerCompany(portalPage, server)),
    { auto: true },
  ],
  /** An active member, whose application is open in the portal. */
  applicant: async ({ portalPage, server, company }, use) => {
    const jobId = await postJob(portalPage, { title: JOB_TITLE });
    const applicant = await createSeafarer(server, APPLICANT_NAME, company.joinCode);
    await addCareer(applicant);
    await activateRequest(portalPage, APPLICANT_NAME);
    await applicant.applyToJob(jobId);
    await openApplication(portalPage, JOB_TITLE, APPLICANT_NAME);
    await use(applicant);
  },
});

test.describe('an application', () => {
  test.beforeEach(async ({ applicant }) => {
    await expect.poll(async () => (await applicant.listApplications()).items[0].status).toBe('viewed');
  });

  test('names the gaps in its fit', async ({ portalPage }) => {
    await expect(getRow(portalPage, APPLICANT_NAME)).toContainText(/\d+ gaps/);
    await expect(getText(portalPage, /^Passport lapses on/)).toBeVisible();
    await expect(getText(portalPage, 'ECDIS is missing')).toBeVisible();
    await expectNoAxeViolations(portalPage);
  });

  test('returns to the shortlist when its offer is retracted', async ({ portalPage }) => {
    await getControl(portalPage, 'Offer').click();
    await pressDialogButton(portalPage, 'Send offer');
    await getControl(portalPage, 'Retract offer').click();
    await pressDialogButton(portalPage, 'Retract offer');
    await expect(getRow(portalPage, APPLICANT_NAME)).toContainText('Shortlisted');
  });

  test('keeps a note with its author', async ({ portalPage }) => {
    await fillFields(portalPage, { 'New note': 'Call after <b>noon</b>' });
    await getControl(portalPage, 'Add note').click();
    await expect(getField(portalPage, 'New note')).toHaveValue('');
    await portalPage.reload();
    await expect(portalPage.getByRole('article')).toHaveText(/^Sample Admin.*Call after <b>noon<\/b>$/);
  });
});

test("a change to a document clears the company's check mark", async ({ portalPage, applicant }) => {
  const documentsTab = portalPage.getByRole('tab', { name: 'Documents' });
  await documentsTab.click();
  await getControl(portalPage, 'Mark as checked: Passport').click();
  await expect(getText(portalPage, /^Checked by Sample Admin, \d/)).toBeVisible();

  const [passport] = (await applicant.listDocuments()).items;
  await applicant.updateDocument(passport.id, { number: 'X0000001' });
  await portalPage.reload();
  await documentsTab.click();
  await expect(getControl(portalPage, 'Mark as checked: Passport')).toBeVisible();
});

test.describe('a pasted crew list', () => {
  test.beforeEach(async ({ portalPage }) => {
    await portalPage.goto('/company/invite-crew');
    await fillFields(portalPage, {
      'E-mail addresses': 'Ana Example <ana@example.com>; jon@example.com\nANA@example.com\nli.example.com',
    });
  });

  test('is previewed with its invalid and repeated addresses first', async ({ portalPage }) => {
    await expect(portalPage.getByRole('list', { name: 'Preview' }).getByRole('listitem')).toHaveText([
      /^li.example.com.*Not an address/,
      /^ana@example.com.*Repeated/,
      /^ana@example.com.*Ready/,
      /^jon@example.com.*Ready/,
    ]);
    await expectNoAxeViolations(portalPage);
  });

  test('keeps its invalid address after sending', async ({ portalPage }) => {
    await getControl(portalPage, 'Send 2 invitations').click();
    await expect(getField(portalPage, 'E-mail addresses')).toHaveValue('li.example.com');
    await expect(getText(portalPage, '498 of 500 left today')).toBeVisible();
  });

  test('creates pending invitations that can be revoked', async ({ portalPage }) => {
    await getControl(portalPage, 'Send 2 invitations').click();
    await getRow(portalPage, 'ana@example.com').getByRole('button', { name: 'Revoke' }).click();
    await pressDialogButton(portalPage, 'Revoke');
    await expect(getRow(portalPage, '@example.com')).toHaveText([/^jon@example.com/]);
  });
});
