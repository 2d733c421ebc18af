import { fileURLToPath } from 'node:url';
import { parseSettings, type Settings } from '@berthbook/server/settings';

export function readDevSettings(environment: NodeJS.ProcessEnv): Settings {
  const port = environment.PORT || '3000';
  return parseSettings({
    DATABASE_URL: environment.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/berthbook_dev',
    STORAGE_DIR: environment.STORAGE_DIR || fileURLToPath(new URL('../.data', import.meta.url)),
    PUBLIC_URL: `http://localhost:${port}`,
    // All interfaces, so that a development build on a phone can connect over the LAN.
    HOST: environment.HOST || '0.0.0.0',
    PORT: port,
    // Never contacted: the dev entry hands in a mailer that prints.
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'no-reply@example.com',
    OPERATOR_EMAIL: 'operator@example.com',
  });
}
