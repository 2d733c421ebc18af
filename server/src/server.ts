import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { createApp } from './app';
import { startSweeper } from './core/files/sweeper';
import { setSecurityHeaders } from './core/http/security-headers';
import { createMailQueue, startMailWorker } from './core/mail-queue';
import type { Realtime } from './core/realtime/realtime';
import { createServices, type Adapters, type Services } from './core/services';
import { migrateDatabase, type Database } from './db/database';
import { createSendOperations } from './features/messages/send-operations';
import { startScheduledTasks } from './features/scheduled-tasks/schedule';
import type { Settings } from './settings';

// A 10 MiB upload takes 22 minutes at 64 kbit/s; Node's default allows 5.
const REQUEST_TIMEOUT_MS = 60 * 60_000;
const SOCKET_IDLE_TIMEOUT_MS = 5 * 60_000;
const SHUTDOWN_TIMEOUT_MS = 5_000;

export interface RunningServer {
  url: string;
  database: Database;
  services: Services;
  close: () => Promise<void>;
}

function getServerUrl(httpServer: Server): string {
  const { address, family, port } = httpServer.address() as AddressInfo;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

async function closeHttpServer(httpServer: Server, realtime: Realtime): Promise<void> {
  const shutdownTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await realtime.close();
  clearTimeout(shutdownTimer);
}

/** Migrates the database, then listens. A `PORT` of 0 selects a free port. */
export async function startServer(settings: Settings, adapters: Adapters): Promise<RunningServer> {
  const services = createServices(settings, adapters);
  const { database, taskQueue, pushQueue, realtime } = services;
  const app = createApp(services, settings.TRUSTED_PROXY);
  const handleRequest = getRequestListener(app.fetch);
  const httpServer = createServer({ requestTimeout: REQUEST_TIMEOUT_MS });
  httpServer.on('request', (request, response) => {
    setSecurityHeaders(response);
    void handleRequest(request, response);
  });
  httpServer.setTimeout(SOCKET_IDLE_TIMEOUT_MS);

  try {
    await migrateDatabase(database);
    await taskQueue.start();
    await createMailQueue(taskQueue);
    await startMailWorker(services, adapters.mailer);
    await pushQueue.startWorker();
    await startScheduledTasks(services);
    await realtime.start(httpServer, createSendOperations(services).sendToThread);
    await once(httpServer.listen(settings.PORT, settings.HOST), 'listening');
  } catch (error) {
    await realtime.close();
    await taskQueue.stop({ graceful: false });
    await database.$client.end();
    throw error;
  }
  const stopSweeper = startSweeper(services);

  async function close(): Promise<void> {
    await Promise.all([closeHttpServer(httpServer, realtime), stopSweeper()]);
    await taskQueue.stop({ timeout: SHUTDOWN_TIMEOUT_MS });
    await database.$client.end();
  }

  return { url: getServerUrl(httpServer), database, services, close };
}
