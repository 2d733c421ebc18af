import { IMAGE_ENCODING, LIMITS } from '@berthbook/domain/limits';
import {
  documentFieldsSchema,
  type DocumentCreate,
  type DocumentRecord,
  type DocumentUpdate,
} from '@berthbook/domain/schemas/document';
import { releaseFiles } from '../../core/files/file-store';
import {
  createRecord,
  deleteRecord,
  updateRecord,
  type RecordKey,
  type RecordKind,
} from '../../core/records/owned-records';
import { rewriteCurrentDocuments } from '../../core/records/search-rows';
import { withUserLock } from '../../core/records/user-lock';
import type { Services } from '../../core/services';
import type { Transaction } from '../../db/database';
import { documents } from '../../db/schema';
import { attachPage, detachPage, listPages, updatePagePositions } from './pages';
import { completeUpload } from './upload-completion';

const DOCUMENT_KIND: RecordKind<typeof documents> = {
  table: documents,
  fieldsSchema: documentFieldsSchema,
  maxCount: LIMITS.documentsPerSeafarer,
  limitErrorCode: 'document_limit',
};
const PAGE_CONVERSION = { maxEdgePixels: IMAGE_ENCODING.maxEdgePixels, acceptsPdf: true };

interface DocumentOperations {
  listDocuments: (userId: string) => Promise<DocumentRecord[]>;
  getDocument: (key: RecordKey) => Promise<DocumentRecord>;
  createDocument: (userId: string, request: DocumentCreate) => Promise<DocumentRecord>;
  updateDocument: (key: RecordKey, request: DocumentUpdate) => Promise<DocumentRecord>;
  deleteDocument: (key: RecordKey) => Promise<void>;
  /** The caller deletes the file at `filePath` afterwards. */
  storePage: (key: RecordKey, filePath: string, pageId?: string) => Promise<DocumentRecord>;
  completePage: (key: RecordKey, pageId: string) => Promise<DocumentRecord>;
  deletePage: (key: RecordKey, pageId: string) => Promise<DocumentRecord>;
  orderPages: (key: RecordKey, pageIds: string[]) => Promise<DocumentRecord>;
}

export function createDocumentOperations(services: Services): DocumentOperations {
  const { database, fileStore, uploadStore, recordReader } = services;
  const { listDocuments, getDocument } = recordReader;

  function writeDocuments<Result>(
    userId: string,
    runWrites: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return withUserLock(database, userId, async (transaction) => {
      const result = await runWrites(transaction);
      await rewriteCurrentDocuments(transaction, userId);
      return result;
    });
  }

  async function storePage(key: RecordKey, filePath: string, pageId?: string): Promise<DocumentRecord> {
    const file = { ownerUserId: key.userId, filePath, ...PAGE_CONVERSION };
    await fileStore.storeFile(file, (transaction, fileId) => attachPage(transaction, key, fileId, pageId));
    if (pageId) await uploadStore.deleteUpload({ userId: key.userId, pageId });
    return getDocument(key);
  }

  return {
    listDocuments,
    getDocument,
    storePage,

    async createDocument(userId, request) {
      const key = await writeDocuments(userId, (transaction) =>
        createRecord(transaction, DOCUMENT_KIND, userId, request),
      );
      return getDocument(key);
    },

    async updateDocument(key, request) {
      await writeDocuments(key.userId, (transaction) =>
        updateRecord(transaction, DOCUMENT_KIND, key, request),
      );
      return getDocument(key);
    },

    async deleteDocument(key) {
      await writeDocuments(key.userId, async (transaction) => {
        const fileIds = (await listPages(transaction, key)).map((page) => page.fileId);
        await deleteRecord(transaction, DOCUMENT_KIND, key);
        await releaseFiles(transaction, fileIds);
      });
      await fileStore.purgeFiles();
      await uploadStore.purgeUploads();
    },

    async completePage(key, pageId) {
      await completeUpload(services, key, pageId, (filePath) => storePage(key, filePath, pageId));
      return getDocument(key);
    },

    async deletePage(key, pageId) {
      await withUserLock(database, key.userId, (transaction) => detachPage(transaction, key, pageId));
      await fileStore.purgeFiles();
      await uploadStore.deleteUpload({ userId: key.userId, pageId });
      return getDocument(key);
    },

    async orderPages(key, pageIds) {
      await withUserLock(database, key.userId, (transaction) =>
        updatePagePositions(transaction, key, pageIds),
      );
      return getDocument(key);
    },
  };
}
