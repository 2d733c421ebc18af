import { createHash, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createSeafarerApi } from '@berthbook/client/seafarer/seafarer-api';
import { ERROR_MESSAGES } from '@berthbook/domain/errors';
import { LIMITS } from '@berthbook/domain/limits';
import { assignmentSchema } from '@berthbook/domain/schemas/assignment';
import { documentSchema } from '@berthbook/domain/schemas/document';
import { membershipSchema } from '@berthbook/domain/schemas/membership';
import { profileSchema } from '@berthbook/domain/schemas/profile';
import { describe, expect, test, vi } from 'vitest';
import { buildAssignment, buildDocument, createImage } from '../../server/test-support/fixtures';
import { buildRegistration, setUpTestServer } from '../../server/test-support/test-server';
import { createMemoryBackend } from './memory-backend/memory-backend';

const server = await setUpTestServer();
const httpBackend = {
  createApi: (connection) => createSeafarerApi({ ...connection, serverUrl: server.url }),
};
const memoryBackend = createMemoryBackend({
  generateId: randomUUID,
  readLocalFile: (uri) => readFile(new URL(uri)),
});
const file = new Blob([await createImage().toBuffer()], { type: 'image/jpeg' });
const sha256 = createHash('sha256')
  .update(Buffer.from(await file.arrayBuffer()))
  .digest('hex');

function buildApiError(status, code, fields = {}) {
  return { name: 'ApiError', status, code, message: ERROR_MESSAGES[code], fields };
}

