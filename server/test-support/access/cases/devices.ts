import { allowSeafarers, type AccessCase } from '../access-case';

export const ACCESS_CASES: AccessCase[] = [
  {
    route: 'POST /api/devices',
    expected: allowSeafarers(204),
    buildRequest: () => ({ json: { pushToken: 'example-token', platform: 'android' } }),
  },
];
