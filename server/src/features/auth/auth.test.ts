import { ERROR_MESSAGES } from '@berthbook/domain/errors';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { buildErrorResponse, createTestClient } from '../../../test-support/test-client';
import { buildRegistration, setUpTestServer } from '../../../test-support/test-server';
import { RATE_LIMITS } from '../../core/rate-limiter';
import { rateLimits, sessions, users } from '../../db/schema';

const { url, anonymous, database, registerSeafarer } = await setUpTestServer();
const { password: validPassword } = buildRegistration();
const { maxAttempts } = RATE_LIMITS.loginFailuresPerAccount;

const registerUser = (overrides = {}) => anonymous.post('/api/auth/register', buildRegistration(overrides));
const logIn = (email, password = validPassword) => anonymous.post('/api/auth/login', { email, password });
const failLogins = (email, length) =>
  Promise.all(Array.from({ length }, () => logIn(email, 'wrong password')));
const addIdleDays = (userId, dayCount) =>
  database
    .update(sessions)
    .set({ lastUsedAt: sql`${sessions.lastUsedAt} - make_interval(days => ${dayCount})` })
    .where(eq(sessions.userId, userId));

describe('registration', () => {
  test('returns a token that identifies the user', async () => {
    const seafarer = await registerSeafarer();
    expect((await seafarer.get('/api/me')).body).toEqual(seafarer.user);
  });

  test('rejects an e-mail address that differs only in case and spaces', async () => {
    await registerUser({ email: 'taken@example.com' });
    expect(await registerUser({ email: ' Taken@Example.com ' })).toMatchObject(
      buildErrorResponse(409, 'email_taken', { email: ERROR_MESSAGES.email_taken }),
    );
  });

  test('accepts the e-mail address of a staff user', async () => {
    await database.insert(users).values({ kind: 'staff', email: 'staff@example.com', passwordHash: '' });
    expect((await registerUser({ email: 'staff@example.com' })).status).toBe(201);
  });

  test('rejects a common password', async () => {
    expect(await registerUser({ password: 'Password1' })).toMatchObject(
      buildErrorResponse(422, 'password_too_common', { password: ERROR_MESSAGES.password_too_common }),
    );
  });

  test('names every invalid field', async () => {
    const expectedFields = {
      password: ERROR_MESSAGES.password_too_short,
      termsAccepted: ERROR_MESSAGES.terms_not_accepted,
    };
    expect(await registerUser({ password: 'short', termsAccepted: false })).toMatchObject(
      buildErrorResponse(422, 'validation_failed', expectedFields),
    );
  });

  test('accepts 200 users from one IP address', async () => {
    const responses = await Promise.all(Array.from({ length: 200 }, () => registerUser()));
    expect(responses.filter(({ status }) => status !== 201)).toEqual([]);
  });

  test('is rate-limited per IP address', async ({ onTestFinished }) => {
    onTestFinished(() => database.delete(rateLimits));
    await registerUser();
    await database.update(rateLimits).set({ points: RATE_LIMITS.authRequestsPerAddress.maxAttempts });
    expect(await registerUser()).toMatchObject(buildErrorResponse(429, 'rate_limited'));
  });
});

describe('login', () => {
  test('ignores case and surrounding spaces in the e-mail address', async () => {
    const { user } = await registerSeafarer();
    expect((await logIn(` ${user.email.toUpperCase()} `)).body).toEqual({ token: expect.any(String), user });
  });

  test('accepts either Unicode form of a password', async () => {
    await registerUser({ email: 'unicode@example.com', password: 'mañana at sea'.normalize('NFC') });
    expect((await logIn('unicode@example.com', 'mañana at sea'.normalize('NFD'))).status).toBe(200);
  });

  test('answers a wrong password and an unknown user alike', async () => {
    const { user } = await registerSeafarer();
    const expected = buildErrorResponse(401, 'invalid_credentials');
    expect(await logIn(user.email, 'wrong password')).toMatchObject(expected);
    expect(await logIn('unknown@example.com')).toMatchObject(expected);
  });

  test('verifies no more parallel attempts than the limit', async () => {
    const { user } = await registerSeafarer();
    const responses = await failLogins(user.email, maxAttempts + 5);
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(5);
  });

  test('resets the failure count on success', async () => {
    const { user } = await registerSeafarer();
    await failLogins(user.email, maxAttempts - 1);
    await logIn(user.email);
    expect((await logIn(user.email)).status).toBe(200);
  });
});

describe('a session', () => {
  test('ends on logout while other sessions continue', async () => {
    const firstDevice = await registerSeafarer();
    const secondDevice = createTestClient(url, (await logIn(firstDevice.user.email)).body.token);
    await firstDevice.post('/api/auth/logout');
    expect((await firstDevice.get('/api/me')).status).toBe(401);
    expect((await secondDevice.get('/api/me')).status).toBe(200);
  });

  test('survives 400 idle days after each use', async () => {
    const seafarer = await registerSeafarer();
    await addIdleDays(seafarer.user.id, 400);
    await seafarer.get('/api/me');
    await addIdleDays(seafarer.user.id, 400);
    expect((await seafarer.get('/api/me')).status).toBe(200);
  });

  test('expires after the idle timeout', async () => {
    const seafarer = await registerSeafarer();
    await addIdleDays(seafarer.user.id, 402);
    expect((await seafarer.get('/api/me')).status).toBe(401);
  });

  test('of a staff user is rejected on seafarer routes', async () => {
    const staff = await registerSeafarer();
    await database.update(users).set({ kind: 'staff' }).where(eq(users.id, staff.user.id));
    expect((await staff.get('/api/me')).status).toBe(401);
  });
});
