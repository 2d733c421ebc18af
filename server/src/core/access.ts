import type { User } from '@berthbook/domain/schemas/auth';
import type { Company, StaffSession } from '@berthbook/domain/schemas/company';
import { and, eq, inArray, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Context, MiddlewareHandler } from 'hono';
import { createMiddleware } from 'hono/factory';
import { parse as parseCookies } from 'hono/utils/cookie';
import type { Socket } from 'socket.io';
import type { QueryExecutor } from '../db/database';
import { accounts, memberships, messages, threads, users, type FileRow, type UserKind } from '../db/schema';
import { ApiError } from './api-error';
import type { ActiveSession, SessionStore } from './auth/session-store';
import { STAFF_COOKIE_NAME } from './auth/staff-cookie';
import { isTrustedOrigin } from './http/origin';

const BEARER_HEADER_PATTERN = /^Bearer (\S+)$/i;

export type Viewer = { seafarer: User } | { staff: StaffSession };

export interface SocketSession {
  id: string;
  viewer: Viewer;
}

interface AccessEnv<Variables> {
  Variables: { sessionStore: SessionStore } & Variables;
}

function getBearerToken(c: Context): string | undefined {
  return c.req.header('Authorization')?.match(BEARER_HEADER_PATTERN)?.[1];
}

async function authenticateSeafarer(token: unknown, sessionStore: SessionStore): Promise<ActiveSession> {
  const session = typeof token === 'string' && (await sessionStore.findSession(token, 'seafarer'));
  if (!session) throw new ApiError('unauthorized');
  return session;
}

async function authenticateStaff(
  cookieHeader: string | undefined,
  sessionStore: SessionStore,
): Promise<ActiveSession & { staff: StaffSession }> {
  const token = parseCookies(cookieHeader ?? '', STAFF_COOKIE_NAME)[STAFF_COOKIE_NAME];
  const session = token && (await sessionStore.findSession(token, 'staff'));
  const staff = session && (await sessionStore.findStaff(session.user.id));
  if (!session || !staff) throw new ApiError('unauthorized');
  return { ...session, staff };
}

/** A token takes precedence over the cookie. Only the cookie needs the origin check, since a browser adds it unasked. */
export async function authenticateHandshake(
  { auth, headers }: Socket['handshake'],
  sessionStore: SessionStore,
  publicUrl: URL,
): Promise<SocketSession> {
  if ('token' in auth) {
    const { id, user } = await authenticateSeafarer(auth.token, sessionStore);
    return { id, viewer: { seafarer: user } };
  }
  if (!isTrustedOrigin(headers.origin, publicUrl)) throw new ApiError('forbidden');
  const { id, staff } = await authenticateStaff(headers.cookie, sessionStore);
  return { id, viewer: { staff } };
}

export function assertAdmin({ user }: StaffSession): void {
  if (user.role !== 'admin') throw new ApiError('forbidden');
}

export function assertApproved({ status }: Company): void {
  if (status !== 'approved') throw new ApiError('company_not_approved');
}

const requireSeafarer = createMiddleware<AccessEnv<{ sessionId: string; seafarer: User }>>(
  async (c, next) => {
    const session = await authenticateSeafarer(getBearerToken(c), c.var.sessionStore);
    c.set('sessionId', session.id);
    c.set('seafarer', session.user);
    await next();
  },
);

const requireStaff = createMiddleware<AccessEnv<{ sessionId: string; staff: StaffSession }>>(
  async (c, next) => {
    const session = await authenticateStaff(c.req.header('Cookie'), c.var.sessionStore);
    c.set('sessionId', session.id);
    c.set('staff', session.staff);
    await next();
  },
);

const requireAdmin = createMiddleware<AccessEnv<{ staff: StaffSession }>>(async (c, next) => {
  const { staff } = await authenticateStaff(c.req.header('Cookie'), c.var.sessionStore);
  assertAdmin(staff);
  c.set('staff', staff);
  await next();
});

/** The bearer token takes precedence, because a browser also sends the portal's cookie with the app's requests. */
const requireViewer = createMiddleware<AccessEnv<{ viewer: Viewer }>>(async (c, next) => {
  const viewer = c.req.header('Authorization')
    ? { seafarer: (await authenticateSeafarer(getBearerToken(c), c.var.sessionStore)).user }
    : { staff: (await authenticateStaff(c.req.header('Cookie'), c.var.sessionStore)).staff };
  c.set('viewer', viewer);
  await next();
});

