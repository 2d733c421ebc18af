import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer } from 'node:http2';
import { json } from 'node:stream/consumers';
import { decode, verify } from 'hono/jwt';
import { generate as generateCertificate } from 'selfsigned';
import { expect, onTestFinished, test } from 'vitest';
import { createApnsSender } from './apns-sender';

const HOST = '127.0.0.1';
const IP_ADDRESS_NAME_TYPE = 7;
const PUSH = { pushToken: '0a1b2c', threadId: 'thread-1', title: 'Example Shipping', body: 'New message' };

const signingKeys = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  publicKeyEncoding: { type: 'spki', format: 'pem' },
});
const certificate = await generateCertificate([{ name: 'commonName', value: HOST }], {
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: HOST }] }],
});

/** Answers with each of `failures` in turn, then with 200. A failure without a status drops the connection. */
async function startApnsMock(...failures) {
  const requests = [];
  const server = createSecureServer(
    { key: certificate.private, cert: certificate.cert },
    async (request, response) => {
      requests.push({ headers: request.headers, body: await json(request) });
      const failure = failures.shift();
      if (!failure) response.end();
      else if (failure.status)
        response.writeHead(failure.status).end(JSON.stringify({ reason: failure.reason }));
      else request.stream.session.destroy();
    },
  );
  await once(server.listen(0, HOST), 'listening');
  const sender = createApnsSender({
    address: HOST,
    port: server.address().port,
    ca: [certificate.cert],
    token: { key: signingKeys.privateKey, keyId: 'ABC123DEFG', teamId: 'DEF123GHIJ' },
    bundleId: 'com.example.app',
  });
  onTestFinished(async () => {
    await sender.close();
    server.close();
  });
  return { sender, requests };
}

test('posts an alert to the device path with the documented headers', async () => {
  const { sender, requests } = await startApnsMock();
  expect(await sender.sendPush(PUSH)).toBe('accepted');
  expect(requests[0].headers).toMatchObject({
    ':method': 'POST',
    ':path': '/3/device/0a1b2c',
    'apns-topic': 'com.example.app',
    'apns-push-type': 'alert',
    'apns-priority': '10',
    'apns-collapse-id': 'thread-1',
    'apns-expiration': expect.stringMatching(/^\d{10}$/),
  });
});

test('puts threadId under the payload key that expo-notifications reads', async () => {
  const { sender, requests } = await startApnsMock();
  await sender.sendPush(PUSH);
  expect(requests[0].body).toEqual({
    aps: { alert: { title: 'Example Shipping', body: 'New message' }, sound: 'default' },
    body: { threadId: 'thread-1' },
  });
});

test('authenticates with an ES256 provider token', async () => {
  const { sender, requests } = await startApnsMock();
  await sender.sendPush(PUSH);
  const providerToken = requests[0].headers.authorization.replace('bearer ', '');
  expect(decode(providerToken).header.kid).toBe('ABC123DEFG');
  expect(await verify(providerToken, signingKeys.publicKey, 'ES256')).toEqual({
    iss: 'DEF123GHIJ',
    iat: expect.any(Number),
  });
});

test('renews an expired provider token', async () => {
  const { sender, requests } = await startApnsMock({ status: 403, reason: 'ExpiredProviderToken' });
  expect(await sender.sendPush(PUSH)).toBe('accepted');
  expect(requests[1].headers.authorization).not.toBe(requests[0].headers.authorization);
});

test.each([
  { status: 400, reason: 'BadDeviceToken' },
  { status: 400, reason: 'DeviceTokenNotForTopic' },
  { status: 410, reason: 'ExpiredToken' },
  { status: 410, reason: 'Unregistered' },
])('reports $reason as an invalid token', async (failure) => {
  const { sender } = await startApnsMock(failure);
  expect(await sender.sendPush(PUSH)).toBe('invalid_token');
});

test.each([
  { status: 403, reason: 'InvalidProviderToken' },
  { status: 429, reason: 'TooManyRequests' },
  { status: 503, reason: 'ServiceUnavailable' },
])('rejects on $reason', async (failure) => {
  const { sender } = await startApnsMock(failure, failure);
  await expect(sender.sendPush(PUSH)).rejects.toThrow(`APNs request failed: ${failure.reason}`);
});

test('reconnects after a dropped connection', async () => {
  const { sender } = await startApnsMock({ status: null });
  await expect(sender.sendPush(PUSH)).rejects.toThrow('APNs request failed');
  expect(await sender.sendPush(PUSH)).toBe('accepted');
});
