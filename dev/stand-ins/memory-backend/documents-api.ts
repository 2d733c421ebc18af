import type { DownloadedFile } from '@berthbook/client/http-client';
import type { PageUpload, RecordsApi } from '@berthbook/client/seafarer/records-api';
import type { UploadSource } from '@berthbook/client/upload-form';
import { LIMITS } from '@berthbook/domain/limits';
import { applyPageOrder } from '@berthbook/domain/rules/page-order';
import {
  documentFieldsSchema,
  type DocumentRecord,
  type StoredFile,
} from '@berthbook/domain/schemas/document';
import { createApiError } from './api-errors';
import type { BackendPlatform } from './backend-platform';
import { createRecordTable } from './record-table';

type DocumentsApi = Pick<
  RecordsApi,
  | 'listDocuments'
  | 'createDocument'
  | 'updateDocument'
  | 'deleteDocument'
  | 'uploadPage'
  | 'resumePageUpload'
  | 'deletePage'
  | 'orderPages'
  | 'downloadFile'
>;
type UploadedFile = DownloadedFile & Pick<StoredFile, 'contentType'>;

export function createDocumentsApi(
  userId: string,
  { generateId, readLocalFile }: BackendPlatform,
): DocumentsApi {
  const serverFields: Pick<DocumentRecord, 'userId' | 'imageUrl' | 'pages'> = {
    userId,
    imageUrl: null,
    pages: [],
  };
  const documents = createRecordTable({ fieldsSchema: documentFieldsSchema, serverFields, generateId });
  const filesByUrl = new Map<string, DownloadedFile>();
  const deletedPageIds = new Set<string>();

  async function readUpload(file: UploadSource): Promise<UploadedFile> {
    const bytes = 'uri' in file ? await readLocalFile(file.uri) : new Uint8Array(await file.arrayBuffer());
    if (bytes.length > LIMITS.fileBytes) throw createApiError(413, 'file_too_large');
    return { bytes, contentType: file.type === 'application/pdf' ? file.type : 'image/jpeg' };
  }

  /** Stores the bytes without decoding them, so a file is its own thumbnail. */
  function storeFile(pageId: string, file: UploadedFile): StoredFile {
    const url = `/api/files/${generateId()}`;
    filesByUrl.set(url, file);
    return { id: pageId, url, thumbnailUrl: url, contentType: file.contentType, byteSize: file.bytes.length };
  }

  /** A page of `document` that `pages` omits is deleted permanently. */
  function replacePages(document: DocumentRecord, pages: StoredFile[]): DocumentRecord {
    for (const { id, url } of document.pages.filter((page) => !pages.includes(page))) {
      deletedPageIds.add(id);
      filesByUrl.delete(url);
    }
    return documents.storeRecord({ ...document, pages, imageUrl: pages[0]?.url ?? null });
  }

  async function uploadPage({ documentId, pageId, file }: PageUpload): Promise<DocumentRecord> {
    const uploadedFile = await readUpload(file);
    const document = documents.getRecord(documentId);
    const { pages } = document;
    if (!pageId) return replacePages(document, [storeFile(generateId(), uploadedFile), ...pages.slice(1)]);
    if (deletedPageIds.has(pageId) || pages.some(({ id }) => id === pageId)) return document;
    if (pages.length >= LIMITS.pagesPerDocument) throw createApiError(409, 'page_limit');
    return replacePages(document, [...pages, storeFile(pageId, uploadedFile)]);
  }

  return {
    listDocuments: documents.listRecords,
    createDocument: documents.createRecord,
    updateDocument: documents.updateRecord,
    deleteDocument: documents.deleteRecord,
    uploadPage,
    // An in-process transfer cannot be interrupted or corrupted, so `sha256` is not checked.
    resumePageUpload: uploadPage,

    async deletePage(documentId, pageId) {
      const document = documents.getRecord(documentId);
      const remainingPages = document.pages.filter(({ id }) => id !== pageId);
      deletedPageIds.add(pageId);
      return replacePages(document, remainingPages);
    },

    async orderPages(documentId, pageIds) {
      const document = documents.getRecord(documentId);
      return replacePages(document, applyPageOrder(document.pages, pageIds));
    },

    async downloadFile(url) {
      const file = filesByUrl.get(url);
      if (!file) throw createApiError(404, 'not_found');
      return file;
    },
  };
}
