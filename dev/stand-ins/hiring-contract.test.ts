import { randomUUID } from 'node:crypto';
import { createSeafarerApi } from '@berthbook/client/seafarer/seafarer-api';
import { applicationSchema } from '@berthbook/domain/schemas/application';
import { threadSchema } from '@berthbook/domain/schemas/thread';
import { describe, expect, test } from 'vitest';
import { createHiringHelpers, postJob } from '../../server/test-support/hiring';
import { buildRegistration, setUpTestServer } from '../../server/test-support/test-server';
import { createMemoryBackend } from './memory-backend/memory-backend';
import { SAMPLE_JOBS, SAMPLE_JOIN_CODE } from './memory-backend/sample-company';

const server = await setUpTestServer();

async function arrangeRealServer() {
  const staff = await createHiringHelpers(server).registerCompany();
  return {
    api: createSeafarerApi({ serverUrl: server.url, token: (await server.registerSeafarer()).token }),
    joinCode: staff.account.joinCode,
    job: await postJob(staff),
    activateMembership: ({ id }) => staff.post(`/api/company/memberships/${id}/activate`),
  };
}

async function arrangeMemoryBackend() {
  const backend = createMemoryBackend({ generateId: randomUUID });
  return {
    api: backend.createApi(await backend.createApi({}).registerUser(buildRegistration())),
    joinCode: SAMPLE_JOIN_CODE,
    job: SAMPLE_JOBS.find(({ isCommunity }) => !isCommunity),
    activateMembership: backend.activateMemberships,
  };
}

describe.each([
  ['the real server', arrangeRealServer],
  ['the memory backend', arrangeMemoryBackend],
])('%s', (_name, arrangeBackend) => {
  async function arrangeMember() {
    const { api, joinCode, job, activateMembership } = await arrangeBackend();
    const membership = await api.requestMembership({ joinCode });
    await activateMembership(membership);
    return { api, job, membership };
  }

  test('a join code creates a pending membership', async () => {
    const { api, joinCode } = await arrangeBackend();
    expect(await api.requestMembership({ joinCode })).toMatchObject({ status: 'pending', isDefault: false });
  });

  test('an unknown join code is refused', async () => {
    const { api } = await arrangeBackend();
    await expect(api.requestMembership({ joinCode: 'UNKNOWN' })).rejects.toMatchObject({
      status: 404,
      code: 'join_code_unknown',
    });
  });

  test('the default account cannot be left', async () => {
    const { api } = await arrangeBackend();
    const [membership] = (await api.listMemberships()).items;
    await expect(api.leaveMembership(membership.id)).rejects.toMatchObject({
      status: 409,
      code: 'default_account_required',
    });
  });

  test('jobs are filtered by catalogue entry', async () => {
    const { api, job } = await arrangeMember();
    expect((await api.searchJobs({ rank: 'chief mate', vesselType: 'Oil Tanker' })).items).toMatchObject([
      { id: job.id },
    ]);
  });

  test('a second application is a 409', async () => {
    const { api, job } = await arrangeMember();
    applicationSchema.parse(await api.applyToJob(job.id));
    await expect(api.applyToJob(job.id)).rejects.toMatchObject({ status: 409, code: 'already_applied' });
  });

  test('activation opens a writable thread beside the default one', async () => {
    const { api } = await arrangeMember();
    const threads = threadSchema.array().parse((await api.listThreads()).items);
    expect(
      threads.map(({ isDefault, isWritable, unreadCount }) => [isDefault, isWritable, unreadCount]).sort(),
    ).toEqual([
      [false, true, 1],
      [true, false, 1],
    ]);
  });

  test('leaving makes the thread read-only', async () => {
    const { api, membership } = await arrangeMember();
    await api.leaveMembership(membership.id);
    expect((await api.listThreads()).items).toMatchObject([{ isWritable: false }, { isWritable: false }]);
  });

  test("leaving removes the company's jobs", async () => {
    const { api, membership } = await arrangeMember();
    await api.leaveMembership(membership.id);
    expect((await api.listJobs()).items).toEqual([]);
  });
});
