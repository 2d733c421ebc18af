import { randomUUID } from 'node:crypto';
import { crewInvitationSchema } from '@berthbook/domain/schemas/crew-invitation';
import { createListSchema } from '@berthbook/domain/schemas/http';
import { allowActiveStaff, allowSeafarers, allowStaff, type AccessCase } from '../access-case';
import type { Scenario } from '../scenario';

const buildInvitations = () => ({ emails: [`${randomUUID()}@example.com`] });

async function buildTokenRequest({ callers, inviteSeafarer }: Scenario) {
  return { json: await inviteSeafarer(callers.unrelatedStaff, callers.owner.user.email) };
}

async function buildRevokeRequest({ callers }: Scenario) {
  const { body } = await callers.activeStaff.post('/api/company/crew-invitations', buildInvitations());
  return { params: { id: createListSchema(crewInvitationSchema).parse(body).items[0]?.id } };
}

export const ACCESS_CASES: AccessCase[] = [
  {
    route: 'POST /api/crew-invitations/preview',
    expected: allowSeafarers(),
    buildRequest: buildTokenRequest,
  },
  {
    route: 'POST /api/crew-invitations/accept',
    expected: { ...allowSeafarers(422), owner: 200 },
    buildRequest: buildTokenRequest,
  },
  {
    route: 'POST /api/company/crew-invitations/preview',
    expected: allowStaff(),
    buildRequest: ({ callers }) => ({ json: { text: callers.owner.user.email } }),
  },
  {
    route: 'POST /api/company/crew-invitations',
    expected: allowStaff(201),
    buildRequest: () => ({ json: buildInvitations() }),
  },
  { route: 'GET /api/company/crew-invitations', expected: allowStaff() },
  {
    route: 'DELETE /api/company/crew-invitations/{id}',
    expected: allowActiveStaff(204),
    buildRequest: buildRevokeRequest,
  },
];
