import { ERROR_MESSAGES } from '@berthbook/domain/errors';
import { beforeEach, describe, expect, test } from 'vitest';
import { createHiringHelpers } from '../../../test-support/hiring';
import { buildErrorResponse } from '../../../test-support/test-client';
import { buildRegistration, setUpTestServer } from '../../../test-support/test-server';
import { createUserHelpers, NEW_PASSWORD, PASSWORD } from '../../../test-support/users';

const server = await setUpTestServer();
const { readCode, readMails, seafarerScope, staffScope } = createUserHelpers(server);
const { registerCompany, addStaff } = createHiringHelpers(server);

const buildFieldError = (status, code, field) =>
  buildErrorResponse(status, code, { [field]: ERROR_MESSAGES[code] });

describe.each([seafarerScope, staffScope])('$apiPath', (scope) => {
  const { apiPath } = scope;
  let client;
  let newEmail;

  const changePassword = (currentPassword = PASSWORD) =>
    client.post(`${apiPath}/me/password`, { currentPassword, password: NEW_PASSWORD });
  const changeEmail = (email = newEmail, password = PASSWORD) =>
    client.post(`${apiPath}/me/email`, { email, password });
  const confirmEmail = (code) => client.post(`${apiPath}/me/email/confirm`, { code });

  beforeEach(async () => {
    client = await scope.registerUser();
    newEmail = buildRegistration().email;
  });

  test('the code sent at registration confirms the address', async () => {
    expect(client.user.emailConfirmedAt).toBeNull();
    expect((await scope.confirmEmail(client)).body.emailConfirmedAt).toEqual(expect.any(String));
  });

  test('a new confirmation code replaces the previous one', async () => {
    const previousCode = await readCode(client.user.email, /Confirm/);
    await client.post(`${apiPath}/me/email/code`);
    expect(await confirmEmail(previousCode)).toMatchObject(buildFieldError(422, 'code_invalid', 'code'));
    expect((await scope.confirmEmail(client)).status).toBe(200);
  });

  test('a password change replaces the password', async () => {
    expect((await changePassword()).status).toBe(204);
    expect((await scope.logIn(client.user.email, NEW_PASSWORD)).status).toBe(200);
  });

  test('a password change ends only the other sessions', async () => {
    const otherClient = await scope.startSession(client.user.email);
    expect((await otherClient.get(`${apiPath}/me`)).status).toBe(200);
    await changePassword();
    expect((await otherClient.get(`${apiPath}/me`)).status).toBe(401);
    expect((await client.get(`${apiPath}/me`)).status).toBe(200);
  });

  test('a wrong password is an error at its field', async () => {
    expect(await changePassword('wrong')).toMatchObject(
      buildFieldError(422, 'wrong_password', 'currentPassword'),
    );
    expect(await changeEmail(newEmail, 'wrong')).toMatchObject(
      buildFieldError(422, 'wrong_password', 'password'),
    );
  });

  test('a new address is unconfirmed until its code is entered', async () => {
    await scope.confirmEmail(client);
    expect((await changeEmail()).body).toMatchObject({ email: newEmail, emailConfirmedAt: null });
    expect((await confirmEmail(await readCode(newEmail, /Confirm/))).status).toBe(200);
  });

  test('an e-mail change notifies a confirmed previous address', async () => {
    await scope.confirmEmail(client);
    await changeEmail();
    expect(await readMails(client.user.email, /was changed/)).toHaveLength(1);
  });

  test('an e-mail change does not notify an unconfirmed previous address', async () => {
    await changeEmail();
    expect(await readMails(client.user.email, /was changed/)).toEqual([]);
  });

  test('an e-mail change revokes the codes sent to the previous address', async () => {
    const resetRequest = { ...(await scope.requestReset(client.user.email)), email: newEmail };
    await changeEmail();
    expect((await scope.confirmEmail(client)).body.error.code).toBe('code_invalid');
    expect((await server.anonymous.post(`${apiPath}/auth/reset`, resetRequest)).body.error.code).toBe(
      'code_invalid',
    );
  });

  test("an e-mail change rejects another user's address", async () => {
    const { user } = await scope.registerUser();
    expect(await changeEmail(user.email)).toMatchObject(buildFieldError(409, 'email_taken', 'email'));
  });

  test('preferences persist across sessions', async () => {
    await client.put(`${apiPath}/me/preferences`, { notificationsEnabled: false });
    expect((await scope.logIn(client.user.email)).body.user.notificationsEnabled).toBe(false);
  });
});

test('accepting an invitation confirms the address', async () => {
  const colleague = await addStaff(await registerCompany());
  expect(colleague.user.emailConfirmedAt).toEqual(expect.any(String));
});

test('no mail to an unconfirmed address names a person', async () => {
  const admin = await registerCompany();
  for (const { user } of [admin, await addStaff(admin), await server.registerSeafarer()]) {
    const mails = await readMails(user.email, /Berthbook/);
    expect(mails).not.toEqual([]);
    expect(JSON.stringify(mails)).not.toMatch(/Test (Admin|Colleague|Seafarer)/);
  }
});