describe.each([
  ['the real server', httpBackend],
  ['the memory backend', memoryBackend],
])('%s', (_name, { createApi }) => {
  const anonymousApi = createApi({});

  async function registerSeafarer() {
    const { token } = await anonymousApi.registerUser(buildRegistration());
    return createApi({ token });
  }

  test('creates the profile at registration', async () => {
    const api = await registerSeafarer();
    expect(profileSchema.parse(await api.getProfile())).toMatchObject({
      fullName: 'Test Seafarer',
      rank: null,
    });
  });

  test('creates the default membership at registration', async () => {
    const api = await registerSeafarer();
    const memberships = membershipSchema.array().parse((await api.listMemberships()).items);
    expect(memberships).toMatchObject([
      { accountName: 'Berthbook Community', isDefault: true, status: 'active' },
    ]);
  });

  test('rejects a second registration of an e-mail address', async () => {
    const registration = buildRegistration();
    await anonymousApi.registerUser(registration);
    await expect(anonymousApi.registerUser(registration)).rejects.toMatchObject(
      buildApiError(409, 'email_taken', { email: ERROR_MESSAGES.email_taken }),
    );
  });

  test('ignores the case and padding of an e-mail address at login', async () => {
    const registration = buildRegistration();
    const { user } = await anonymousApi.registerUser(registration);
    const email = ` ${registration.email.toUpperCase()} `;
    expect(await anonymousApi.logIn({ email, password: registration.password })).toMatchObject({ user });
  });

  test('rejects a login with a password of 7 characters', async () => {
    await expect(anonymousApi.logIn({ email: 'ana@example.com', password: '1234567' })).rejects.toMatchObject(
      buildApiError(401, 'invalid_credentials'),
    );
  });

  test('answers 401 and calls onUnauthorized after logout', async () => {
    const { token } = await anonymousApi.registerUser(buildRegistration());
    const onUnauthorized = vi.fn();
    const api = createApi({ token, onUnauthorized });
    await api.logOut();
    await expect(api.getProfile()).rejects.toMatchObject(buildApiError(401, 'unauthorized'));
    expect(onUnauthorized).toHaveBeenCalledOnce();
  });

  test('answers 401 without a token', async () => {
    await expect(anonymousApi.listDocuments()).rejects.toMatchObject(buildApiError(401, 'unauthorized'));
  });

  test('keeps the profile fields that an update omits', async () => {
    const api = await registerSeafarer();
    await api.updateProfile({ rank: 'Bosun' });
    expect(await api.getProfile()).toMatchObject({ fullName: 'Test Seafarer', rank: 'Bosun' });
  });

  test('rejects a stale profile update', async () => {
    const api = await registerSeafarer();
    const { updatedAt } = await api.getProfile();
    await api.updateProfile({ rank: 'Bosun', updatedAt });
    await expect(api.updateProfile({ rank: 'Cook', updatedAt })).rejects.toMatchObject(
      buildApiError(409, 'stale_update'),
    );
  });

  describe.each([
    { kind: 'Document', buildRecord: buildDocument, schema: documentSchema, field: 'title' },
    { kind: 'Assignment', buildRecord: buildAssignment, schema: assignmentSchema, field: 'vesselName' },
  ])('$kind', ({ kind, buildRecord, schema, field }) => {
    async function setUpRecord() {
      const api = await registerSeafarer();
      const request = buildRecord();
      const createRecord = (overrides = {}) => api[`create${kind}`]({ ...request, ...overrides });
      return {
        record: schema.parse(await createRecord()),
        createRecord,
        listRecords: async () => (await api[`list${kind}s`]()).items,
        updateRecord: (update) => api[`update${kind}`](request.id, update),
        deleteRecord: () => api[`delete${kind}`](request.id),
      };
    }

    test('stores a replayed create once', async () => {
      const { record, createRecord, listRecords } = await setUpRecord();
      await createRecord();
      expect(await listRecords()).toEqual([record]);
    });

    test('rejects other fields under a used id', async () => {
      const { createRecord } = await setUpRecord();
      await expect(createRecord({ [field]: 'Other' })).rejects.toMatchObject(
        buildApiError(409, 'id_conflict'),
      );
    });

    test('changes only the fields that an update names', async () => {
      const { record, updateRecord, listRecords } = await setUpRecord();
      await updateRecord({ [field]: 'Renamed' });
      expect(await listRecords()).toEqual([{ ...record, [field]: 'Renamed', updatedAt: expect.any(String) }]);
    });

    test('names the invalid field of an update', async () => {
      const { updateRecord } = await setUpRecord();
      await expect(updateRecord({ [field]: ' ' })).rejects.toMatchObject(
        buildApiError(422, 'validation_failed', { [field]: ERROR_MESSAGES.required }),
      );
    });

    test('rejects a stale update', async () => {
      const { record, updateRecord } = await setUpRecord();
      await updateRecord({ [field]: 'First' });
      await expect(updateRecord({ [field]: 'Second', updatedAt: record.updatedAt })).rejects.toMatchObject(
        buildApiError(409, 'stale_update'),
      );
    });

    test('never restores a deleted id', async () => {
      const { createRecord, deleteRecord, listRecords } = await setUpRecord();
      await deleteRecord();
      await expect(createRecord()).rejects.toMatchObject(buildApiError(410, 'record_deleted'));
      expect(await listRecords()).toEqual([]);
    });

    test("answers 404 for another user's record", async () => {
      const { record } = await setUpRecord();
      const otherApi = await registerSeafarer();
      await expect(otherApi[`delete${kind}`](record.id)).rejects.toMatchObject(
        buildApiError(404, 'not_found'),
      );
    });
  });

  test('rejects a second assignment without signOff', async () => {
    const api = await registerSeafarer();
    await api.createAssignment(buildAssignment({ signOff: null }));
    await expect(api.createAssignment(buildAssignment({ signOff: null }))).rejects.toMatchObject(
      buildApiError(409, 'open_assignment_exists', { signOff: ERROR_MESSAGES.open_assignment_exists }),
    );
  });

  describe('pages', () => {
    async function setUpDocument() {
      const api = await registerSeafarer();
      const { id: documentId } = await api.createDocument(buildDocument());
      return {
        api,
        documentId,
        uploadPage: (overrides = {}) => api.uploadPage({ documentId, file, ...overrides }),
      };
    }

    test('serves an uploaded image at imageUrl', async () => {
      const { api, uploadPage } = await setUpDocument();
      const { imageUrl, pages } = documentSchema.parse(await uploadPage());
      const { bytes, contentType } = await api.downloadFile(imageUrl);
      expect(pages).toMatchObject([{ url: imageUrl, contentType, byteSize: bytes.length }]);
    });

    test('replaces the first page on an upload without pageId', async () => {
      const { uploadPage } = await setUpDocument();
      const { imageUrl: replacedUrl } = await uploadPage();
      expect((await uploadPage()).pages).toEqual([expect.not.objectContaining({ url: replacedUrl })]);
    });

    async function setUpPages(pageCount) {
      const { api, documentId, uploadPage } = await setUpDocument();
      for (let index = 0; index < pageCount; index++) await uploadPage({ pageId: randomUUID() });
      const [{ pages }] = (await api.listDocuments()).items;
      return { api, documentId, pages };
    }

    test('moves imageUrl to the next page when the first is deleted', async () => {
      const { api, documentId, pages } = await setUpPages(2);
      expect(await api.deletePage(documentId, pages[0].id)).toMatchObject({
        imageUrl: pages[1].url,
        pages: [pages[1]],
      });
    });

    test("stops serving a deleted page's file", async () => {
      const { api, documentId, pages } = await setUpPages(1);
      await api.deletePage(documentId, pages[0].id);
      await expect(api.downloadFile(pages[0].url)).rejects.toMatchObject(buildApiError(404, 'not_found'));
    });

    test('orders listed pages first and ignores unknown ids', async () => {
      const { api, documentId, pages } = await setUpPages(3);
      expect(await api.orderPages(documentId, [randomUUID(), pages[2].id])).toMatchObject({
        imageUrl: pages[2].url,
        pages: [pages[2], pages[0], pages[1]],
      });
    });

    describe.each([
      ['deletePage', randomUUID()],
      ['orderPages', []],
    ])('%s', (methodName, argument) => {
      test('answers 410 for a deleted document', async () => {
        const { api, documentId } = await setUpDocument();
        await api.deleteDocument(documentId);
        await expect(api[methodName](documentId, argument)).rejects.toMatchObject(
          buildApiError(410, 'record_deleted'),
        );
      });

      test("answers 404 for another user's document", async () => {
        const { documentId } = await setUpDocument();
        const otherApi = await registerSeafarer();
        await expect(otherApi[methodName](documentId, argument)).rejects.toMatchObject(
          buildApiError(404, 'not_found'),
        );
      });
    });

    describe.each(['uploadPage', 'resumePageUpload'])('%s', (methodName) => {
      function sendPage(api, documentId, pageId = randomUUID(), pageFile = file) {
        return api[methodName]({ documentId, pageId, file: pageFile, byteSize: pageFile.size, sha256 });
      }

      test('appends a replayed pageId once', async () => {
        const { api, documentId } = await setUpPages(1);
        const pageId = randomUUID();
        await sendPage(api, documentId, pageId);
        expect((await sendPage(api, documentId, pageId)).pages).toMatchObject([{}, { id: pageId }]);
      });

      test('discards a page that was deleted before it arrived', async () => {
        const { api, documentId } = await setUpDocument();
        const pageId = randomUUID();
        await api.deletePage(documentId, pageId);
        expect((await sendPage(api, documentId, pageId)).pages).toEqual([]);
      });

      test('answers 410 for a deleted document', async () => {
        const { api, documentId } = await setUpDocument();
        await api.deleteDocument(documentId);
        await expect(sendPage(api, documentId)).rejects.toMatchObject(buildApiError(410, 'record_deleted'));
      });

      test("answers 404 for another user's document", async () => {
        const { documentId } = await setUpDocument();
        await expect(sendPage(await registerSeafarer(), documentId)).rejects.toMatchObject(
          buildApiError(404, 'not_found'),
        );
      });

      test('rejects a page over the page limit', async () => {
        const { api, documentId } = await setUpPages(LIMITS.pagesPerDocument);
        await expect(sendPage(api, documentId)).rejects.toMatchObject(buildApiError(409, 'page_limit'));
      });

      test('rejects a file over the size limit', async () => {
        const { api, documentId } = await setUpDocument();
        const oversizedFile = new Blob([new Uint8Array(LIMITS.fileBytes + 1)]);
        await expect(sendPage(api, documentId, randomUUID(), oversizedFile)).rejects.toMatchObject(
          buildApiError(413, 'file_too_large'),
        );
      });
    });
  });
});

describe('only the real server', () => {
  test.each(['listDocuments', 'listAssignments', 'listMemberships'])(
    '%s returns the previous list when nothing changed',
    async (methodName) => {
      const api = httpBackend.createApi(await server.registerSeafarer());
      const previousList = await api[methodName]();
      expect(await api[methodName](previousList)).toBe(previousList);
    },
  );

  test('returns the current list when the previous list is stale', async () => {
    const api = httpBackend.createApi(await server.registerSeafarer());
    const previousList = await api.listDocuments();
    const document = await api.createDocument(buildDocument());
    expect((await api.listDocuments(previousList)).items).toEqual([document]);
  });
});

describe('only the memory backend', () => {
  const login = { email: 'unregistered@example.com', password: '12345678' };

  test('logs in any e-mail address with a password of 8 characters', async () => {
    expect((await memoryBackend.createApi({}).logIn(login)).user.email).toBe(login.email);
  });

  test('rejects a call that needs the real server', async () => {
    const { token } = await memoryBackend.createApi({}).logIn(login);
    await expect(memoryBackend.createApi({ token }).uploadPhoto(file)).rejects.toThrow(
      'needs the real server',
    );
  });
});
