import { buildImageForm } from '../../fixtures';
import { allowSeafarers, type AccessCase } from '../access-case';

export const ACCESS_CASES: AccessCase[] = [
  { route: 'GET /api/profile', expected: allowSeafarers() },
  {
    route: 'PUT /api/profile',
    expected: allowSeafarers(),
    buildRequest: () => ({ json: { homePort: 'Split' } }),
  },
  {
    route: 'POST /api/profile/photo',
    expected: allowSeafarers(),
    buildRequest: async () => ({ init: { body: await buildImageForm() } }),
  },
  { route: 'DELETE /api/profile/photo', expected: allowSeafarers() },
];
