import type { Assignment, AssignmentCreate, AssignmentUpdate } from '@berthbook/domain/schemas/assignment';
import type { DocumentCreate, DocumentRecord, DocumentUpdate } from '@berthbook/domain/schemas/document';
import type { Profile, ProfileUpdate } from '@berthbook/domain/schemas/profile';
import type { DownloadedFile, HttpClient, TransferOptions, VersionedList } from '../http-client';
import { buildUploadForm, type UploadSource } from '../upload-form';
import { resumePageUpload } from './resume-page-upload';

export interface PageUpload {
  documentId: string;
  /** Without it, the file replaces the first page. */
  pageId?: string;
  file: UploadSource;
}

export interface ResumablePageUpload extends Required<PageUpload> {
  byteSize: number;
  /** Lowercase hex. The server refuses the page with `upload_checksum_mismatch` unless its bytes match. */
  sha256: string;
}

export interface RecordsApi {
  getProfile: () => Promise<Profile>;
  updateProfile: (update: ProfileUpdate) => Promise<Profile>;
  uploadPhoto: (file: UploadSource) => Promise<Profile>;
  deletePhoto: () => Promise<Profile>;

  listDocuments: (previousList?: VersionedList<DocumentRecord>) => Promise<VersionedList<DocumentRecord>>;
  createDocument: (document: DocumentCreate) => Promise<DocumentRecord>;
  updateDocument: (id: string, update: DocumentUpdate) => Promise<DocumentRecord>;
  deleteDocument: (id: string) => Promise<void>;
  uploadPage: (upload: PageUpload, options?: TransferOptions) => Promise<DocumentRecord>;
  /** Continues from the bytes of `pageId` that the server already holds. */
  resumePageUpload: (upload: ResumablePageUpload, options?: TransferOptions) => Promise<DocumentRecord>;
  /** Also succeeds for a page that has not arrived, which is then discarded when it does. */
  deletePage: (documentId: string, pageId: string) => Promise<DocumentRecord>;
  /** Unknown ids are ignored, and unlisted pages go last. */
  orderPages: (documentId: string, pageIds: string[]) => Promise<DocumentRecord>;
  downloadFile: (url: string, options?: TransferOptions) => Promise<DownloadedFile>;

  listAssignments: (previousList?: VersionedList<Assignment>) => Promise<VersionedList<Assignment>>;
  createAssignment: (assignment: AssignmentCreate) => Promise<Assignment>;
  updateAssignment: (id: string, update: AssignmentUpdate) => Promise<Assignment>;
  deleteAssignment: (id: string) => Promise<void>;
}

export function createRecordsApi(httpClient: HttpClient): RecordsApi {
  const { requestJson, requestList, requestFile } = httpClient;
  return {
    getProfile: () => requestJson('GET', '/profile'),
    updateProfile: (body) => requestJson('PUT', '/profile', { body }),
    uploadPhoto: (file) => requestJson('POST', '/profile/photo', { body: buildUploadForm(file) }),
    deletePhoto: () => requestJson('DELETE', '/profile/photo'),

    listDocuments: (previousList) => requestList('/documents', previousList),
    createDocument: (body) => requestJson('POST', '/documents', { body }),
    updateDocument: (id, body) => requestJson('PUT', `/documents/${id}`, { body }),
    deleteDocument: (id) => requestJson('DELETE', `/documents/${id}`),
    uploadPage: ({ documentId, file, ...fields }, options) =>
      requestJson('POST', `/documents/${documentId}/image`, {
        ...options,
        body: buildUploadForm(file, fields),
      }),
    resumePageUpload: (upload, options) => resumePageUpload(httpClient, upload, options),
    deletePage: (documentId, pageId) => requestJson('DELETE', `/documents/${documentId}/pages/${pageId}`),
    orderPages: (documentId, pageIds) =>
      requestJson('PUT', `/documents/${documentId}/page-order`, { body: { pageIds } }),
    downloadFile: (url, options) => requestFile('GET', url, options),

    listAssignments: (previousList) => requestList('/assignments', previousList),
    createAssignment: (body) => requestJson('POST', '/assignments', { body }),
    updateAssignment: (id, body) => requestJson('PUT', `/assignments/${id}`, { body }),
    deleteAssignment: (id) => requestJson('DELETE', `/assignments/${id}`),
  };
}
