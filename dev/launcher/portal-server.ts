import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import { createServer as createViteServer } from 'vite';

const HOST = '127.0.0.1';

interface PortalServer {
  url: string;
  close: () => Promise<void>;
}

/** Uses middleware mode, because a standalone Vite server exits the process on SIGTERM, before other cleanup. */
export async function startPortalServer(): Promise<PortalServer> {
  const httpServer = createServer();
  const viteServer = await createViteServer({
    root: fileURLToPath(new URL('../../portal', import.meta.url)),
    server: { middlewareMode: true, ws: { server: httpServer } },
    logLevel: 'warn',
    clearScreen: false,
  });
  await once(httpServer.on('request', viteServer.middlewares).listen(0, HOST), 'listening');

  return {
    url: `http://${HOST}:${(httpServer.address() as AddressInfo).port}`,
    async close() {
      await viteServer.close();
      httpServer.close().closeAllConnections();
    },
  };
}
