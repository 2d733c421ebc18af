import { buildCompanyRegistration } from '../../hiring';
import { allowEveryone, allowStaff, type AccessCase } from '../access-case';

export const ACCESS_CASES: AccessCase[] = [
  {
    route: 'POST /api/company/auth/register',
    expected: allowEveryone(201),
    buildRequest: () => ({ json: buildCompanyRegistration() }),
  },
  { route: 'GET /api/company', expected: allowStaff() },
  { route: 'GET /api/company/overview', expected: allowStaff() },
  { route: 'POST /api/company/join-code', expected: allowStaff() },
];
