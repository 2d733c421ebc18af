import { beforeEach, expect, test } from 'vitest';
import { applyToJob, createHiringHelpers, postJob, requestMembership } from '../../../test-support/hiring';
import { setUpTestServer } from '../../../test-support/test-server';
import { createUserHelpers } from '../../../test-support/users';
import { sendStaffDigests } from './staff-digest';

const server = await setUpTestServer();
const { registerCompany, addMember } = createHiringHelpers(server);
const { readMails } = createUserHelpers(server);
let staff;

/** Returns every digest that the staff member has received, newest first. */
async function runDigests(today = '2040-04-01') {
  await sendStaffDigests(server.services, today);
  return readMails(staff.user.email, /Waiting for you/);
}

beforeEach(async () => {
  staff = await registerCompany();
});

test('lists the nonzero counts', async () => {
  await requestMembership(await server.registerSeafarer(), staff);
  await applyToJob(await addMember(staff), await postJob(staff));
  expect(await runDigests()).toMatchObject([
    { text: expect.stringContaining('\n\n- Join requests: 1\n- New applications: 1\n\n') },
  ]);
});

test('sends nothing when every count is zero', async () => {
  await addMember(staff);
  expect(await runDigests()).toEqual([]);
});

test('sends one mail a day, also in concurrent runs', async () => {
  await requestMembership(await server.registerSeafarer(), staff);
  await Promise.all([runDigests(), runDigests()]);
  expect(await runDigests()).toHaveLength(1);
  expect(await runDigests('2040-04-02')).toHaveLength(2);
});

test('sends nothing while notifications are disabled', async () => {
  await requestMembership(await server.registerSeafarer(), staff);
  await staff.put('/api/company/me/preferences', { notificationsEnabled: false });
  expect(await runDigests()).toEqual([]);
});
