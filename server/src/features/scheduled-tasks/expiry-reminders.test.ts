import { beforeEach, expect, test } from 'vitest';
import { buildDocument } from '../../../test-support/fixtures';
import { setUpTestServer } from '../../../test-support/test-server';
import { createUserHelpers, PASSWORD } from '../../../test-support/users';
import { sendExpiryReminders } from './expiry-reminders';

const LEAD_DATE = '2040-04-01';
const EXPIRY_DATE = '2040-05-01';

const server = await setUpTestServer();
const { readMails, seafarerScope } = createUserHelpers(server);
let seafarer;
let document;

async function addDocument(title) {
  return (
    await seafarer.post(
      '/api/documents',
      buildDocument({ title, expiryDate: EXPIRY_DATE, alertLeadDays: 30 }),
    )
  ).body;
}

/** Returns every reminder that the seafarer has received, newest first. */
async function runReminders(today) {
  await sendExpiryReminders(server.services, today);
  return readMails(seafarer.user.email, /expiry reminder/);
}

beforeEach(async () => {
  seafarer = await server.registerSeafarer();
  document = await addDocument('Passport');
});

test('mails once on the lead date and once on the expiry date', async () => {
  const mailCounts = [];
  for (const today of ['2040-03-31', LEAD_DATE, '2040-04-02', '2040-04-30', EXPIRY_DATE, '2040-05-02']) {
    mailCounts.push((await runReminders(today)).length);
  }
  expect(mailCounts).toEqual([0, 1, 1, 1, 2, 2]);
});

test('concurrent runs send one mail', async () => {
  await Promise.all([runReminders(LEAD_DATE), runReminders(LEAD_DATE)]);
  expect(await runReminders(LEAD_DATE)).toHaveLength(1);
});

test('one mail to a confirmed address names every due document', async () => {
  await seafarerScope.confirmEmail(seafarer);
  await addDocument('Visa');
  expect(await runReminders(LEAD_DATE)).toMatchObject([
    { text: expect.stringContaining('- Passport expires on 1 May 2040\n- Visa expires on 1 May 2040') },
  ]);
});

test('a mail to an unconfirmed address names no document or date', async () => {
  const [{ subject, text }] = await runReminders(LEAD_DATE);
  expect(subject + text).not.toMatch(/Passport|2040/);
});

test('catches up a missed date', async () => {
  expect(await runReminders('2040-04-08')).toHaveLength(1);
});

test('ignores a document that expired long ago', async () => {
  expect(await runReminders('2040-06-01')).toEqual([]);
});

test('a renewal moves the reminders to the new dates', async () => {
  await runReminders(LEAD_DATE);
  await seafarer.put(`/api/documents/${document.id}`, { expiryDate: '2045-05-01' });
  expect(await runReminders(EXPIRY_DATE)).toHaveLength(1);
  expect(await runReminders('2045-04-01')).toHaveLength(2);
});

test('sends nothing while notifications are disabled', async () => {
  await seafarer.put('/api/me/preferences', { notificationsEnabled: false });
  expect(await runReminders(LEAD_DATE)).toEqual([]);
});

test('sends nothing after a deletion request', async () => {
  await seafarer.post('/api/me/deletion-request', { password: PASSWORD });
  expect(await runReminders(LEAD_DATE)).toEqual([]);
});

test('sends nothing for an archived document', async () => {
  await seafarer.put(`/api/documents/${document.id}`, { isArchived: true });
  expect(await runReminders(LEAD_DATE)).toEqual([]);
});

test('sends nothing for a replaced document for as long as its successor exists', async () => {
  const successor = buildDocument({ replacesId: document.id, expiryDate: '2050-05-01' });
  await seafarer.post('/api/documents', successor);
  expect(await runReminders(LEAD_DATE)).toEqual([]);
  await seafarer.delete(`/api/documents/${successor.id}`);
  expect(await runReminders(LEAD_DATE)).toHaveLength(1);
});
