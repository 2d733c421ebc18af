import { once } from 'node:events';
import { createStorage } from '@berthbook/server/adapters/storage/configured-storage';
import { startServer, type RunningServer } from '@berthbook/server/server';
import type { Settings } from '@berthbook/server/settings';
import getPort from 'get-port';
import { pino } from 'pino';
import { seedDatabase } from '../seed/seed-database';
import { createAutomaticOperator } from '../stand-ins/automatic-operator';
import { consoleMailer } from '../stand-ins/console-mailer';
import { createPushRelay, type PushRelay } from '../stand-ins/push-relay';
import { createDatabaseIfMissing } from './dev-database';
import { readDevSettings } from './dev-settings';
import { spawnExpo, stopExpo, waitUntilExpoResponds } from './expo-server';
import { startGateway } from './gateway';
import { LaunchError } from './launch-error';
import { startPortalServer } from './portal-server';
import { formatStartupMessage } from './startup-message';

async function startApiServer(
  settings: Settings,
  pushRelay: PushRelay,
  isSeeding: () => boolean,
): Promise<RunningServer> {
  await createDatabaseIfMissing(settings.DATABASE_URL);
  // The seed's confirmation mails would push the start-up message off the screen.
  const mailbox: typeof consoleMailer = {
    sendMail: async (mail) => (isSeeding() ? undefined : consoleMailer.sendMail(mail)),
  };
  const mailer = createAutomaticOperator(mailbox, async () => (await apiServer).services);
  const apiServer: Promise<RunningServer> = startServer(
    { ...settings, HOST: '127.0.0.1', PORT: 0 },
    {
      storage: createStorage(settings),
      mailer,
      pushSenders: pushRelay.senders,
      logger: pino({ level: 'warn' }),
    },
  );
  return apiServer;
}

/** The listeners stay attached because Ctrl-C arrives twice: from the terminal and from npm. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

/** Resolves after SIGINT or SIGTERM. Stops everything that it started, also when it rejects. */
export async function runDevServers(): Promise<void> {
  const settings = readDevSettings(process.env);
  const cleanupStack: (() => unknown)[] = [];
  try {
    const pushRelay = createPushRelay();
    let isSeeding = true;
    const apiServer = await startApiServer(settings, pushRelay, () => isSeeding);
    cleanupStack.push(apiServer.close);
    const shutdownSignal = waitForShutdownSignal();
    const companies = await seedDatabase(apiServer);
    isSeeding = false;

    const portalServer = await startPortalServer();
    cleanupStack.push(portalServer.close);

    const expoPort = await getPort();
    const expoUrl = `http://localhost:${expoPort}`;
    const gateway = await startGateway({
      host: settings.HOST,
      port: settings.PORT,
      apiUrl: apiServer.url,
      portalUrl: portalServer.url,
      expoUrl,
      takePush: pushRelay.takePush,
    });
    cleanupStack.push(() => gateway.close().closeAllConnections());

    const expoProcess = spawnExpo(expoPort);
    cleanupStack.push(() => stopExpo(expoProcess));
    const expoFailure = waitUntilExpoResponds(expoProcess, expoUrl).then(async () => {
      console.log(formatStartupMessage(settings, companies));
      await once(expoProcess, 'exit');
      throw new LaunchError("Expo's dev server exited. See its output above.");
    });
    await Promise.race([shutdownSignal, expoFailure]);
  } finally {
    for (const runCleanup of cleanupStack.toReversed()) await runCleanup();
  }
}
