import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import {
  buildJob,
  createHiringHelpers,
  joinCompany,
  postJob,
  requestMembership,
} from '../../../test-support/hiring';
import { buildErrorResponse } from '../../../test-support/test-client';
import { setUpTestServer } from '../../../test-support/test-server';
import { jobs } from '../../db/schema';

const server = await setUpTestServer();
const { registerCompany } = createHiringHelpers(server);

let admin, seafarer;
beforeEach(async () => {
  await server.database.delete(jobs);
  [admin, seafarer] = await Promise.all([registerCompany(), server.registerSeafarer()]);
});

async function listJobIds(query = {}) {
  return (await seafarer.get(`/api/jobs?${new URLSearchParams(query)}`)).body.items.map(({ id }) => id);
}

test("a company's jobs are listed only while the membership is active", async () => {
  const job = await postJob(admin);
  const { id } = await requestMembership(seafarer, admin);
  expect(await listJobIds()).toEqual([]);
  await admin.post(`/api/company/memberships/${id}/activate`);
  expect(await listJobIds()).toEqual([job.id]);
  await seafarer.post(`/api/memberships/${id}/leave`);
  expect(await listJobIds()).toEqual([]);
});

test('a community job is listed for a non-member', async () => {
  const job = await postJob(admin, { isCommunity: true });
  expect(await listJobIds()).toEqual([job.id]);
});

test('a community job is hidden from a seafarer who chose to leave', async () => {
  await postJob(admin, { isCommunity: true });
  await seafarer.post(`/api/memberships/${await joinCompany(seafarer, admin)}/leave`);
  expect(await listJobIds()).toEqual([]);
});

test('a community job stays listed for a removed member', async () => {
  const job = await postJob(admin, { isCommunity: true });
  await admin.post(`/api/company/memberships/${await joinCompany(seafarer, admin)}/remove`);
  expect(await listJobIds()).toEqual([job.id]);
});

test('a closed job is readable but unlisted until it is reopened', async () => {
  const { id } = await postJob(admin, { isCommunity: true });
  await admin.post(`/api/company/jobs/${id}/close`);
  expect(await listJobIds()).toEqual([]);
  expect((await seafarer.get(`/api/jobs/${id}`)).body.status).toBe('closed');
  await admin.post(`/api/company/jobs/${id}/reopen`);
  expect(await listJobIds()).toEqual([id]);
});

test.each([
  [{ rank: 'chief mate' }, 1],
  [{ rank: '', vesselType: 'Oil Tanker' }, 1],
  [{ rank: 'C/O', vesselType: 'Tug' }, 0],
])('the filter %j finds %i jobs for a C/O on a VLCC', async (filter, jobCount) => {
  await postJob(admin, { isCommunity: true });
  expect(await listJobIds(filter)).toHaveLength(jobCount);
});

test('the filter follows a partial update', async () => {
  const { id } = await postJob(admin, { isCommunity: true });
  await admin.put(`/api/company/jobs/${id}`, { rank: 'Captain' });
  expect(await listJobIds({ rank: 'Master', vesselType: 'VLCC' })).toEqual([id]);
});

test('pages through the jobs, newest first', async () => {
  await Promise.all(Array.from({ length: 53 }, () => postJob(admin, { isCommunity: true })));
  const { body: firstPage } = await seafarer.get('/api/jobs');
  const { body: lastPage } = await seafarer.get(`/api/jobs?cursor=${firstPage.nextCursor}`);
  const positions = [...firstPage.items, ...lastPage.items].map(({ postedAt, id }) => postedAt + id);
  expect(positions).toHaveLength(53);
  expect(positions).toEqual([...new Set(positions)].sort().reverse());
});

test.each(['/api/jobs', '/api/applications', '/api/memberships'])(
  '%s answers 304 while unchanged',
  async (path) => {
    const { headers } = await seafarer.get(path);
    expect((await seafarer.get(path, { 'If-None-Match': headers.etag })).status).toBe(304);
  },
);

test('a replayed create succeeds and keeps a later edit', async () => {
  const { id } = await postJob(admin, { id: randomUUID() });
  await admin.put(`/api/company/jobs/${id}`, { title: 'Edited' });
  await postJob(admin, { id });
  expect((await admin.get('/api/company/jobs')).body.items).toMatchObject([{ id, title: 'Edited' }]);
});

test('rejects a create that reuses an id with other fields', async () => {
  const { id } = await postJob(admin);
  expect(await admin.post('/api/company/jobs', buildJob({ id, title: 'Other' }))).toMatchObject(
    buildErrorResponse(409, 'id_conflict'),
  );
});

test("a create with the id of another company's job answers 404", async () => {
  const { id } = await postJob(await registerCompany());
  expect((await admin.post('/api/company/jobs', buildJob({ id }))).status).toBe(404);
});

test('rejects a stale update', async () => {
  const { id, updatedAt } = await postJob(admin);
  await admin.put(`/api/company/jobs/${id}`, { title: 'First', updatedAt });
  expect(await admin.put(`/api/company/jobs/${id}`, { title: 'Second', updatedAt })).toMatchObject(
    buildErrorResponse(409, 'stale_update'),
  );
});
