import { destination, pino } from 'pino';
import { createSmtpMailer } from './adapters/mail/smtp-mailer';
import { createPushSenders } from './adapters/push/configured-senders';
import { createStorage } from './adapters/storage/configured-storage';
import { startServer } from './server';
import { parseSettings } from './settings';

const settings = parseSettings(process.env);
// Buffered writes keep a system call out of each request. pino flushes at exit.
const logger = pino(destination({ sync: false, minLength: 8192, periodicFlush: 250 }));
const pushSenders = createPushSenders(settings);
const server = await startServer(settings, {
  storage: createStorage(settings),
  mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  pushSenders,
  logger,
});

// The listeners stay attached because Ctrl-C arrives twice: from the terminal and from npm.
const shutdownSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
logger.info({ url: server.url, publicUrl: settings.PUBLIC_URL }, 'Server listening');

const signal = await shutdownSignal;
logger.info({ signal }, 'Server shutting down');
await server.close();
for (const sender of Object.values(pushSenders)) await sender.close?.();
