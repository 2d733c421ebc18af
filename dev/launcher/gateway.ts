import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import type { Socket } from 'node:net';
import { createProxyServer } from 'httpxy';
import type { PushRelay } from '../stand-ins/push-relay';
import { LaunchError } from './launch-error';

const API_PATH_PATTERN = /^\/api([/?]|$)/;
const PORTAL_PATH_PATTERN = /^\/company([/?]|$)/;
const PUSH_PATH_PATTERN = /^\/dev\/pushes\/([\w-]+)$/;

interface GatewayOptions {
  host: string;
  port: number;
  apiUrl: string;
  expoUrl: string;
  portalUrl: string;
  takePush: PushRelay['takePush'];
}

/** Serves `apiUrl`, `portalUrl` and `expoUrl` from one origin, as the production server does. */
export async function startGateway(options: GatewayOptions): Promise<Server> {
  const { host, port, apiUrl, expoUrl, portalUrl, takePush } = options;
  const proxy = createProxyServer();

  function selectTarget({ url = '/' }: IncomingMessage): string {
    if (API_PATH_PATTERN.test(url)) return apiUrl;
    return PORTAL_PATH_PATTERN.test(url) ? portalUrl : expoUrl;
  }

  const gateway = createServer((request, response) => {
    const pushToken = request.url?.match(PUSH_PATH_PATTERN)?.[1];
    if (pushToken) {
      response.setHeader('Content-Type', 'application/json').end(JSON.stringify(takePush(pushToken)));
      return;
    }
    const target = selectTarget(request);
    proxy.web(request, response, { target }).catch((error: unknown) => {
      if (response.headersSent) response.destroy();
      else
        response.writeHead(502, { 'Content-Type': 'text/plain' }).end(`Proxy to ${target} failed: ${error}`);
    });
  });
  gateway.on('upgrade', (request, socket, head) => {
    proxy
      .ws(request, socket as Socket, { target: selectTarget(request) }, head)
      .catch(() => socket.destroy());
  });

  try {
    await once(gateway.listen(port, host), 'listening');
    return gateway;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new LaunchError(
      `Port ${port} is in use. Stop the process that listens on it, or set PORT to a free port.`,
    );
  }
}
