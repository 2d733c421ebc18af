import { allowActiveStaff, allowOwner, allowSeafarers, allowStaff, type AccessCase } from '../access-case';
import type { Scenario } from '../scenario';

const buildActiveRequest = ({ activeMembershipId }: Scenario) => ({ params: { id: activeMembershipId } });
const buildPendingRequest = ({ pendingMembershipId }: Scenario) => ({ params: { id: pendingMembershipId } });
const buildJoinRequest = ({ callers }: Scenario) => ({
  json: { joinCode: callers.unrelatedStaff.account.joinCode },
});

export const ACCESS_CASES: AccessCase[] = [
  { route: 'GET /api/memberships', expected: allowSeafarers() },
  { route: 'POST /api/memberships/preview', expected: allowSeafarers(), buildRequest: buildJoinRequest },
  { route: 'POST /api/memberships', expected: allowSeafarers(201), buildRequest: buildJoinRequest },
  { route: 'POST /api/memberships/{id}/leave', expected: allowOwner(), buildRequest: buildActiveRequest },
  { route: 'GET /api/company/memberships', expected: allowStaff() },
  {
    route: 'POST /api/company/memberships/decisions',
    expected: allowStaff(),
    buildRequest: ({ pendingMembershipId }) => ({ json: { ids: [pendingMembershipId], step: 'decline' } }),
  },
  {
    route: 'POST /api/company/memberships/{id}/activate',
    expected: { ...allowStaff(404), pendingStaff: 200 },
    buildRequest: buildPendingRequest,
  },
  {
    route: 'POST /api/company/memberships/{id}/decline',
    expected: { ...allowStaff(404), pendingStaff: 200 },
    buildRequest: buildPendingRequest,
  },
  {
    route: 'POST /api/company/memberships/{id}/remove',
    expected: allowActiveStaff(),
    buildRequest: buildActiveRequest,
  },
];
