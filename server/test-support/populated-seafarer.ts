import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { buildAssignment, buildDocument, createImage, createPdf } from './fixtures';
import { applyToJob, joinCompany, postJob, type TestStaff } from './hiring';
import { sendMessage, uploadAttachment } from './messaging';
import type { TestServer } from './test-server';

/** A member of `staff`'s company with one record of each kind. `marker` occurs in their text. */
export async function createPopulatedSeafarer(server: TestServer, staff: TestStaff) {
  const seafarer = await server.registerSeafarer();
  const marker = randomUUID();
  const documentId = randomUUID();
  const responses = [
    await seafarer.put('/api/profile', { fullName: marker }),
    await seafarer.postFile('/api/profile/photo', await createImage().toBuffer()),
    await seafarer.post('/api/documents', buildDocument({ id: documentId, number: marker })),
    await seafarer.postFile(`/api/documents/${documentId}/image`, createPdf()),
    await seafarer.post('/api/assignments', buildAssignment({ vesselName: marker })),
    await seafarer.post('/api/devices', { pushToken: marker, platform: 'ios' }),
  ];
  expect(responses.filter(({ status }) => status >= 300)).toEqual([]);

  const membershipId = await joinCompany(seafarer, staff);
  const { id: applicationId } = await applyToJob(seafarer, await postJob(staff));
  const { id: attachmentId } = await uploadAttachment(staff, `${marker}.pdf`);
  const { threadId } = await sendMessage(staff, seafarer, { body: marker, attachmentId });
  return { ...seafarer, marker, documentId, membershipId, applicationId, attachmentId, threadId };
}
