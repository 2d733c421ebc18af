import { LIMITS } from '@berthbook/domain/limits';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { buildAssignment, buildDocument } from '../../../test-support/fixtures';
import { buildErrorResponse } from '../../../test-support/test-client';
import { setUpTestServer } from '../../../test-support/test-server';
import { assignments, documents } from '../../db/schema';

const server = await setUpTestServer();
let seafarer;

beforeEach(async () => {
  seafarer = await server.registerSeafarer();
});

describe.each([
  {
    path: '/api/documents',
    table: documents,
    buildRecord: buildDocument,
    textField: 'title',
    endDateField: 'expiryDate',
    maxCount: LIMITS.documentsPerSeafarer,
  },
  {
    path: '/api/assignments',
    table: assignments,
    buildRecord: buildAssignment,
    textField: 'vesselName',
    endDateField: 'signOff',
    maxCount: LIMITS.assignmentsPerSeafarer,
  },
])('$path', ({ path, table, buildRecord, textField, endDateField, maxCount }) => {
  const edit = { [textField]: 'Edited' };
  let request, created, recordPath;

  beforeEach(async () => {
    request = buildRecord();
    created = (await seafarer.post(path, request)).body;
    recordPath = `${path}/${request.id}`;
  });

  test('stores a record under its client-made id', async () => {
    expect((await seafarer.get(recordPath)).body).toMatchObject(request);
  });

  test('generates an id when none is sent', async () => {
    expect(await seafarer.post(path, buildRecord({ id: undefined }))).toMatchObject({
      status: 201,
      body: { id: expect.any(String) },
    });
  });

  test('keeps later edits when a create is replayed', async () => {
    const { body: edited } = await seafarer.put(recordPath, edit);
    expect(await seafarer.post(path, request)).toMatchObject({ status: 201, body: edited });
  });

  test('rejects a create that reuses an id with other fields', async () => {
    expect(await seafarer.post(path, { ...request, ...edit })).toMatchObject(
      buildErrorResponse(409, 'id_conflict'),
    );
  });

  test('keeps fields that an update omits', async () => {
    expect((await seafarer.put(recordPath, edit)).body).toEqual({
      ...created,
      ...edit,
      updatedAt: expect.any(String),
    });
  });

  test('validates an update against the stored fields', async () => {
    expect(await seafarer.put(recordPath, { [endDateField]: '2001-01-01' })).toMatchObject(
      buildErrorResponse(422, 'validation_failed', { [endDateField]: expect.any(String) }),
    );
  });

  test('rejects a stale update', async () => {
    await seafarer.put(recordPath, edit);
    const response = await seafarer.put(recordPath, { [textField]: 'Stale', updatedAt: created.updatedAt });
    expect(response).toMatchObject(buildErrorResponse(409, 'stale_update'));
  });

  test('accepts a replayed update', async () => {
    const update = { ...edit, updatedAt: created.updatedAt };
    const { body: edited } = await seafarer.put(recordPath, update);
    expect(await seafarer.put(recordPath, update)).toMatchObject({ status: 200, body: edited });
  });

  test('increases updatedAt when the clock has gone back', async ({ onTestFinished }) => {
    onTestFinished(() => vi.useRealTimers());
    vi.setSystemTime(Date.now() - 60_000);
    const { body: edited } = await seafarer.put(recordPath, edit);
    expect(Date.parse(edited.updatedAt)).toBe(Date.parse(created.updatedAt) + 1);
  });

  test('answers 410 for a deleted id', async () => {
    await seafarer.delete(recordPath);
    const responses = await Promise.all([
      seafarer.get(recordPath),
      seafarer.put(recordPath, edit),
      seafarer.post(path, request),
    ]);
    expect(responses.map(({ status }) => status)).toEqual([410, 410, 410]);
  });

  test('accepts a replayed delete', async () => {
    await seafarer.delete(recordPath);
    expect((await seafarer.delete(recordPath)).status).toBe(204);
  });

  test("answers 404 for another user's id", async () => {
    const otherUser = await server.registerSeafarer();
    const responses = await Promise.all([
      otherUser.get(recordPath),
      otherUser.put(recordPath, edit),
      otherUser.post(path, request),
      otherUser.delete(recordPath),
    ]);
    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  });

  test("lists only the caller's records", async () => {
    expect((await seafarer.get(path)).body).toEqual({ items: [created], nextCursor: null });
  });

  test('holds the record limit under parallel creates', async () => {
    const rows = Array.from({ length: maxCount - 2 }, () =>
      buildRecord({ userId: seafarer.user.id, creationHash: '' }),
    );
    await server.database.insert(table).values(rows);
    const responses = await Promise.all(Array.from({ length: 4 }, () => seafarer.post(path, buildRecord())));
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
  });
});
