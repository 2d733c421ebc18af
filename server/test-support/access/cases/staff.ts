import { staffInvitationSchema } from '@berthbook/domain/schemas/company';
import { buildRegistration } from '../../test-server';
import { allowActiveStaff, allowEveryone, allowStaff, type AccessCase } from '../access-case';
import type { Scenario } from '../scenario';

const INVITATION = { email: 'invited@example.com', role: 'recruiter' };

async function buildAcceptRequest({ callers, inviteStaff }: Scenario) {
  return { json: await inviteStaff(callers.activeStaff) };
}

async function buildColleagueRequest({ callers, addStaff }: Scenario) {
  return { params: { id: (await addStaff(callers.activeStaff)).user.id } };
}

async function buildRevokeRequest({ callers }: Scenario) {
  const { body } = await callers.activeStaff.post('/api/company/staff-invitations', INVITATION);
  return { params: { id: staffInvitationSchema.parse(body).id } };
}

export const ACCESS_CASES: AccessCase[] = [
  {
    route: 'POST /api/company/auth/login',
    expected: allowEveryone(),
    buildRequest: ({ callers }) => ({ json: buildRegistration({ email: callers.activeStaff.user.email }) }),
  },
  { route: 'POST /api/company/auth/logout', expected: allowStaff(204) },
  {
    route: 'POST /api/company/auth/invitation/preview',
    expected: allowEveryone(),
    buildRequest: buildAcceptRequest,
  },
  {
    route: 'POST /api/company/auth/invitation/accept',
    expected: allowEveryone(201),
    buildRequest: buildAcceptRequest,
  },
  { route: 'GET /api/company/me', expected: allowStaff() },
  { route: 'GET /api/company/staff', expected: allowStaff() },
  {
    route: 'PUT /api/company/staff/{id}',
    expected: allowActiveStaff(),
    buildRequest: async (scenario) => ({
      ...(await buildColleagueRequest(scenario)),
      json: { role: 'admin' },
    }),
  },
  {
    route: 'DELETE /api/company/staff/{id}',
    expected: allowActiveStaff(204),
    buildRequest: buildColleagueRequest,
  },
  { route: 'GET /api/company/staff-invitations', expected: allowStaff() },
  {
    route: 'POST /api/company/staff-invitations',
    expected: allowStaff(201),
    buildRequest: () => ({ json: INVITATION }),
  },
  {
    route: 'DELETE /api/company/staff-invitations/{id}',
    expected: allowActiveStaff(204),
    buildRequest: buildRevokeRequest,
  },
];
