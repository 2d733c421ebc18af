import { buildImageForm } from '../../fixtures';
import { buildDraft, sendMessage } from '../../messaging';
import { allowActiveStaff, allowOwner, allowSeafarers, allowStaff, type AccessCase } from '../access-case';
import type { Scenario } from '../scenario';

function sendPrivateMessage({ callers, privateValues }: Scenario) {
  return sendMessage(callers.activeStaff, callers.owner, { body: privateValues[0] });
}

const buildThreadRequest = async (scenario: Scenario) => ({
  params: { id: (await sendPrivateMessage(scenario)).threadId },
});

const STATUSES_BY_THREAD_ROUTE = {
  'GET /api/threads': allowSeafarers(),
  'GET /api/threads/{id}/messages': allowOwner(),
  'POST /api/threads/{id}/read': allowOwner(),
  'GET /api/company/threads': allowStaff(),
  'GET /api/company/threads/{id}': allowActiveStaff(),
  'GET /api/company/threads/{id}/messages': allowActiveStaff(),
  'POST /api/company/threads/{id}/read': allowActiveStaff(),
  'GET /api/company/messages/unacknowledged': allowStaff(),
};

export const ACCESS_CASES: AccessCase[] = [
  ...Object.entries(STATUSES_BY_THREAD_ROUTE).map(([route, expected]) => ({
    route,
    expected,
    buildRequest: buildThreadRequest,
  })),
  {
    route: 'POST /api/messages/{id}/acknowledge',
    expected: allowOwner(),
    buildRequest: async (scenario) => ({ params: { id: (await sendPrivateMessage(scenario)).id } }),
  },
  {
    route: 'POST /api/company/seafarers/{userId}/messages',
    expected: { ...allowActiveStaff(201), leftStaff: 409 },
    buildRequest: ({ callers }) => ({ params: { userId: callers.owner.user.id }, json: buildDraft() }),
  },
  {
    route: 'POST /api/company/broadcasts',
    expected: allowStaff(),
    buildRequest: ({ callers }) => ({ json: buildDraft({ userIds: [callers.owner.user.id] }) }),
  },
  {
    route: 'POST /api/company/attachments',
    expected: allowStaff(201),
    buildRequest: async () => ({ init: { body: await buildImageForm() } }),
  },
];
