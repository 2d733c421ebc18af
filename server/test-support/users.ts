import { sessionSchema } from '@berthbook/domain/schemas/auth';
import { expect } from 'vitest';
import { createHiringHelpers } from './hiring';
import { createTestClient, type TestClient, type TestResponse } from './test-client';
import { buildRegistration, type TestServer } from './test-server';

const DRAIN_TIMEOUT_MS = 45_000;

export const PASSWORD = buildRegistration().password;
export const NEW_PASSWORD = 'another horse 52';

export function createUserHelpers(server: TestServer) {
  async function countQueuedMails(to: string): Promise<number> {
    return (await server.services.taskQueue.findJobs('mail-v1', { data: { to } })).length;
  }

  /** Waits until nothing to `to` is queued, so an empty result proves that nothing was sent. Newest first. */
  async function readMails(to: string, subjectPattern: RegExp) {
    await expect.poll(() => countQueuedMails(to), { timeout: DRAIN_TIMEOUT_MS }).toBe(0);
    return server.smtpListener.listMails(to).filter(({ subject }) => subjectPattern.test(subject));
  }

  async function readCode(to: string, subjectPattern: RegExp): Promise<string | undefined> {
    const [mail] = await readMails(to, subjectPattern);
    return mail?.text.match(/^\d{6}$/m)?.[0];
  }

  function createScope<Session>(apiPath: string, registerUser: () => Promise<Session>) {
    function logIn(email: string, password = PASSWORD): Promise<TestResponse> {
      return server.anonymous.post(`${apiPath}/auth/login`, { email, password });
    }

    return {
      apiPath,
      registerUser,
      logIn,

      async startSession(email: string): Promise<TestClient> {
        const { body, headers } = await logIn(email);
        return createTestClient(
          server.url,
          sessionSchema.safeParse(body).data?.token,
          headers['set-cookie']?.split(';')[0],
        );
      },

      /** Returns the request body that resets the password. */
      async requestReset(email: string) {
        await server.anonymous.post(`${apiPath}/auth/forgot`, { email });
        return { email, code: await readCode(email, /Reset/), password: NEW_PASSWORD };
      },

      async confirmEmail(client: TestClient & { user: { email: string } }): Promise<TestResponse> {
        return client.post(`${apiPath}/me/email/confirm`, {
          code: await readCode(client.user.email, /Confirm/),
        });
      },
    };
  }

  const seafarerScope = createScope('/api', server.registerSeafarer);
  const staffScope = createScope('/api/company', createHiringHelpers(server).registerPendingCompany);
  return { readMails, readCode, seafarerScope, staffScope };
}
