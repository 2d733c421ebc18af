import type { User } from '@berthbook/domain/schemas/auth';
import type { Company, StaffSession } from '@berthbook/domain/schemas/company';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from 'hono';
import { getCookie } from 'hono/cookie';
import { createMiddleware } from 'hono/factory';
import type { QueryExecutor } from '../db/database';
import { accounts, memberships, users } from '../db/schema';
import { ApiError } from './api-error';
import type { ActiveSession, SessionStore } from './auth/session-store';
import { STAFF_COOKIE_NAME } from './auth/staff-cookie';

const BEARER_HEADER_PATTERN = /^Bearer (\S+)$/i;

export type Viewer = { seafarer: User } | { staff: StaffSession };

interface AccessEnv<Variables> {
  Variables: { sessionStore: SessionStore } & Variables;
}

async function authenticateSeafarer(c: Context, sessionStore: SessionStore): Promise<ActiveSession> {
  const token = c.req.header('Authorization')?.match(BEARER_HEADER_PATTERN)?.[1];
  const session = token && (await sessionStore.findSession(token, 'seafarer'));
  if (!session) throw new ApiError('unauthorized');
  return session;
}

async function authenticateStaff(
  c: Context,
  sessionStore: SessionStore,
): Promise<{ id: string; staff: StaffSession }> {
  const token = getCookie(c, STAFF_COOKIE_NAME);
  const session = token && (await sessionStore.findSession(token, 'staff'));
  const staff = session && (await sessionStore.findStaff(session.user.id));
  if (!session || !staff) throw new ApiError('unauthorized');
  return { id: session.id, staff };
}

export function assertAdmin({ user }: StaffSession): void {
  if (user.role !== 'admin') throw new ApiError('forbidden');
}

export function assertApproved({ status }: Company): void {
  if (status !== 'approved') throw new ApiError('company_not_approved');
}

const requireSeafarer = createMiddleware<AccessEnv<{ sessionId: string; seafarer: User }>>(
  async (c, next) => {
    const session = await authenticateSeafarer(c, c.var.sessionStore);
    c.set('sessionId', session.id);
    c.set('seafarer', session.user);
    await next();
  },
);

const requireStaff = createMiddleware<AccessEnv<{ sessionId: string; staff: StaffSession }>>(
  async (c, next) => {
    const session = await authenticateStaff(c, c.var.sessionStore);
    c.set('sessionId', session.id);
    c.set('staff', session.staff);
    await next();
  },
);

const requireAdmin = createMiddleware<AccessEnv<{ staff: StaffSession }>>(async (c, next) => {
  const { staff } = await authenticateStaff(c, c.var.sessionStore);
  assertAdmin(staff);
  c.set('staff', staff);
  await next();
});

/** The bearer token takes precedence, because a browser also sends the portal's cookie with the app's requests. */
const requireViewer = createMiddleware<AccessEnv<{ viewer: Viewer }>>(async (c, next) => {
  const viewer = c.req.header('Authorization')
    ? { seafarer: (await authenticateSeafarer(c, c.var.sessionStore)).user }
    : { staff: (await authenticateStaff(c, c.var.sessionStore)).staff };
  c.set('viewer', viewer);
  await next();
});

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

/** A condition on `accounts`. */
export const IS_APPROVED_COMPANY = sql`(${accounts.status} = 'approved' and not ${accounts.isDefault})`;

/** A condition on `memberships`: the company may see the row, which holds only what the seafarer sent to it. */
export function canSeeMembership(accountId: string): SQL<boolean> {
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

export async function canReadFile(
  executor: QueryExecutor,
  viewer: Viewer,
  { ownerUserId }: { ownerUserId: string },
): Promise<boolean> {
  if ('seafarer' in viewer) return ownerUserId === viewer.seafarer.id;
  const isReadableOwner = and(eq(memberships.userId, ownerUserId), canReadRecord(viewer.staff.account.id));
  return (await executor.$count(memberships, isReadableOwner)) > 0;
}
