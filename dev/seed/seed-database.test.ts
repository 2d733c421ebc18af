import { APPLICATION_STATUSES } from '@berthbook/domain/rules/application-steps';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../server/test-support/test-server';
import { seedDatabase } from './seed-database';
import { ADMIN_LOGIN, SEAFARER_LOGIN } from './test-logins';

const server = await setUpTestServer();
const companies = await seedDatabase(server);
const { headers } = await server.anonymous.post('/api/company/auth/login', ADMIN_LOGIN);

async function getAsAdmin(path) {
  return (await server.anonymous.get(`/api/company${path}`, { Cookie: headers['set-cookie'].split(';')[0] }))
    .body;
}

test('gives the main company members, requests, jobs and new applications', async () => {
  expect(await getAsAdmin('/overview')).toEqual({
    memberCount: 25,
    joinRequestCount: 4,
    openJobCount: 5,
    newApplicationCount: 5,
    unreadThreadCount: 2,
  });
});

test('seeds an application in each status', async () => {
  const { items } = await getAsAdmin('/applications');
  expect(new Set(items.map(({ status }) => status))).toEqual(new Set(APPLICATION_STATUSES));
});

test('makes the test seafarer an active member of the main company', async () => {
  expect((await getAsAdmin('/seafarers?search=marina')).items).toMatchObject([
    { email: SEAFARER_LOGIN.email },
  ]);
});

test('gives the test seafarer an unacknowledged travel notice with a ticket', async () => {
  expect((await getAsAdmin('/messages/unacknowledged')).items[0]).toMatchObject({
    fullName: 'Marina Specimen',
    category: 'travel',
    attachment: { fileName: 'E-ticket MNL-SIN.jpg' },
  });
});

test('returns the same companies on a second run', async () => {
  expect(await seedDatabase(server)).toEqual(companies);
});
