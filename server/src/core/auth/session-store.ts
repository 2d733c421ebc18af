import type { User } from '@berthbook/domain/schemas/auth';
import type { StaffSession } from '@berthbook/domain/schemas/company';
import { and, eq, sql } from 'drizzle-orm';
import type { Database, QueryExecutor } from '../../db/database';
import { prepareFlatQuery } from '../../db/flat-query';
import { accounts, sessions, staff, users, type UserKind } from '../../db/schema';
import { NOW } from '../../db/schema/columns';
import { computeSha256 } from '../sha256';
import { COMPANY_COLUMNS, STAFF_MEMBER_COLUMNS } from './staff-columns';
import { generateToken } from './token';
import { USER_COLUMNS } from './users';

/** A seafarer can be offline for a whole contract. */
export const IDLE_TIMEOUT_DAYS: Record<UserKind, number> = { seafarer: 400, staff: 30 };
const IDLE_TIMEOUT = sql`make_interval(days => ${sql.placeholder('idleTimeoutDays')})`;
const TOUCH_INTERVAL = sql`interval '1 day'`;

export interface ActiveSession {
  id: string;
  user: User;
}

export interface SessionStore {
  /** Returns the token. Only its hash is stored. */
  createSession: (userId: string, executor?: QueryExecutor) => Promise<string>;
  /** Also restarts the session's idle timeout. */
  findSession: (token: string, kind: UserKind) => Promise<ActiveSession | undefined>;
  /** The current role and company of a staff user. */
  findStaff: (userId: string) => Promise<StaffSession | undefined>;
}

export function createSessionStore(database: Database): SessionStore {
  const idleTime = sql`now() - ${sessions.lastUsedAt}`;
  const sessionColumns = {
    ...USER_COLUMNS,
    sessionId: sessions.id,
    isTouchDue: sql<boolean>`${idleTime} > ${TOUCH_INTERVAL}`,
  };
  const sessionQuery = database
    .select(sessionColumns)
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        eq(users.kind, sql.placeholder('kind')),
        // `lastUsedAt` lags the last request by up to one touch interval.
        sql`${idleTime} < ${IDLE_TIMEOUT} + ${TOUCH_INTERVAL}`,
      ),
    );
  const selectSession = prepareFlatQuery(database, 'find_session', sessionColumns, sessionQuery);
  const staffQuery = database
    .select({
      user: {
        ...STAFF_MEMBER_COLUMNS,
        emailConfirmedAt: users.emailConfirmedAt,
        notificationsEnabled: users.notificationsEnabled,
      },
      account: COMPANY_COLUMNS,
    })
    .from(staff)
    .innerJoin(users, eq(users.id, staff.userId))
    .innerJoin(accounts, eq(accounts.id, staff.accountId))
    .where(eq(staff.userId, sql.placeholder('userId')))
    .prepare('find_staff');

  return {
    async createSession(userId, executor = database) {
      const token = generateToken();
      await executor.insert(sessions).values({ userId, tokenHash: computeSha256(token) });
      return token;
    },

    async findSession(token, kind) {
      const [row] = await selectSession({
        tokenHash: computeSha256(token),
        kind,
        idleTimeoutDays: IDLE_TIMEOUT_DAYS[kind],
      });
      if (!row) return undefined;
      const { sessionId: id, isTouchDue, ...user } = row;
      if (isTouchDue) await database.update(sessions).set({ lastUsedAt: NOW }).where(eq(sessions.id, id));
      return { id, user };
    },

    async findStaff(userId) {
      const [staffSession] = await staffQuery.execute({ userId });
      return staffSession;
    },
  };
}
