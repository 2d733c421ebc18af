import { allowActiveStaff, allowOwner, allowSeafarers, type AccessCase } from '../access-case';

export const ACCESS_CASES: AccessCase[] = [
  { route: 'GET /api/profile/cv', expected: allowSeafarers() },
  {
    route: 'GET /api/company/seafarers/{userId}/cv',
    expected: allowActiveStaff(),
    buildRequest: ({ callers }) => ({ params: { userId: callers.owner.user.id } }),
  },
  {
    route: 'POST /api/documents/pack',
    expected: allowOwner(),
    buildRequest: ({ documentId }) => ({ json: { documentIds: [documentId] } }),
  },
];
