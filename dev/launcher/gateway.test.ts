import { once } from 'node:events';
import { createServer, get } from 'node:http';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createPushRelay } from '../stand-ins/push-relay';
import { startGateway } from './gateway';

const HOST = '127.0.0.1';

function getUrl(server) {
  return `http://${HOST}:${server.address().port}`;
}

async function startUpstream(name) {
  const server = createServer((request, response) =>
    response.setHeader('Upstream', name).end(request.headers.host),
  );
  server.on('upgrade', (_request, socket) => {
    socket.end(
      `HTTP/1.1 101 Switching Protocols\r\nConnection: Upgrade\r\nUpgrade: websocket\r\nUpstream: ${name}\r\n\r\n`,
    );
  });
  await once(server.listen(0, HOST), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return server;
}

async function startTestGateway(port = 0) {
  const apiServer = await startUpstream('api');
  const expoServer = await startUpstream('expo');
  const pushRelay = createPushRelay();
  const gateway = await startGateway({
    host: HOST,
    port,
    apiUrl: getUrl(apiServer),
    expoUrl: getUrl(expoServer),
    portalUrl: getUrl(await startUpstream('portal')),
    takePush: pushRelay.takePush,
  });
  onTestFinished(() => gateway.close().closeAllConnections());
  return { gateway, expoServer, pushRelay };
}

describe.each([
  ['/api/health', 'api'],
  ['/company', 'portal'],
  ['/company/jobs', 'portal'],
  ['/company-logo.png', 'expo'],
  ['/documents', 'expo'],
  ['/api-client.bundle', 'expo'],
])('%s', (path, expectedUpstream) => {
  it(`is proxied to ${expectedUpstream}`, async () => {
    const { gateway } = await startTestGateway();
    const response = await fetch(getUrl(gateway) + path);
    expect(response.headers.get('upstream')).toBe(expectedUpstream);
  });

  it(`is upgraded to a WebSocket by ${expectedUpstream}`, async () => {
    const { gateway } = await startTestGateway();
    const request = get(getUrl(gateway) + path, { headers: { Connection: 'Upgrade', Upgrade: 'websocket' } });
    const [response, socket] = await once(request, 'upgrade');
    socket.destroy();
    expect(response.headers.upstream).toBe(expectedUpstream);
  });
});

it('preserves the Host header, from which Expo builds bundle URLs', async () => {
  const { gateway } = await startTestGateway();
  const response = await fetch(getUrl(gateway));
  expect(await response.text()).toBe(new URL(getUrl(gateway)).host);
});

it('responds with 502 when the upstream server is down', async () => {
  const { gateway, expoServer } = await startTestGateway();
  await once(expoServer.close(), 'close');
  expect((await fetch(getUrl(gateway))).status).toBe(502);
});

it('names a port that is in use', async () => {
  const { port } = (await startUpstream('other')).address();
  await expect(startTestGateway(port)).rejects.toThrow(`Port ${port} is in use`);
});

it('delivers a push once, and only to its own token', async () => {
  const { gateway, pushRelay } = await startTestGateway();
  const push = { pushToken: 'token-1', threadId: 'thread-1', title: 'Example Lines', body: 'New message' };
  const fetchPush = async (token) =>
    (await fetch(`${getUrl(gateway)}/dev/pushes/${token}`, { method: 'POST' })).json();
  await pushRelay.senders.web.sendPush(push);
  expect(await fetchPush('token-2')).toBeNull();
  expect(await fetchPush('token-1')).toEqual(push);
  expect(await fetchPush('token-1')).toBeNull();
});
