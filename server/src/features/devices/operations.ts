import type { Device } from '@berthbook/domain/schemas/device';
import { eq } from 'drizzle-orm';
import { ApiError } from '../../core/api-error';
import type { Database } from '../../db/database';
import { devices, sessions } from '../../db/schema';

/** Replaces the session's previous token, and takes `pushToken` from any other session that holds it. */
export async function registerDevice(
  database: Database,
  sessionId: string,
  { pushToken, platform, language = 'en' }: Device,
): Promise<void> {
  await database.transaction(async (transaction) => {
    // The lock serializes this with a sign-out and with the session's other registrations.
    const [session] = await transaction
      .select({ id: sessions.id })
      .from(sessions)
      .where(eq(sessions.id, sessionId))
      .for('no key update');
    if (!session) throw new ApiError('unauthorized');

    await transaction.delete(devices).where(eq(devices.sessionId, sessionId));
    await transaction
      .insert(devices)
      .values({ pushToken, platform, language, sessionId })
      .onConflictDoUpdate({ target: devices.pushToken, set: { platform, language, sessionId } });
  });
}
