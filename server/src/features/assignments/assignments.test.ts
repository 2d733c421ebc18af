import { ERROR_MESSAGES } from '@berthbook/domain/errors';
import { assignmentSchema } from '@berthbook/domain/schemas/assignment';
import { beforeEach, expect, test } from 'vitest';
import { buildAssignment } from '../../../test-support/fixtures';
import { buildErrorResponse } from '../../../test-support/test-client';
import { setUpTestServer } from '../../../test-support/test-server';

const server = await setUpTestServer();
let seafarer;

beforeEach(async () => {
  seafarer = await server.registerSeafarer();
});

const createAssignment = (overrides = {}) => seafarer.post('/api/assignments', buildAssignment(overrides));
const OPEN_ASSIGNMENT_ERROR = buildErrorResponse(409, 'open_assignment_exists', {
  signOff: ERROR_MESSAGES.open_assignment_exists,
});

test('returns exactly the fields of the assignment schema', async () => {
  const { body } = await createAssignment();
  expect(body).toEqual(assignmentSchema.parse(body));
});

test('lists the newest assignment first', async () => {
  for (const signOn of ['2021-01-01', '2023-01-01', '2022-01-01']) await createAssignment({ signOn });
  const { body } = await seafarer.get('/api/assignments');
  expect(body.items.map(({ signOn }) => signOn)).toEqual(['2023-01-01', '2022-01-01', '2021-01-01']);
});

test('rejects a second open assignment', async () => {
  await createAssignment({ signOff: null });
  expect(await createAssignment({ signOff: null })).toMatchObject(OPEN_ASSIGNMENT_ERROR);
});

test('rejects reopening an assignment while another is open', async () => {
  await createAssignment({ signOff: null });
  const { body: closed } = await createAssignment();
  expect(await seafarer.put(`/api/assignments/${closed.id}`, { signOff: null })).toMatchObject(
    OPEN_ASSIGNMENT_ERROR,
  );
});

test('accepts a replay of the open assignment', async () => {
  const { body } = await createAssignment({ signOff: null });
  expect(await createAssignment({ id: body.id, signOff: null })).toMatchObject({ status: 201, body });
});

test('clears the planned sign-off on signing off', async () => {
  const { body: open } = await createAssignment({ signOff: null, plannedSignOff: '2024-07-01' });
  const { body: closed } = await seafarer.put(`/api/assignments/${open.id}`, { signOff: '2024-06-20' });
  expect(closed.plannedSignOff).toBeNull();
});
