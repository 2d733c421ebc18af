import { ERROR_MESSAGES } from '@berthbook/domain/errors';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { buildDocument } from '../../../test-support/fixtures';
import { createHiringHelpers } from '../../../test-support/hiring';
import { connectSocket } from '../../../test-support/messaging';
import { buildErrorResponse } from '../../../test-support/test-client';
import { buildRegistration, setUpTestServer } from '../../../test-support/test-server';
import { createUserHelpers, NEW_PASSWORD, PASSWORD } from '../../../test-support/users';
import { MAX_CODE_ATTEMPTS } from '../../core/auth/email-codes';
import { createCredentialsVerifier, withVerifiedUser } from '../../core/auth/users';
import { RATE_LIMITS } from '../../core/rate-limiter';
import { emailCodes } from '../../db/schema';

const server = await setUpTestServer();
const { anonymous, database } = server;
const { readCode, seafarerScope, staffScope } = createUserHelpers(server);
const INVALID_CODE_RESPONSE = buildErrorResponse(422, 'code_invalid', { code: ERROR_MESSAGES.code_invalid });

const withWrongCode = (request) => ({ ...request, code: request.code === '000000' ? '000001' : '000000' });
const repeatRequest = (length, sendRequest) => Promise.all(Array.from({ length }, sendRequest));

describe.each([seafarerScope, staffScope])('$apiPath', ({ apiPath, registerUser, logIn, requestReset }) => {
  const requestCode = (email) => anonymous.post(`${apiPath}/auth/forgot`, { email });
  const resetPassword = (request) => anonymous.post(`${apiPath}/auth/reset`, request);

  async function startReset() {
    const client = await registerUser();
    return { client, request: await requestReset(client.user.email) };
  }

  test('the code received over SMTP replaces the password', async () => {
    const { request } = await startReset();
    expect((await resetPassword(request)).status).toBe(204);
    expect((await logIn(request.email)).status).toBe(401);
    expect((await logIn(request.email, NEW_PASSWORD)).status).toBe(200);
  });

  test('confirms the address', async () => {
    const { request } = await startReset();
    await resetPassword(request);
    expect((await logIn(request.email, NEW_PASSWORD)).body.user.emailConfirmedAt).toEqual(expect.any(String));
  });

  test('ends sessions and their sockets', async () => {
    const { client, request } = await startReset();
    const { socket } = await connectSocket(server.url, client);
    await resetPassword(request);
    expect((await client.get(`${apiPath}/me`)).status).toBe(401);
    await expect.poll(() => socket.connected, { timeout: 20_000 }).toBe(false);
  });

  test('lifts a login lockout', async () => {
    const { request } = await startReset();
    await repeatRequest(RATE_LIMITS.loginFailuresPerAccount.maxAttempts, () => logIn(request.email, 'wrong'));
    await resetPassword(request);
    expect((await logIn(request.email, NEW_PASSWORD)).status).toBe(200);
  });

  test('answers and limits requests alike for a known and an unknown address', async () => {
    const { maxAttempts } = RATE_LIMITS.resetRequestsPerAccount;
    for (const { email } of [(await registerUser()).user, buildRegistration()]) {
      const responses = await repeatRequest(maxAttempts + 1, () => requestCode(email));
      expect(responses.map(({ status }) => status).sort()).toEqual([...Array(maxAttempts).fill(204), 429]);
    }
  });

  test('a code works once, also in concurrent requests', async () => {
    const { request } = await startReset();
    const responses = await repeatRequest(3, () => resetPassword(request));
    expect(responses.map(({ status }) => status).sort()).toEqual([204, 422, 422]);
  });

  test('a code expires after 10 minutes', async () => {
    const { client, request } = await startReset();
    await database
      .update(emailCodes)
      .set({ expiresAt: sql`${emailCodes.expiresAt} - interval '10 minutes 1 second'` })
      .where(eq(emailCodes.userId, client.user.id));
    expect(await resetPassword(request)).toMatchObject(INVALID_CODE_RESPONSE);
  });

  test('wrong attempts exhaust a code', async () => {
    const { request } = await startReset();
    await repeatRequest(MAX_CODE_ATTEMPTS, () => resetPassword(withWrongCode(request)));
    expect(await resetPassword(request)).toMatchObject(INVALID_CODE_RESPONSE);
  });

  test('a new code does not restart the daily failure limit', async () => {
    const { request } = await startReset();
    await repeatRequest(RATE_LIMITS.resetFailuresPerAccount.maxAttempts, () =>
      resetPassword(withWrongCode(request)),
    );
    expect((await resetPassword(await requestReset(request.email))).status).toBe(429);
  });

  test('rejects a confirmation code', async () => {
    const { email } = (await registerUser()).user;
    const code = await readCode(email, /Confirm/);
    expect(await resetPassword({ email, code, password: NEW_PASSWORD })).toMatchObject(INVALID_CODE_RESPONSE);
  });
});

