import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { sessions } from '../../db/schema';
import type { SessionSelector } from '../realtime/realtime';
import type { Services } from '../services';

/** Deletes one session or all of a user's, and disconnects their sockets once `transaction` commits. */
export async function endSessions(
  { realtime }: Services,
  transaction: Transaction,
  selector: SessionSelector,
): Promise<void> {
  await transaction
    .delete(sessions)
    .where('userId' in selector ? eq(sessions.userId, selector.userId) : eq(sessions.id, selector.sessionId));
  transaction.afterCommit(() => realtime.disconnectSockets(selector));
}

export function logOut(services: Services, sessionId: string): Promise<void> {
  return services.database.transaction((transaction) => endSessions(services, transaction, { sessionId }));
}
