import { pino } from 'pino';
import { createSmtpMailer } from './adapters/mail/smtp-mailer';
import { createPushSenders } from './adapters/push/configured-senders';
import { createDiskStorage } from './adapters/storage/disk-storage';
import { startServer } from './server';
import { parseSettings } from './settings';

const settings = parseSettings(process.env);
const logger = pino();
const pushSenders = createPushSenders(settings);
const server = await startServer(settings, {
  storage: createDiskStorage(settings.STORAGE_DIR),
  mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  pushSenders,
  logger,
});
logger.info({ url: server.url, publicUrl: settings.PUBLIC_URL }, 'Server listening');

const signal = await new Promise((resolve) => process.once('SIGINT', resolve).once('SIGTERM', resolve));
logger.info({ signal }, 'Server shutting down');
await server.close();
for (const sender of Object.values(pushSenders)) await sender.close?.();
