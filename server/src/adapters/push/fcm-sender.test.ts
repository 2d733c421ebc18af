import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { verify } from 'hono/jwt';
import { expect, onTestFinished, test } from 'vitest';
import { createFcmSender } from './fcm-sender';

const HOST = '127.0.0.1';
const PUSH = { pushToken: 'id:token', threadId: 'thread-1', title: 'Example Shipping', body: 'New message' };
const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

function buildErrorResponse(status, errorCode, invalidField) {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  if (invalidField) {
    details.push({
      '@type': 'type.googleapis.com/google.rpc.BadRequest',
      fieldViolations: [{ field: invalidField }],
    });
  }
  return Response.json({ error: { code: status, details } }, { status });
}

/** `sendFailure` answers the first send, and `tokenFailure` every request for an access token. */
async function startFcmMock({ sendFailure, tokenFailure, tokenLifetimeSeconds = 3599 } = {}) {
  const grants = [];
  const sends = [];
  const app = new Hono()
    .post('/token', async (c) => {
      grants.push(await c.req.parseBody());
      const token = {
        access_token: `access-${grants.length}`,
        expires_in: tokenLifetimeSeconds,
        token_type: 'Bearer',
      };
      return tokenFailure ?? c.json(token);
    })
    .post('/v1/*', async (c) => {
      sends.push({
        path: c.req.path,
        authorization: c.req.header('Authorization'),
        body: await c.req.json(),
      });
      return sendFailure && sends.length === 1
        ? sendFailure
        : c.json({ name: 'projects/example/messages/1' });
    });
  const server = serve({ fetch: app.fetch, hostname: HOST, port: 0 });
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const apiUrl = `http://${HOST}:${server.address().port}`;
  const serviceAccount = {
    project_id: 'example',
    client_email: 'push@example.com',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${apiUrl}/token`,
  };
  return { sender: createFcmSender({ apiUrl, serviceAccount }), apiUrl, grants, sends };
}

test('posts a notification message to the project', async () => {
  const { sender, sends } = await startFcmMock();
  expect(await sender.sendPush(PUSH)).toBe('accepted');
  const message = {
    token: 'id:token',
    notification: { title: 'Example Shipping', body: 'New message' },
    data: { threadId: 'thread-1' },
    android: { priority: 'HIGH', ttl: '2419200s', notification: { channel_id: 'messages', tag: 'thread-1' } },
  };
  expect(sends).toEqual([
    { path: '/v1/projects/example/messages:send', authorization: 'Bearer access-1', body: { message } },
  ]);
});

test('exchanges a signed assertion for the access token', async () => {
  const { sender, apiUrl, grants } = await startFcmMock();
  await sender.sendPush(PUSH);
  expect(grants[0].grant_type).toBe('urn:ietf:params:oauth:grant-type:jwt-bearer');
  expect(
    await verify(grants[0].assertion, publicKey.export({ type: 'spki', format: 'pem' }), 'RS256'),
  ).toMatchObject({
    iss: 'push@example.com',
    aud: `${apiUrl}/token`,
    scope: 'https://www.googleapis.com/auth/firebase.messaging',
  });
});

test.each([
  ['reuses a valid access token', 3599, 'Bearer access-1'],
  ['renews an access token that is about to expire', 60, 'Bearer access-2'],
])('%s', async (_name, tokenLifetimeSeconds, expectedAuthorization) => {
  const { sender, sends } = await startFcmMock({ tokenLifetimeSeconds });
  await sender.sendPush(PUSH);
  await sender.sendPush(PUSH);
  expect(sends[1].authorization).toBe(expectedAuthorization);
});

test('renews the access token after a 401', async () => {
  const sendFailure = Response.json({ error: { code: 401, status: 'UNAUTHENTICATED' } }, { status: 401 });
  const { sender, sends } = await startFcmMock({ sendFailure });
  await expect(sender.sendPush(PUSH)).rejects.toThrow('status 401');
  await sender.sendPush(PUSH);
  expect(sends[1].authorization).toBe('Bearer access-2');
});

test.each([
  [404, 'UNREGISTERED', null],
  [403, 'SENDER_ID_MISMATCH', null],
  [400, 'INVALID_ARGUMENT', 'message.token'],
])('reports %i %s with invalid field %s as an invalid token', async (status, errorCode, invalidField) => {
  const { sender } = await startFcmMock({ sendFailure: buildErrorResponse(status, errorCode, invalidField) });
  expect(await sender.sendPush(PUSH)).toBe('invalid_token');
});

test.each([
  [400, 'INVALID_ARGUMENT', 'message.android.ttl'],
  [400, 'INVALID_ARGUMENT', null],
  [429, 'QUOTA_EXCEEDED', null],
  [500, 'INTERNAL', null],
  [503, 'UNAVAILABLE', null],
])('rejects on %i %s with invalid field %s', async (status, errorCode, invalidField) => {
  const { sender } = await startFcmMock({ sendFailure: buildErrorResponse(status, errorCode, invalidField) });
  await expect(sender.sendPush(PUSH)).rejects.toThrow(`status ${status}: ${errorCode}`);
});

test('reports INVALID_ARGUMENT as an invalid token when its message names the token', async () => {
  const message = 'The registration token is not a valid FCM registration token';
  const error = { message, details: [{ errorCode: 'INVALID_ARGUMENT' }] };
  const { sender } = await startFcmMock({ sendFailure: Response.json({ error }, { status: 400 }) });
  expect(await sender.sendPush(PUSH)).toBe('invalid_token');
});

test.each([404, 502])('rejects on an HTML page with status %i', async (status) => {
  const { sender } = await startFcmMock({ sendFailure: new Response('<!DOCTYPE html>', { status }) });
  await expect(sender.sendPush(PUSH)).rejects.toThrow(`status ${status}`);
});

test('rejects when the service account key was revoked', async () => {
  const { sender } = await startFcmMock({
    tokenFailure: Response.json({ error: 'invalid_grant' }, { status: 400 }),
  });
  await expect(sender.sendPush(PUSH)).rejects.toThrow('FCM access token request failed with status 400');
});
