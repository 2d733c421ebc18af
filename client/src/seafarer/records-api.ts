import type { Assignment, AssignmentCreate, AssignmentUpdate } from '@berthbook/domain/schemas/assignment';
import type { DocumentCreate, DocumentRecord, DocumentUpdate } from '@berthbook/domain/schemas/document';
import type { ListPage } from '@berthbook/domain/schemas/http';
import type { Profile, ProfileUpdate } from '@berthbook/domain/schemas/profile';
import type { DownloadedFile, HttpClient, TransferOptions } from '../http-client';
import { buildUploadForm, type UploadSource } from '../upload-form';

export interface PageUpload {
  documentId: string;
  /** Without it, the file replaces the first page. */
  pageId?: string;
  file: UploadSource;
}

export interface RecordsApi {
  getProfile: () => Promise<Profile>;
  updateProfile: (update: ProfileUpdate) => Promise<Profile>;
  uploadPhoto: (file: UploadSource) => Promise<Profile>;
  deletePhoto: () => Promise<Profile>;

  listDocuments: () => Promise<ListPage<DocumentRecord>>;
  createDocument: (document: DocumentCreate) => Promise<DocumentRecord>;
  updateDocument: (id: string, update: DocumentUpdate) => Promise<DocumentRecord>;
  deleteDocument: (id: string) => Promise<void>;
  uploadPage: (upload: PageUpload, options?: TransferOptions) => Promise<DocumentRecord>;
  downloadFile: (url: string, options?: TransferOptions) => Promise<DownloadedFile>;

  listAssignments: () => Promise<ListPage<Assignment>>;
  createAssignment: (assignment: AssignmentCreate) => Promise<Assignment>;
  updateAssignment: (id: string, update: AssignmentUpdate) => Promise<Assignment>;
  deleteAssignment: (id: string) => Promise<void>;
}

export function createRecordsApi({ requestJson, requestFile }: HttpClient): RecordsApi {
  return {
    getProfile: () => requestJson('GET', '/profile'),
    updateProfile: (body) => requestJson('PUT', '/profile', { body }),
    uploadPhoto: (file) => requestJson('POST', '/profile/photo', { body: buildUploadForm(file) }),
    deletePhoto: () => requestJson('DELETE', '/profile/photo'),

    listDocuments: () => requestJson('GET', '/documents'),
    createDocument: (body) => requestJson('POST', '/documents', { body }),
    updateDocument: (id, body) => requestJson('PUT', `/documents/${id}`, { body }),
    deleteDocument: (id) => requestJson('DELETE', `/documents/${id}`),
    uploadPage: ({ documentId, file, ...fields }, options) =>
      requestJson('POST', `/documents/${documentId}/image`, {
        ...options,
        body: buildUploadForm(file, fields),
      }),
    downloadFile: (url, options) => requestFile('GET', url, options),

    listAssignments: () => requestJson('GET', '/assignments'),
    createAssignment: (body) => requestJson('POST', '/assignments', { body }),
    updateAssignment: (id, body) => requestJson('PUT', `/assignments/${id}`, { body }),
    deleteAssignment: (id) => requestJson('DELETE', `/assignments/${id}`),
  };
}