function requireSession(kind: UserKind): MiddlewareHandler<AccessEnv<{ session: ActiveSession }>> {
  return async (c, next) => {
    const session =
      kind === 'seafarer'
        ? await authenticateSeafarer(getBearerToken(c), c.var.sessionStore)
        : await authenticateStaff(c.req.header('Cookie'), c.var.sessionStore);
    c.set('session', session);
    await next();
  };
}

export const SECURITY_SCHEMES = {
  seafarerToken: { type: 'http', scheme: 'bearer' },
  staffCookie: { type: 'apiKey', in: 'cookie', name: STAFF_COOKIE_NAME },
} as const;

function describeSecurity(...schemeNames: (keyof typeof SECURITY_SCHEMES)[]): Record<string, string[]>[] {
  return schemeNames.map((name) => ({ [name]: [] }));
}

// Spread one of these into a route definition: it enforces the credential and documents it.
export const SEAFARER_ONLY = { middleware: requireSeafarer, security: describeSecurity('seafarerToken') };
export const STAFF_ONLY = { middleware: requireStaff, security: describeSecurity('staffCookie') };
export const ADMIN_ONLY = { middleware: requireAdmin, security: describeSecurity('staffCookie') };
export const SEAFARER_OR_STAFF = {
  middleware: requireViewer,
  security: describeSecurity('seafarerToken', 'staffCookie'),
};

/** For routes that exist once for each kind of user. */
export const USER_SCOPES = [
  { kind: 'seafarer', pathPrefix: '', access: { ...SEAFARER_ONLY, middleware: requireSession('seafarer') } },
  { kind: 'staff', pathPrefix: '/company', access: { ...STAFF_ONLY, middleware: requireSession('staff') } },
] as const;

/** A condition on `accounts`. */
export const IS_APPROVED_COMPANY = sql`(${accounts.status} = 'approved' and not ${accounts.isDefault})`;

/** A condition on `memberships`: the company may see the row, which holds only what the seafarer sent to it. */
export function canSeeMembership(accountId: string | Placeholder): SQL<boolean> {
  return sql`(
    ${memberships.accountId} = ${accountId}
    and exists (select from ${accounts} where ${eq(accounts.id, accountId)} and ${IS_APPROVED_COMPANY})
    and exists (select from ${users} where ${eq(users.id, memberships.userId)} and ${users.deletionRequestedAt} is null)
  )`;
}

/** A condition on `memberships`: the company may read the seafarer's profile, documents, scans and assignments. */
export function canReadRecord(accountId: string): SQL<boolean> {
  return sql`(${memberships.status} = 'active' and ${canSeeMembership(accountId)})`;
}

/** Joins `threads` and `memberships`. */
export const IS_THREAD_MEMBERSHIP = sql`(${memberships.userId} = ${threads.userId} and ${memberships.accountId} = ${threads.accountId})`;

/** A condition on `threads`: both sides may write. */
export const IS_WRITABLE_THREAD = sql<boolean>`exists (
  select from ${memberships} join ${accounts} on ${eq(accounts.id, memberships.accountId)}
  where ${IS_THREAD_MEMBERSHIP} and ${memberships.status} = 'active' and ${IS_APPROVED_COMPANY}
)`;

/** A condition on `threads`: the company may read the messages, also after the membership has ended. */
export function canSeeThread(accountId: string | Placeholder): SQL<boolean> {
  return sql`exists (select from ${memberships} where ${IS_THREAD_MEMBERSHIP} and ${canSeeMembership(accountId)})`;
}

async function hasReceivedFile(executor: QueryExecutor, userId: string, fileId: string): Promise<boolean> {
  const threadIds = executor.select({ id: threads.id }).from(threads).where(eq(threads.userId, userId));
  const isReceived = and(eq(messages.attachmentId, fileId), inArray(messages.threadId, threadIds));
  return (await executor.$count(messages, isReceived)) > 0;
}

export async function canReadFile(
  executor: QueryExecutor,
  viewer: Viewer,
  { id, ownerUserId, ownerAccountId }: FileRow,
): Promise<boolean> {
  if ('seafarer' in viewer) {
    return ownerUserId
      ? ownerUserId === viewer.seafarer.id
      : hasReceivedFile(executor, viewer.seafarer.id, id);
  }
  if (!ownerUserId) return ownerAccountId === viewer.staff.account.id;
  const isReadableOwner = and(eq(memberships.userId, ownerUserId), canReadRecord(viewer.staff.account.id));
  return (await executor.$count(memberships, isReadableOwner)) > 0;
}
