import { once } from 'node:events';
import {
  createServer,
  request as createRequest,
  type IncomingMessage,
  type OutgoingHttpHeaders,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export interface ProxyResponse {
  status: number;
  headers: OutgoingHttpHeaders;
  body: Buffer | string;
}

export interface ProxyRequest {
  incoming: IncomingMessage;
  byteCount: number;
  forward: () => Promise<ProxyResponse>;
  /** Sends the headers and the first `byteCount` bytes of the body, then closes the upstream connection. */
  forwardTruncated: (byteCount: number) => Promise<void>;
}

/** A null result or an upstream failure resets the client's connection. */
export type ProxyHandler = (request: ProxyRequest) => Promise<ProxyResponse | null>;

function createProxyRequest(targetUrl: string, incoming: IncomingMessage, body: Buffer): ProxyRequest {
  const options = { path: incoming.url, method: incoming.method, headers: incoming.headers, agent: false };
  return {
    incoming,
    byteCount: body.length,

    async forward() {
      const response = await new Promise<IncomingMessage>((resolve, reject) => {
        createRequest(targetUrl, options, resolve).on('error', reject).end(body);
      });
      return { status: Number(response.statusCode), headers: response.headers, body: await buffer(response) };
    },

    forwardTruncated: (byteCount) =>
      new Promise((resolve, reject) => {
        const upstream = createRequest(targetUrl, options).on('error', reject);
        upstream.write(body.subarray(0, byteCount), (error) => {
          upstream.destroy();
          if (error) reject(error);
          else resolve();
        });
      }),
  };
}

/** A loopback HTTP proxy. It refuses WebSocket upgrades, so Socket.IO falls back to polling. */
export async function startFaultyProxy(
  targetUrl: string,
  handleRequest: ProxyHandler,
): Promise<{ url: string; close: () => void }> {
  const proxy = createServer(async (incoming, outgoing) => {
    const response = await buffer(incoming)
      .then((body) => handleRequest(createProxyRequest(targetUrl, incoming, body)))
      .catch(() => null);
    // Chromium silently repeats a request that fails on a reused connection, which would hide faults from the app.
    if (response)
      outgoing.writeHead(response.status, { ...response.headers, connection: 'close' }).end(response.body);
    else outgoing.destroy();
  });
  proxy.on('upgrade', (_request, socket) => socket.destroy());
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    close: () => proxy.close().closeAllConnections(),
  };
}
