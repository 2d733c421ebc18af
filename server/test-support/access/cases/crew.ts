import { allowActiveStaff, allowStaff, type AccessCase } from '../access-case';

export const ACCESS_CASES: AccessCase[] = [
  { route: 'GET /api/company/seafarers', expected: allowStaff() },
  {
    route: 'GET /api/company/seafarers/{userId}',
    expected: allowActiveStaff(),
    buildRequest: ({ callers }) => ({ params: { userId: callers.owner.user.id } }),
  },
];
