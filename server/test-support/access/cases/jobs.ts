import { buildJob } from '../../hiring';
import { allowActiveStaff, allowOwner, allowSeafarers, allowStaff, type AccessCase } from '../access-case';
import type { Scenario } from '../scenario';

const buildJobRequest = ({ jobId }: Scenario) => ({ params: { id: jobId } });

export const ACCESS_CASES: AccessCase[] = [
  { route: 'GET /api/jobs', expected: allowSeafarers() },
  { route: 'GET /api/jobs/{id}', expected: allowOwner(), buildRequest: buildJobRequest },
  { route: 'GET /api/company/jobs', expected: allowStaff() },
  { route: 'POST /api/company/jobs', expected: allowStaff(201), buildRequest: () => ({ json: buildJob() }) },
  { route: 'GET /api/company/jobs/{id}', expected: allowActiveStaff(), buildRequest: buildJobRequest },
  {
    route: 'PUT /api/company/jobs/{id}',
    expected: allowActiveStaff(),
    buildRequest: ({ jobId }) => ({ params: { id: jobId }, json: { title: 'Renamed' } }),
  },
  { route: 'POST /api/company/jobs/{id}/fill', expected: allowActiveStaff(), buildRequest: buildJobRequest },
  { route: 'POST /api/company/jobs/{id}/close', expected: allowActiveStaff(), buildRequest: buildJobRequest },
  {
    route: 'POST /api/company/jobs/{id}/reopen',
    expected: allowActiveStaff(),
    buildRequest: buildJobRequest,
  },
];
