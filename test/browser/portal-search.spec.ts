import { readFile } from 'node:fs/promises';
import { assignmentFieldsSchema } from '@berthbook/domain/schemas/assignment';
import { expect } from '../support/fixtures';
import { activateRequest, getRow, registerCompany, test as portalTest } from '../support/portal';
import { getMessage, openThread } from '../support/portal-messages';
import { addCareer, createSeafarer } from '../support/portal-seafarers';
import {
  fillFields,
  getControl,
  getDateFromToday,
  getText,
  pressDialogButton,
} from '../support/seafarer-app';

const ASHORE_NAME = 'Zoe Sample';
const ON_BOARD_NAME = 'Abel Sample';
const RANK = 'Third Officer';

const test = portalTest.extend({
  jobId: async ({ portalPage, server }, use) => {
    const response = await portalPage.request.post('/api/company/jobs', {
      headers: { Origin: server.url },
      data: {
        title: 'Relief mate',
        rank: RANK,
        vesselType: 'Bulk Carrier',
        requirements: { monthsInRank: 3 },
      },
      failOnStatusCode: true,
    });
    await use((await response.json()).id);
  },
});

async function createMember(page, server, fullName, joinCode) {
  const member = await createSeafarer(server, fullName, joinCode);
  await member.updateProfile({ rank: RANK });
  await activateRequest(page, fullName);
  return member;
}

function getListedNames(page) {
  return page.getByRole('table').getByRole('link');
}

async function sendPrefilledMessage(page) {
  await pressDialogButton(page, 'Send');
  await expect(page.getByRole('dialog')).toBeHidden();
}

let ashoreMember;

test.beforeEach(async ({ portalPage, server }) => {
  const { joinCode } = await registerCompany(portalPage, server);
  ashoreMember = await createMember(portalPage, server, ASHORE_NAME, joinCode);
  await addCareer(ashoreMember);
  const onBoardMember = await createMember(portalPage, server, ON_BOARD_NAME, joinCode);
  await onBoardMember.createAssignment(
    assignmentFieldsSchema.parse({
      vesselName: 'Sample Star',
      vesselType: 'Oil Tanker',
      rank: RANK,
      company: 'Example Lines',
      signOn: getDateFromToday(-40),
      plannedSignOff: getDateFromToday(20),
    }),
  );
});

test('Find crew lists ready members before near misses and their reasons', async ({ portalPage, jobId }) => {
  await portalPage.goto(`/company/jobs?jobId=${jobId}`);
  await getControl(portalPage, 'Find crew').click();
  await expect(getRow(portalPage, 'Sample')).toContainText([
    /Zoe.*Ready/,
    /Abel.*On board Sample Star until/,
  ]);
});

test('Find crew marks a member who has applied', async ({ portalPage, jobId }) => {
  await ashoreMember.applyToJob(jobId);
  await portalPage.goto(`/company/jobs/${jobId}/crew`);
  await expect(getRow(portalPage, 'Applied')).toContainText(ASHORE_NAME);
});

test('an invitation to apply links to the job', async ({ portalPage, jobId }) => {
  await portalPage.goto(`/company/jobs/${jobId}/crew`);
  await portalPage.getByRole('checkbox', { name: ASHORE_NAME }).check();
  await getControl(portalPage, 'Invite to apply').click();
  await sendPrefilledMessage(portalPage);
  await openThread(portalPage, ASHORE_NAME);
  await expect(getMessage(portalPage, RANK).getByRole('link')).toHaveAttribute('href', new RegExp(jobId));
});

test('combined member filters survive a reload', async ({ portalPage }) => {
  await portalPage.goto('/company/members?presence=onBoard');
  await getControl(portalPage, 'Time in rank').click();
  await fillFields(portalPage, { 'Months in rank': '3' });
  await pressDialogButton(portalPage, 'Apply');
  await expect(portalPage).toHaveURL(/monthsInRank=3/);
  await portalPage.reload();
  await expect(getText(portalPage, 'No member matches')).toBeVisible();
});

test('clearing one member filter keeps the others', async ({ portalPage }) => {
  await portalPage.goto('/company/members?presence=onBoard&documentType=Passport');
  await getControl(portalPage, 'Clear document').click();
  await expect(getListedNames(portalPage)).toHaveText([ON_BOARD_NAME]);
});

test('a validity date without a document type is refused', async ({ portalPage }) => {
  await portalPage.goto('/company/members');
  await getControl(portalPage, 'Document').click();
  await fillFields(portalPage, { 'Valid until': '14 Mar 2031' });
  await pressDialogButton(portalPage, 'Apply');
  await expect(portalPage.getByRole('combobox', { name: 'Document' })).toHaveAttribute(
    'aria-invalid',
    'true',
  );
});

test('the CSV export has only the filtered members', async ({ portalPage }) => {
  await portalPage.goto('/company/members?presence=ashore');
  const [download] = await Promise.all([
    portalPage.waitForEvent('download'),
    getControl(portalPage, 'Export CSV').click(),
  ]);
  const csv = await readFile(await download.path(), 'utf8');
  expect(csv).toContain(ASHORE_NAME);
  expect(csv).not.toContain(ON_BOARD_NAME);
});

test('a reminder names the expiring document', async ({ portalPage }) => {
  await getControl(portalPage, 'Expiring').click();
  await getControl(portalPage, 'Remind').click();
  await sendPrefilledMessage(portalPage);
  await openThread(portalPage, ASHORE_NAME);
  await expect(getMessage(portalPage, '“Passport” expires on')).toBeVisible();
});

test('the due-off board shows the days on board', async ({ portalPage }) => {
  await getControl(portalPage, 'Due off').click();
  await portalPage.getByRole('combobox', { name: 'Vessel' }).selectOption('Sample Star');
  await expect(getRow(portalPage, ON_BOARD_NAME).getByRole('cell').last()).toHaveText('41');
});
