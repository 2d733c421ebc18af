import type { DocumentRecord } from '@berthbook/domain/schemas/document';
import type { TestClient, TestResponse } from './test-client';
import type { TestServer } from './test-server';
import { createUserHelpers } from './users';

export function checkDocument(
  staff: TestClient,
  { id, updatedAt, pages }: DocumentRecord,
): Promise<TestResponse> {
  return staff.put(`/api/company/documents/${id}/check`, {
    updatedAt,
    pageIds: pages.map((page) => page.id),
  });
}

export function createInvitationHelpers(server: TestServer) {
  const { readMails } = createUserHelpers(server);

  /** Returns the request body that accepts the invitation. */
  async function inviteSeafarer(staff: TestClient, email: string) {
    await staff.post('/api/company/crew-invitations', { emails: [email] });
    const [mail] = await readMails(email, /invites you/);
    return { token: mail?.text.match(/^http:\/\/127\.0\.0\.1\/invite\?token=(\S+)/m)?.[1] };
  }

  return { inviteSeafarer };
}
