import { randomUUID } from 'node:crypto';
import { shiftByDays, toIsoDate } from '@berthbook/domain/dates/iso-date';
import { eq, sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { buildDocument } from '../../../test-support/fixtures';
import { createHiringHelpers } from '../../../test-support/hiring';
import { sendMessage } from '../../../test-support/messaging';
import { createPopulatedSeafarer } from '../../../test-support/populated-seafarer';
import { checkDocument } from '../../../test-support/recruitment';
import { setUpTestServer } from '../../../test-support/test-server';
import { createUserHelpers, PASSWORD } from '../../../test-support/users';
import { computeSha256 } from '../../core/sha256';
import { users } from '../../db/schema';
import { BATCH_SIZE } from './batches';
import { eraseDueUsers } from './erasure';
import { sendExpiryReminders } from './expiry-reminders';

const server = await setUpTestServer();
const { database, services } = server;
const { registerCompany, addMember } = createHiringHelpers(server);
const { seafarerScope } = createUserHelpers(server);
const staff = await registerCompany();
// Leaves every mail in the queue, as during an SMTP outage.
await services.taskQueue.offWork('mail-v1', { wait: true });

const countUsers = ({ user }) => database.$count(users, eq(users.id, user.id));

/** Returns the first date on which the erasure is due. */
async function requestDeletion(seafarer) {
  const { body } = await seafarer.post('/api/me/deletion-request', { password: PASSWORD });
  return shiftByDays(toIsoDate(new Date(body.deletionRequestedAt)), 31);
}

/** Searches every table of every schema. A `bytea` column is cast to hexadecimal text. */
async function findTablesContaining(values) {
  const patterns = values.flatMap((value) => [`%${value}%`, `%${Buffer.from(value).toString('hex')}%`]);
  const { rows } = await database.execute(
    sql`select format('%I.%I', schemaname, tablename) as name from pg_tables
        where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const tableNames = [];
  for (const { name } of rows) {
    const { rowCount } = await database.$client.query(
      `select from ${name} as record where record::text ilike any($1)`,
      [patterns],
    );
    if (rowCount > 0) tableNames.push(name);
  }
  return tableNames;
}

async function startUpload({ user, documentId }) {
  const key = { userId: user.id, pageId: randomUUID() };
  await services.uploadStore.createUpload({ ...key, documentId, sha256: computeSha256(''), byteSize: 10 });
  await services.uploadStore.appendPart(
    (await services.uploadStore.findUpload(key)).id,
    0,
    new Uint8Array(5),
  );
}

test('leaves nothing of the user in any table', async () => {
  const seafarer = await createPopulatedSeafarer(server, staff);
  const { user, marker, documentId, membershipId, applicationId, attachmentId, threadId } = seafarer;
  await startUpload(seafarer);
  await sendExpiryReminders(services, buildDocument().expiryDate);
  await server.anonymous.post('/api/auth/forgot', { email: user.email });
  await sendMessage(staff, seafarer, { body: 'Ж'.repeat(4000) });
  await staff.post(`/api/company/applications/${applicationId}/notes`, { body: marker });
  await checkDocument(staff, (await seafarer.get(`/api/documents/${documentId}`)).body);
  await (await registerCompany()).post('/api/company/crew-invitations', { emails: [user.email] });
  const values = [
    user.id,
    user.email,
    marker,
    documentId,
    membershipId,
    applicationId,
    attachmentId,
    threadId,
    computeSha256(user.id),
    computeSha256(`seafarer:${user.email}`),
  ];
  await expect
    .poll(() => findTablesContaining(values), { timeout: 20_000 })
    .toEqual(
      expect.arrayContaining([
        'pgboss.job',
        'public.application_notes',
        'public.crew_invitations',
        'public.document_checks',
        'public.rate_limits',
        'public.sent_reminders',
        'public.socket_payloads',
      ]),
    );

  await eraseDueUsers(services, await requestDeletion(seafarer));
  expect(await findTablesContaining(values)).toEqual([]);
});

test('deletes scans, the photo, attachments and upload parts, also in concurrent runs', async () => {
  const initialFileCount = await server.countStoredFiles();
  const seafarer = await createPopulatedSeafarer(server, staff);
  await startUpload(seafarer);
  expect(await server.countStoredFiles()).toBe(initialFileCount + 7);

  const dueDate = await requestDeletion(seafarer);
  await Promise.all([eraseDueUsers(services, dueDate), eraseDueUsers(services, dueDate)]);
  expect(await server.countStoredFiles()).toBe(initialFileCount);
});

test('the next run deletes the files that a storage failure left', async () => {
  const initialFileCount = await server.countStoredFiles();
  const dueDate = await requestDeletion(await createPopulatedSeafarer(server, staff));
  vi.spyOn(server.storage, 'deleteFile').mockRejectedValueOnce(new Error('Storage unavailable'));
  await eraseDueUsers(services, dueDate);
  await eraseDueUsers(services, dueDate);
  expect(await server.countStoredFiles()).toBe(initialFileCount);
});

test('keeps an attachment that another seafarer also received', async () => {
  const seafarer = await createPopulatedSeafarer(server, staff);
  const colleague = await addMember(staff);
  const { attachment } = await sendMessage(staff, colleague, { attachmentId: seafarer.attachmentId });
  await eraseDueUsers(services, await requestDeletion(seafarer));
  expect((await colleague.get(attachment.url)).status).toBe(200);
});

test('waits until 30 full days have passed', async () => {
  const seafarer = await server.registerSeafarer();
  await eraseDueUsers(services, shiftByDays(await requestDeletion(seafarer), -1));
  expect(await countUsers(seafarer)).toBe(1);
});

test('skips a cancelled request', async () => {
  const seafarer = await server.registerSeafarer();
  const dueDate = await requestDeletion(seafarer);
  await seafarerScope.logIn(seafarer.user.email);
  await eraseDueUsers(services, dueDate);
  expect(await countUsers(seafarer)).toBe(1);
});

test('erases more users than fit in one batch', async () => {
  const deletionRequestedAt = '2020-01-01T00:00:00.000Z';
  const buildUser = () => ({ kind: 'seafarer', email: randomUUID(), passwordHash: '', deletionRequestedAt });
  await database.insert(users).values(Array.from({ length: BATCH_SIZE + 1 }, buildUser));
  await eraseDueUsers(services, '2020-03-01');
  expect(await database.$count(users, eq(users.deletionRequestedAt, deletionRequestedAt))).toBe(0);
});
