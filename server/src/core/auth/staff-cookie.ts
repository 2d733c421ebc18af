import type { StaffSession } from '@berthbook/domain/schemas/company';
import type { Context } from 'hono';
import { deleteCookie, setCookie } from 'hono/cookie';
import type { CookieOptions } from 'hono/utils/cookie';
import { ApiError } from '../api-error';
import type { Services } from '../services';
import { logOut } from './end-sessions';
import { IDLE_TIMEOUT_DAYS } from './session-store';

export const STAFF_COOKIE_NAME = 'berthbook_staff';
const MAX_AGE_SECONDS = IDLE_TIMEOUT_DAYS.staff * 24 * 60 * 60;

function buildCookieOptions(publicUrl: URL): CookieOptions {
  return { path: '/api', httpOnly: true, sameSite: 'Strict', secure: publicUrl.protocol === 'https:' };
}

export async function setStaffCookie(
  c: Context,
  { sessionStore, publicUrl }: Services,
  userId: string,
  token: string,
): Promise<StaffSession> {
  const staffSession = await sessionStore.findStaff(userId);
  if (!staffSession) throw new ApiError('invalid_credentials');
  setCookie(c, STAFF_COOKIE_NAME, token, { ...buildCookieOptions(publicUrl), maxAge: MAX_AGE_SECONDS });
  return staffSession;
}

export async function startStaffSession(
  c: Context,
  services: Services,
  userId: string,
): Promise<StaffSession> {
  return setStaffCookie(c, services, userId, await services.sessionStore.createSession(userId));
}

export async function endStaffSession(c: Context, services: Services, sessionId: string): Promise<void> {
  await logOut(services, sessionId);
  deleteCookie(c, STAFF_COOKIE_NAME, buildCookieOptions(services.publicUrl));
}
