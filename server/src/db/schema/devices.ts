import { LANGUAGES } from '@berthbook/domain/languages';
import type { Device } from '@berthbook/domain/schemas/device';
import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sessions } from './users';

/** A push token belongs to the session that last registered it, and is deleted with that session. */
export const devices = pgTable('devices', {
  pushToken: text().primaryKey(),
  sessionId: uuid()
    .notNull()
    .unique('devices_session_id_unique')
    .references(() => sessions.id, { onDelete: 'cascade' }),
  platform: text().$type<Device['platform']>().notNull(),
  language: text({ enum: LANGUAGES }).notNull().default('en'),
});
