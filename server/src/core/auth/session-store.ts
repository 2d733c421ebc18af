import { randomBytes } from 'node:crypto';
import type { User } from '@berthbook/domain/schemas/auth';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { sessions, users, type UserKind } from '../../db/schema';
import { NOW } from '../../db/schema/columns';
import { computeSha256 } from '../sha256';
import { USER_COLUMNS } from './users';

const TOKEN_BYTES = 32;
const IDLE_TIMEOUT = sql`interval '400 days'`;
const TOUCH_INTERVAL = sql`interval '1 day'`;

export interface ActiveSession {
  id: string;
  user: User;
}

export interface SessionStore {
  /** Returns the token. Only its hash is stored. */
  createSession: (userId: string) => Promise<string>;
  /** Also restarts the session's idle timeout. */
  findSession: (token: string, kind: UserKind) => Promise<ActiveSession | undefined>;
  deleteSession: (sessionId: string) => Promise<void>;
}

export function createSessionStore(database: Database): SessionStore {
  const idleTime = sql`now() - ${sessions.lastUsedAt}`;
  const sessionQuery = database
    .select({
      id: sessions.id,
      user: USER_COLUMNS,
      isTouchDue: sql<boolean>`${idleTime} > ${TOUCH_INTERVAL}`,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        eq(users.kind, sql.placeholder('kind')),
        // `lastUsedAt` lags the last request by up to one touch interval.
        sql`${idleTime} < ${IDLE_TIMEOUT} + ${TOUCH_INTERVAL}`,
      ),
    )
    .prepare('find_session');

  return {
    async createSession(userId) {
      const token = randomBytes(TOKEN_BYTES).toString('base64url');
      await database.insert(sessions).values({ userId, tokenHash: computeSha256(token) });
      return token;
    },

    async findSession(token, kind) {
      const [session] = await sessionQuery.execute({ tokenHash: computeSha256(token), kind });
      if (session?.isTouchDue) {
        await database.update(sessions).set({ lastUsedAt: NOW }).where(eq(sessions.id, session.id));
      }
      return session;
    },

    async deleteSession(sessionId) {
      await database.delete(sessions).where(eq(sessions.id, sessionId));
    },
  };
}
