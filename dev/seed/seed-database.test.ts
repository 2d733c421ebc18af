import { APPLICATION_STATUSES } from '@berthbook/domain/rules/application-steps';
import { memberships, threads } from '@berthbook/server/db/schema/index';
import { and, eq, isNull } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { setUpTestServer } from '../../server/test-support/test-server';
import { seedDatabase } from './seed-database';
import { ADMIN_LOGIN, CHIEF_ENGINEER_LOGIN, SEAFARER_LOGIN } from './test-logins';

const server = await setUpTestServer();
const companies = await seedDatabase(server);
const { headers } = await server.anonymous.post('/api/company/auth/login', ADMIN_LOGIN);

async function getAsAdmin(path) {
  return (await server.anonymous.get(`/api/company${path}`, { Cookie: headers['set-cookie'].split(';')[0] }))
    .body;
}

test('gives the main company members, requests, jobs and new applications', async () => {
  expect(await getAsAdmin('/overview')).toEqual({
    memberCount: 2000,
    joinRequestCount: 4,
    openJobCount: 5,
    newApplicationCount: 5,
    unreadThreadCount: 2,
  });
});

test('gives every active membership a thread, which notices and messages require', async () => {
  const membershipsWithoutThread = await server.database
    .select({ id: memberships.id })
    .from(memberships)
    .leftJoin(
      threads,
      and(eq(threads.userId, memberships.userId), eq(threads.accountId, memberships.accountId)),
    )
    .where(and(eq(memberships.status, 'active'), isNull(threads.id)));
  expect(membershipsWithoutThread).toHaveLength(0);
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

describe("the candidates for the chief engineer's job", async () => {
  const job = (await getAsAdmin('/jobs')).items.find(({ rank }) => rank === 'Chief Engineer');
  const { items } = await getAsAdmin(`/jobs/${job.id}/candidates`);

  test('start with the test login', () => {
    expect(items[0]).toMatchObject({ email: CHIEF_ENGINEER_LOGIN.email, ready: true });
  });

  test.each([0, 1])('include several with %i gaps', (gapCount) => {
    expect(items.filter(({ gaps }) => gaps.length === gapCount).length).toBeGreaterThan(3);
  });
});

test('returns the same companies on a second run', async () => {
  expect(await seedDatabase(server)).toEqual(companies);
});
