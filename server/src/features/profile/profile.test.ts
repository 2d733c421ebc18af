import { ERROR_MESSAGES } from '@berthbook/domain/errors';
import { profileSchema } from '@berthbook/domain/schemas/profile';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { createImage, createPdf } from '../../../test-support/fixtures';
import { buildErrorResponse } from '../../../test-support/test-client';
import { setUpTestServer } from '../../../test-support/test-server';

const server = await setUpTestServer();
let seafarer;

beforeEach(async () => {
  seafarer = await server.registerSeafarer();
});

const updateProfile = (update) => seafarer.put('/api/profile', update);
const uploadPhoto = async () =>
  (await seafarer.postFile('/api/profile/photo', await createImage().toBuffer())).body;

test('returns exactly the fields of the profile schema', async () => {
  const { body } = await seafarer.get('/api/profile');
  expect(body).toEqual(profileSchema.parse(body));
});

test('keeps fields that an update omits', async () => {
  const fields = {
    dob: '1992-02-29',
    languages: ['Filipino', 'English "B2"'],
    nextOfKin: { name: 'Peña', phone: '+639175550100' },
  };
  await updateProfile(fields);
  expect((await updateProfile({ rank: 'Bosun' })).body).toMatchObject({ ...fields, rank: 'Bosun' });
});

test('clears a field that is set to null', async () => {
  await updateProfile({ rank: 'Bosun' });
  expect((await updateProfile({ rank: null })).body.rank).toBeNull();
});

test('names a nested field by its path', async () => {
  const { body } = await updateProfile({ nextOfKin: { name: 'Peña', phone: '555' } });
  expect(body.error.fields).toEqual({ 'nextOfKin.phone': ERROR_MESSAGES.invalid_phone });
});

test.each([
  ['2025-06-02', 200],
  ['2025-06-03', 422],
])('answers a date of birth of %s with %i when it is 2025-06-02 at UTC+14', async (dob, expectedStatus) => {
  onTestFinished(() => vi.useRealTimers());
  vi.setSystemTime('2025-06-01T10:00:00Z');
  expect((await updateProfile({ dob })).status).toBe(expectedStatus);
});

test('rejects a stale update', async () => {
  const { updatedAt } = (await seafarer.get('/api/profile')).body;
  await updateProfile({ rank: 'Bosun' });
  expect(await updateProfile({ rank: 'Master', updatedAt })).toMatchObject(
    buildErrorResponse(409, 'stale_update'),
  );
});

test('adds a photo without changing updatedAt', async () => {
  const { body: profile } = await seafarer.get('/api/profile');
  expect(await uploadPhoto()).toEqual({ ...profile, photoUrl: expect.stringMatching(/^\/api\/files\//) });
});

test('stops serving a replaced photo', async () => {
  const { photoUrl } = await uploadPhoto();
  await uploadPhoto();
  expect((await seafarer.get(photoUrl)).status).toBe(404);
});

test('removes the stored files of a deleted photo', async () => {
  const initialFileCount = await server.countStoredFiles();
  await uploadPhoto();
  expect((await seafarer.delete('/api/profile/photo')).body.photoUrl).toBeNull();
  expect(await server.countStoredFiles()).toBe(initialFileCount);
});

test('rejects a PDF as a photo', async () => {
  expect(await seafarer.postFile('/api/profile/photo', createPdf())).toMatchObject(
    buildErrorResponse(422, 'image_required'),
  );
});
