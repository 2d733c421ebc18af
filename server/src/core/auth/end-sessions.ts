import { and, eq, ne } from 'drizzle-orm';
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

export async function endOtherSessions(
  services: Services,
  transaction: Transaction,
  userId: string,
  currentSessionId: string,
): Promise<void> {
  const otherSessions = await transaction
    .select({ sessionId: sessions.id })
    .from(sessions)
    .where(and(eq(sessions.userId, userId), ne(sessions.id, currentSessionId)));
  for (const selector of otherSessions) await endSessions(services, transaction, selector);
}

export function logOut(services: Services, sessionId: string): Promise<void> {
  return services.database.transaction((transaction) => endSessions(services, transaction, { sessionId }));
}
