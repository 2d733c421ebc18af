import { buildAssignment } from '../../fixtures';
import { allowOwner, allowSeafarers, type AccessCase } from '../access-case';
import type { Scenario } from '../scenario';

const buildAssignmentRequest = ({ assignmentId }: Scenario) => ({ params: { id: assignmentId } });

function buildPreviewRequest() {
  const body = new FormData();
  body.append('file', new Blob(['Company,Rank,Vessel,Type,From,To']), 'sea-service.csv');
  return { init: { body } };
}

export const ACCESS_CASES: AccessCase[] = [
  { route: 'GET /api/assignments', expected: allowSeafarers() },
  {
    route: 'POST /api/assignments',
    expected: allowSeafarers(201),
    buildRequest: () => ({ json: buildAssignment() }),
  },
  { route: 'GET /api/assignments/export', expected: allowSeafarers() },
  {
    route: 'POST /api/assignments/import/preview',
    expected: allowSeafarers(),
    buildRequest: buildPreviewRequest,
  },
  {
    route: 'POST /api/assignments/import',
    expected: allowSeafarers(),
    buildRequest: () => ({ json: { rows: [buildAssignment({ vesselName: 'MV Imported' })] } }),
  },
  { route: 'GET /api/assignments/{id}', expected: allowOwner(), buildRequest: buildAssignmentRequest },
  {
    route: 'PUT /api/assignments/{id}',
    expected: allowOwner(),
    buildRequest: ({ assignmentId }) => ({ params: { id: assignmentId }, json: { vesselName: 'Renamed' } }),
  },
  { route: 'DELETE /api/assignments/{id}', expected: allowOwner(204), buildRequest: buildAssignmentRequest },
];
