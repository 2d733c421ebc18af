import { ERROR_MESSAGES } from '@berthbook/domain/errors';
import { expect, test } from 'vitest';
import { createHiringHelpers } from '../../../test-support/hiring';
import { postMessage } from '../../../test-support/messaging';
import { createPopulatedSeafarer } from '../../../test-support/populated-seafarer';
import { buildErrorResponse } from '../../../test-support/test-client';
import { setUpTestServer } from '../../../test-support/test-server';
import { createUserHelpers, PASSWORD } from '../../../test-support/users';

const server = await setUpTestServer();
const { registerCompany, addMember } = createHiringHelpers(server);
const { readMails, seafarerScope } = createUserHelpers(server);
const staff = await registerCompany();

const requestDeletion = (seafarer, password = PASSWORD) =>
  seafarer.post('/api/me/deletion-request', { password });

test('rejects a wrong password at its field', async () => {
  expect(await requestDeletion(await server.registerSeafarer(), 'wrong')).toMatchObject(
    buildErrorResponse(422, 'wrong_password', { password: ERROR_MESSAGES.wrong_password }),
  );
});

test('confirms the request in the response and by mail', async () => {
  const seafarer = await server.registerSeafarer();
  expect((await requestDeletion(seafarer)).body.deletionRequestedAt).toEqual(expect.any(String));
  expect(await readMails(seafarer.user.email, /deletion request is confirmed/)).toHaveLength(1);
});

test('ends every session', async () => {
  const seafarer = await server.registerSeafarer();
  const otherClient = await seafarerScope.startSession(seafarer.user.email);
  await requestDeletion(otherClient);
  for (const client of [seafarer, otherClient]) expect((await client.get('/api/me')).status).toBe(401);
});

test("removes the seafarer from the company's lists", async () => {
  const newStaff = await registerCompany();
  const seafarer = await createPopulatedSeafarer(server, newStaff);
  const countItems = () =>
    Promise.all(
      ['seafarers', 'memberships', 'applications', 'threads'].map(
        async (name) => (await newStaff.get(`/api/company/${name}`)).body.items.length,
      ),
    );
  expect(await countItems()).toEqual([1, 1, 1, 1]);
  await requestDeletion(seafarer);
  expect(await countItems()).toEqual([0, 0, 0, 0]);
});

test("revokes the company's access to the record, application, messages and scans", async () => {
  const seafarer = await createPopulatedSeafarer(server, staff);
  const paths = [
    `/api/company/seafarers/${seafarer.user.id}`,
    `/api/company/applications/${seafarer.applicationId}`,
    `/api/company/threads/${seafarer.threadId}/messages`,
    (await seafarer.get(`/api/documents/${seafarer.documentId}`)).body.imageUrl,
  ];
  const getStatuses = () => Promise.all(paths.map(async (path) => (await staff.get(path)).status));
  expect(await getStatuses()).toEqual([200, 200, 200, 200]);
  await requestDeletion(seafarer);
  expect(await getStatuses()).toEqual([404, 404, 404, 404]);
});

test('the company can send messages again only after a cancellation', async () => {
  const member = await addMember(staff);
  await requestDeletion(member);
  expect((await postMessage(staff, member)).status).toBe(404);
  await seafarerScope.logIn(member.user.email);
  expect((await postMessage(staff, member)).status).toBe(201);
});

test('a login cancels the request and reports it once, also by mail', async () => {
  const seafarer = await server.registerSeafarer();
  const { email } = seafarer.user;
  await requestDeletion(seafarer);
  expect((await seafarerScope.logIn(email)).body).toMatchObject({
    wasDeletionCancelled: true,
    user: { deletionRequestedAt: null },
  });
  expect((await seafarerScope.logIn(email)).body).not.toHaveProperty('wasDeletionCancelled');
  expect(await readMails(email, /deletion request is cancelled/)).toHaveLength(1);
});
