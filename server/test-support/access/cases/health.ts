import { allowEveryone, type AccessCase } from '../access-case';

export const ACCESS_CASES: AccessCase[] = [{ route: 'GET /api/health', expected: allowEveryone() }];
