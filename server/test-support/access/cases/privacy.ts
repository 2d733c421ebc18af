import { PASSWORD } from '../../users';
import { allowEveryone, allowSeafarers, type AccessCase } from '../access-case';

export const ACCESS_CASES: AccessCase[] = [
  {
    route: 'POST /api/me/deletion-request',
    expected: allowSeafarers(),
    buildRequest: () => ({ json: { password: PASSWORD } }),
  },
  { route: 'GET /api/me/export', expected: allowSeafarers() },
  { route: 'POST /api/me/export-link', expected: allowSeafarers() },
  {
    // Neither a session nor its token substitutes for the link's token.
    route: 'GET /api/me/export/download',
    expected: allowEveryone(401),
    buildRequest: ({ callers }) => ({ query: { token: callers.owner.token } }),
  },
];