test('a login verified before a reset starts no session after it', async () => {
  const { email } = (await server.registerSeafarer()).user;
  const credentials = await createCredentialsVerifier(database, 'seafarer')({ email, password: PASSWORD });
  await anonymous.post('/api/auth/reset', await seafarerScope.requestReset(email));
  await expect(withVerifiedUser(database, credentials, async () => {})).rejects.toMatchObject({
    code: 'invalid_credentials',
  });
});

describe('an account with a document', () => {
  const resetPassword = (request, documentNumber) =>
    anonymous.post('/api/auth/reset', { ...request, documentNumber });
  const buildNumberError = (code) => buildErrorResponse(422, code, { documentNumber: ERROR_MESSAGES[code] });

  async function startReset(number = 'P 123-4567') {
    const seafarer = await server.registerSeafarer();
    await seafarer.post('/api/documents', buildDocument({ number }));
    return { seafarer, request: await seafarerScope.requestReset(seafarer.user.email) };
  }

  test('asks for its number only after a correct code', async () => {
    const { request } = await startReset();
    expect(await resetPassword(withWrongCode(request))).toMatchObject(INVALID_CODE_RESPONSE);
    expect(await resetPassword(request)).toMatchObject(buildNumberError('document_number_required'));
  });

  test('ignores case and separators in the number', async () => {
    const { request } = await startReset();
    expect((await resetPassword(request, 'p1234/567')).status).toBe(204);
  });

  test('counts a wrong number as an attempt', async () => {
    const { request } = await startReset();
    await repeatRequest(MAX_CODE_ATTEMPTS, () => resetPassword(request, 'P7654321'));
    expect(await resetPassword(request, 'P1234567')).toMatchObject(INVALID_CODE_RESPONSE);
  });

  test.each([
    ['', '', 'document_number_required'],
    ['', '-', 'document_number_wrong'],
    ['N/A', 'na', 'document_number_wrong'],
    ['0', '0', 'document_number_wrong'],
  ])('with the stored number %j, rejects %j', async (storedNumber, enteredNumber, expectedCode) => {
    const { request } = await startReset(storedNumber);
    expect(await resetPassword(request, enteredNumber)).toMatchObject(buildNumberError(expectedCode));
  });

  test('needs no number once the address is confirmed', async () => {
    const { seafarer, request } = await startReset();
    await seafarerScope.confirmEmail(seafarer);
    expect((await resetPassword(request)).status).toBe(204);
  });
});

test('an unconfirmed staff address of an approved company gets no reset code', async () => {
  const { user } = await createHiringHelpers(server).registerCompany();
  expect((await anonymous.post('/api/company/auth/forgot', { email: user.email })).status).toBe(204);
  const codes = await database.select().from(emailCodes).where(eq(emailCodes.userId, user.id));
  expect(codes.map(({ purpose }) => purpose)).toEqual(['confirmation']);
});
