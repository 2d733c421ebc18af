import { randomUUID } from 'node:crypto';
import { DOCUMENT_TYPES } from '@berthbook/domain/catalogues/document-types';
import { listUsualDocuments } from '@berthbook/domain/catalogues/usual-documents';
import { expect } from '../support/fixtures';
import { activateRequest, getRow, openPortalArea, registerCompany, test } from '../support/portal';
import { createSeafarer } from '../support/portal-seafarers';
import {
  expectScreen,
  fillFields,
  getControl,
  getDateFromToday,
  getText,
  openArea,
  pressDialogButton,
  registerSeafarer,
  signIn,
} from '../support/seafarer-app';

const COMPANY_NAME = 'Example Bulkers';
const JOB = { title: 'Chief for a Panamax', rank: 'Chief Engineer', vesselType: 'Bulk Carrier' };
const VESSEL_NAME = 'Specimen Star';
const HIRED_NAME = 'Olga Example';
const READY_NAMES = [HIRED_NAME, 'Ravi Sample', 'Tomas Specimen'];
const NEAR_MISS_NAME = 'Anton Sample';

async function addQualifications(seafarer, validDayCount) {
  const { rank, vesselType } = JOB;
  await seafarer.updateProfile({ rank });
  await seafarer.createAssignment({
    vesselName: 'Sample Trader',
    company: 'Example Lines',
    rank,
    vesselType,
    signOn: getDateFromToday(-500),
    signOff: getDateFromToday(-60),
  });
  for (const type of listUsualDocuments(rank, vesselType)) {
    const { category } = DOCUMENT_TYPES.findEntry(type)!;
    await seafarer.createDocument({
      category,
      type,
      title: type,
      expiryDate: getDateFromToday(validDayCount),
    });
  }
}

async function postDatedJob(portalPage) {
  await portalPage.goto('/company/jobs/new');
  await portalPage.getByRole('combobox', { name: 'Rank' }).fill(JOB.rank);
  await portalPage.getByRole('combobox', { name: 'Vessel type' }).fill(JOB.vesselType);
  await fillFields(portalPage, {
    Title: JOB.title,
    'Vessel name': VESSEL_NAME,
    'Joining date': getDateFromToday(0),
    'Duration in months': '4',
  });
  await getControl(portalPage, 'Post job').click();
}

test('a berth is filled, from posting it to the new assignment', async ({ page, portalPage, server }) => {
  test.slow();
  const { joinCode } = await registerCompany(portalPage, server, { companyName: COMPANY_NAME });

  async function addMember(fullName, validDayCount = 1000) {
    const seafarer = await createSeafarer(server, fullName, joinCode);
    await Promise.all([addQualifications(seafarer, validDayCount), activateRequest(portalPage, fullName)]);
    return seafarer;
  }
  const hiredMember = await addMember(HIRED_NAME);
  const otherApplicant = await addMember(READY_NAMES[1]);
  await addMember(READY_NAMES[2]);
  await addMember(NEAR_MISS_NAME, 200);

  await test.step('staff post the berth and find three who are ready', async () => {
    await postDatedJob(portalPage);
    await portalPage.getByRole('region', { name: 'Job' }).getByRole('link', { name: 'Find crew' }).click();
    await expect(getRow(portalPage, 'Ready')).toHaveText(READY_NAMES.map((name) => new RegExp(name)));
    await expect(getRow(portalPage, NEAR_MISS_NAME)).toContainText('Passport lapses on');
  });

  await test.step('staff invite them to apply', async () => {
    for (const name of READY_NAMES)
      await portalPage.getByRole('checkbox', { name: `Select ${name}` }).check();
    await getControl(portalPage, 'Invite to apply').click();
    await pressDialogButton(portalPage, 'Send');
    await expect(portalPage.getByRole('dialog')).toBeHidden();
  });

  await test.step('two apply, one from the message in the app', async () => {
    const [job] = (await otherApplicant.listJobs()).items.filter(({ title }) => title === JOB.title);
    await otherApplicant.applyToJob(job.id);
    await page.goto('/');
    await signIn(page, (await hiredMember.getUser()).email);
    await expectScreen(page, 'Home');
    await openArea(page, 'Messages');
    await getControl(page, new RegExp(`^${COMPANY_NAME}`)).click();
    await getControl(page, 'View job').click();
    await getControl(page, 'Apply with profile').click();
    await pressDialogButton(page, 'Send application');
    await expect(getControl(page, 'Applied')).toBeVisible();
  });

  await test.step('staff make an offer, and see the acceptance without reloading', async () => {
    await openPortalArea(portalPage, 'Applications');
    await getControl(portalPage, HIRED_NAME).click();
    await getControl(portalPage, 'Offer').click();
    await pressDialogButton(portalPage, 'Send offer');
    await getControl(page, 'Accept offer').click();
    await pressDialogButton(page, 'Accept offer');
    await expect(getText(portalPage, `${HIRED_NAME} accepted your offer`)).toBeVisible();
  });

  await test.step('staff close the job, which rejects the other applicant', async () => {
    await getControl(portalPage, 'Close job and tell the others').click();
    await pressDialogButton(portalPage, 'Close job');
    await expect(getRow(portalPage, READY_NAMES[1])).toContainText('Rejected');
    await expect(getRow(portalPage, HIRED_NAME)).toContainText('Accepted');
  });

  await test.step('the seafarer makes the assignment from the job', async () => {
    await getControl(page, 'Add to my sea service').click();
    await expect(getControl(page, 'Add to my sea service')).toBeHidden();
    await page.goto('/assignments');
    await expect(getText(page, VESSEL_NAME).first()).toBeVisible();
  });
});

test('a mailed invitation gives an active membership', async ({ page, portalPage, server }) => {
  const email = `${randomUUID()}@example.com`;
  await registerCompany(portalPage, server, { companyName: COMPANY_NAME });
  await openPortalArea(portalPage, 'Invite crew');
  await fillFields(portalPage, { 'E-mail addresses': email });
  await getControl(portalPage, 'Send 1 invitation').click();

  const [invitationUrl] = (await server.waitForMail(email)).text.match(/http\S+\/invite\?token=\S+/)!;
  await page.goto(invitationUrl);
  await registerSeafarer(page, { email, fullName: HIRED_NAME });
  await getControl(page, 'Skip for now').click();
  await getControl(page, 'Accept invitation').click();
  await expect(page.getByRole('region', { name: COMPANY_NAME })).toContainText('Active');

  await openPortalArea(portalPage, 'Members');
  await expect(getRow(portalPage, HIRED_NAME)).toBeVisible();
});
