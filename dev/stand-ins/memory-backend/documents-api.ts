import type { DownloadedFile } from '@berthbook/client/http-client';
import type { RecordsApi } from '@berthbook/client/seafarer/records-api';
import type { UploadSource } from '@berthbook/client/upload-form';
import { LIMITS } from '@berthbook/domain/limits';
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
  'listDocuments' | 'createDocument' | 'updateDocument' | 'deleteDocument' | 'uploadPage' | 'downloadFile'
>;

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

  /** Stores the bytes without decoding them, so a file is its own thumbnail. */
  async function storeFile(id: string, file: UploadSource): Promise<StoredFile> {
    const bytes = 'uri' in file ? await readLocalFile(file.uri) : new Uint8Array(await file.arrayBuffer());
    if (bytes.length > LIMITS.fileBytes) throw createApiError(413, 'file_too_large');
    const url = `/api/files/${id}`;
    const contentType = file.type === 'application/pdf' ? file.type : 'image/jpeg';
    if (!filesByUrl.has(url)) filesByUrl.set(url, { bytes, contentType });
    return { id, url, thumbnailUrl: url, contentType, byteSize: bytes.length };
  }

  return {
    listDocuments: documents.listRecords,
    createDocument: documents.createRecord,
    updateDocument: documents.updateRecord,
    deleteDocument: documents.deleteRecord,

    async uploadPage({ documentId, pageId, file }) {
      const page = await storeFile(pageId ?? generateId(), file);
      const document = documents.getRecord(documentId);
      if (document.pages.some(({ id }) => id === pageId)) return document;
      const pages = pageId ? [...document.pages, page] : [page, ...document.pages.slice(1)];
      return documents.storeRecord({ ...document, pages, imageUrl: pages[0]?.url ?? null });
    },

    async downloadFile(url) {
      const file = filesByUrl.get(url);
      if (!file) throw createApiError(404, 'not_found');
      return file;
    },
  };
}
