import { randomUUID } from 'node:crypto';
import { postJob } from '../../hiring';
import { allowActiveStaff, allowOwner, allowSeafarers, allowStaff, type AccessCase } from '../access-case';
import type { Scenario } from '../scenario';

const buildApplicationRequest = ({ applicationId }: Scenario) => ({ params: { id: applicationId } });

export const ACCESS_CASES: AccessCase[] = [
  { route: 'GET /api/applications', expected: allowSeafarers() },
  {
    route: 'POST /api/jobs/{id}/apply',
    expected: allowOwner(201),
    buildRequest: async ({ callers }) => ({ params: { id: (await postJob(callers.activeStaff)).id } }),
  },
  {
    route: 'POST /api/applications/{id}/withdraw',
    expected: allowOwner(),
    buildRequest: buildApplicationRequest,
  },
  {
    route: 'POST /api/applications/{id}/accept',
    expected: allowOwner(),
    async buildRequest({ callers, applicationId }) {
      await callers.activeStaff.post('/api/company/applications/decisions', {
        ids: [applicationId],
        step: 'offer',
      });
      return { params: { id: applicationId } };
    },
  },
  {
    route: 'GET /api/company/applications/{id}/notes',
    expected: allowActiveStaff(),
    buildRequest: buildApplicationRequest,
  },
  {
    route: 'POST /api/company/applications/{id}/notes',
    expected: allowActiveStaff(201),
    buildRequest: ({ applicationId }) => ({
      params: { id: applicationId },
      json: { body: 'Good references.' },
    }),
  },
  { route: 'GET /api/company/applications', expected: allowStaff() },
  {
    route: 'GET /api/company/applications/{id}',
    expected: allowActiveStaff(),
    buildRequest: buildApplicationRequest,
  },
  {
    route: 'POST /api/company/applications/decisions',
    expected: allowStaff(),
    buildRequest: () => ({ json: { ids: [randomUUID()], step: 'view' } }),
  },
];
