import { buildRegistration } from '../../test-server';
import { allowEveryone, allowSeafarers, type AccessCase } from '../access-case';

export const ACCESS_CASES: AccessCase[] = [
  {
    route: 'POST /api/auth/register',
    expected: allowEveryone(201),
    buildRequest: () => ({ json: buildRegistration() }),
  },
  {
    route: 'POST /api/auth/login',
    expected: allowEveryone(),
    buildRequest: ({ callers }) => ({ json: buildRegistration({ email: callers.owner.user.email }) }),
  },
  { route: 'POST /api/auth/logout', expected: allowSeafarers(204) },
  { route: 'GET /api/me', expected: allowSeafarers() },
];
