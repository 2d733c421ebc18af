import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createHttpClient } from './http-client';

const API_HEADERS = { 'Berthbook-Api': '1', 'Content-Type': 'application/json' };
const OFFLINE_ERROR = { name: 'ApiError', code: 'offline', status: 0 };

async function startServer(handleRequest, connection = {}) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const serverUrl = `http://127.0.0.1:${server.address().port}`;
  return { server, client: createHttpClient({ serverUrl, ...connection }) };
}

function createHandler(status, body, headers = API_HEADERS) {
  return (_request, response) => response.writeHead(status, headers).end(body);
}

async function echoRequest(request, response) {
  const { method, url, headers } = request;
  response
    .writeHead(200, API_HEADERS)
    .end(JSON.stringify({ method, url, headers, body: await text(request) }));
}

describe('requestJson', () => {
  it('sends the token, query and JSON body under /api', async () => {
    const { client } = await startServer(echoRequest, { token: 'session-token' });
    const options = { query: { rank: 'C/O' }, body: { title: 'Visa' } };
    expect(await client.requestJson('POST', '/documents', options)).toMatchObject({
      method: 'POST',
      url: '/api/documents?rank=C%2FO',
      headers: { authorization: 'Bearer session-token' },
      body: '{"title":"Visa"}',
    });
  });

  it('omits Authorization without a token', async () => {
    const { client } = await startServer(echoRequest);
    const { headers } = await client.requestJson('GET', '/health');
    expect(headers).not.toHaveProperty('authorization');
  });

  it('accepts an empty 204 response', async () => {
    const { client } = await startServer(createHandler(204));
    await expect(client.requestJson('DELETE', '/documents/1')).resolves.toBeUndefined();
  });

  it.each(['{"items":[{"id":', ''])('reports the truncated 200 body %j as offline', async (body) => {
    const { client } = await startServer(createHandler(200, body));
    await expect(client.requestJson('GET', '/documents')).rejects.toMatchObject(OFFLINE_ERROR);
  });
});

describe('requestFile', () => {
  it('returns the bytes and their content type', async () => {
    const bytes = new Uint8Array([0xff, 0xd8, 0x00, 0x80]);
    const { client } = await startServer(
      createHandler(200, bytes, { ...API_HEADERS, 'Content-Type': 'image/jpeg' }),
    );
    expect(await client.requestFile('GET', '/api/files/1')).toEqual({ bytes, contentType: 'image/jpeg' });
  });

  it('does not send the token to the origin of an absolute URL', async () => {
    const handleOtherOrigin = vi.fn(echoRequest);
    const { server: otherServer } = await startServer(handleOtherOrigin);
    const { client } = await startServer(echoRequest, { token: 'session-token' });
    await client.requestFile('GET', `http://127.0.0.1:${otherServer.address().port}/file`);
    expect(handleOtherOrigin).not.toHaveBeenCalled();
  });
});

describe.each(['requestJson', 'requestFile'])('%s failure', (methodName) => {
  const sendRequest = (client, options) => client[methodName]('GET', '/resource', options);

  it('carries the status, code and field errors of an API error', async () => {
    const error = { code: 'validation_failed', message: 'Invalid.', fields: { title: 'Fill this in.' } };
    const { client } = await startServer(createHandler(422, JSON.stringify({ error })));
    await expect(sendRequest(client)).rejects.toMatchObject({ status: 422, ...error });
  });

  it('calls onUnauthorized for a 401 from the API', async () => {
    const onUnauthorized = vi.fn();
    const body = JSON.stringify({ error: { code: 'unauthorized', message: 'Sign in.' } });
    const { client } = await startServer(createHandler(401, body), { onUnauthorized });
    await expect(sendRequest(client)).rejects.toMatchObject({ status: 401 });
    expect(onUnauthorized).toHaveBeenCalledOnce();
  });

  it.each([
    [200, '<html>Log in to the crew network</html>'],
    [200, '{"captive":true}'],
    [502, 'Bad Gateway'],
  ])('is offline for a captive portal or proxy response: %i %s', async (status, body) => {
    const { client } = await startServer(createHandler(status, body, {}));
    await expect(sendRequest(client)).rejects.toMatchObject(OFFLINE_ERROR);
  });

  it('does not call onUnauthorized for a 401 from a captive portal', async () => {
    const onUnauthorized = vi.fn();
    const { client } = await startServer(createHandler(401, '{}', {}), { onUnauthorized });
    await expect(sendRequest(client)).rejects.toMatchObject(OFFLINE_ERROR);
    expect(onUnauthorized).not.toHaveBeenCalled();
  });

  it('is offline when the connection closes during the body', async () => {
    const { client } = await startServer((request, response) => {
      response
        .writeHead(200, { ...API_HEADERS, 'Content-Length': 100 })
        .write('{}', () => request.socket.end());
    });
    await expect(sendRequest(client)).rejects.toMatchObject(OFFLINE_ERROR);
  });

  it.each(['{"error":{"co', ''])('is offline for the truncated error body %j', async (body) => {
    const { client } = await startServer(createHandler(500, body));
    await expect(sendRequest(client)).rejects.toMatchObject(OFFLINE_ERROR);
  });

  it('is offline when the connection is reset', async () => {
    const { client } = await startServer((request) => request.socket.destroy());
    await expect(sendRequest(client)).rejects.toMatchObject(OFFLINE_ERROR);
  });

  it('is offline when the request signal aborts', async () => {
    const controller = new AbortController();
    const { client } = await startServer(() => controller.abort());
    await expect(sendRequest(client, { signal: controller.signal })).rejects.toMatchObject(OFFLINE_ERROR);
  });

  it('is offline when the connection signal aborts', async () => {
    const controller = new AbortController();
    const { client } = await startServer(() => controller.abort(), { signal: controller.signal });
    await expect(sendRequest(client)).rejects.toMatchObject(OFFLINE_ERROR);
  });

  it('sends nothing on an aborted connection', async () => {
    const handleRequest = vi.fn(echoRequest);
    const { client } = await startServer(handleRequest, { signal: AbortSignal.abort() });
    await expect(sendRequest(client)).rejects.toMatchObject(OFFLINE_ERROR);
    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('is offline after the inactivity timeout', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => vi.useRealTimers());
    const { client } = await startServer(() => vi.advanceTimersByTime(45_000));
    await expect(sendRequest(client)).rejects.toMatchObject(OFFLINE_ERROR);
  });
});
