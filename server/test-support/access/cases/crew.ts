import { allowActiveStaff, allowStaff, type AccessCase } from '../access-case';

export const ACCESS_CASES: AccessCase[] = [
  { route: 'GET /api/company/seafarers', expected: allowStaff() },
  {
    route: 'GET /api/company/seafarers/{userId}',
    expected: allowActiveStaff(),
    buildRequest: ({ callers }) => ({ params: { userId: callers.owner.user.id } }),
  },
  { route: 'GET /api/company/crew-export', expected: allowStaff() },
  {
    route: 'GET /api/company/jobs/{id}/candidates',
    expected: allowActiveStaff(),
    buildRequest: ({ jobId }) => ({ params: { id: jobId } }),
  },
  { route: 'GET /api/company/boards/expiring', expected: allowStaff() },
  { route: 'GET /api/company/boards/due-off', expected: allowStaff() },
  { route: 'GET /api/company/vessels', expected: allowStaff() },
];
