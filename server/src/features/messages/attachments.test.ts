import { LIMITS } from '@berthbook/domain/limits';
import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createImage, createPdf } from '../../../test-support/fixtures';
import { createHiringHelpers } from '../../../test-support/hiring';
import { postMessage, sendMessage, uploadAttachment } from '../../../test-support/messaging';
import { buildErrorResponse } from '../../../test-support/test-client';
import { setUpTestServer } from '../../../test-support/test-server';
import { files } from '../../db/schema';

const server = await setUpTestServer();
const { registerCompany, addMember } = createHiringHelpers(server);
const [admin, otherAdmin] = [await registerCompany(), await registerCompany()];
const [member, otherMember] = [await addMember(admin), await addMember(admin)];

async function sendAttachment(recipient) {
  return (await sendMessage(admin, recipient, { attachmentId: (await uploadAttachment(admin)).id }))
    .attachment;
}

test("only the company's staff and the recipient can read an attachment", async () => {
  const { url } = await sendAttachment(member);
  const responses = await Promise.all(
    [admin, member, otherAdmin, otherMember].map((caller) => caller.get(url)),
  );
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 404, 404]);
});

test('the recipient keeps access after leaving', async () => {
  const recipient = await addMember(admin);
  const { url } = await sendAttachment(recipient);
  await recipient.post(`/api/memberships/${recipient.membershipId}/leave`);
  expect((await recipient.get(url)).body).toEqual(createPdf());
});

test("rejects a message with another company's attachment", async () => {
  const { id } = await uploadAttachment(otherAdmin);
  expect(await postMessage(admin, member, { attachmentId: id })).toMatchObject(
    buildErrorResponse(404, 'not_found'),
  );
});

test.each([
  ['Vé máy bay.PNG', 'Vé máy bay.jpg'],
  ['../ticket.html', '..-ticket.html.jpg'],
  ['', 'Attachment.jpg'],
])('names an image uploaded as "%s" %s', async (uploadedName, expectedName) => {
  const { fileName } = await uploadAttachment(admin, uploadedName, await createImage().png().toBuffer());
  expect(fileName).toBe(expectedName);
});

test('sweeps only the attachment that was not sent within a day', async () => {
  const [sent, unsent] = [await sendAttachment(member), await uploadAttachment(admin)];
  await server.database.update(files).set({ purgeAt: sql`${files.purgeAt} - interval '25 hours'` });
  await server.services.fileStore.purgeFiles();
  const remainingIds = (await server.database.select().from(files)).map(({ id }) => id);
  expect(remainingIds).toContain(sent.id);
  expect(remainingIds).not.toContain(unsent.id);
});

test("rejects an upload past the company's limit and stores nothing", async () => {
  const fullCompanyAdmin = await registerCompany();
  const fileCount = 8;
  for (let index = 0; index < fileCount; index++) await uploadAttachment(fullCompanyAdmin);
  await server.database
    .update(files)
    .set({ byteSize: LIMITS.attachmentBytesPerCompany / fileCount })
    .where(eq(files.ownerAccountId, fullCompanyAdmin.account.id));
  const storedFileCount = await server.countStoredFiles();
  expect(await fullCompanyAdmin.postFile('/api/company/attachments', createPdf())).toMatchObject(
    buildErrorResponse(409, 'attachment_limit'),
  );
  expect(await server.countStoredFiles()).toBe(storedFileCount);
});
