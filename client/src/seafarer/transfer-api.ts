import type { AssignmentFields } from '@berthbook/domain/schemas/assignment';
import type { DateOrder, ImportPreview, ImportResult } from '@berthbook/domain/schemas/assignment-import';
import type { DownloadedFile, HttpClient } from '../http-client';
import { buildUploadForm, type UploadSource } from '../upload-form';

/** Moves a seafarer's records in and out as files. */
export interface TransferApi {
  downloadCv: () => Promise<DownloadedFile>;
  downloadDocumentPack: (documentIds: string[]) => Promise<DownloadedFile>;
  exportAssignments: () => Promise<DownloadedFile>;
  previewImport: (file: UploadSource, dateOrder?: DateOrder) => Promise<ImportPreview>;
  /** Saves all of `rows` or none. */
  importAssignments: (rows: AssignmentFields[]) => Promise<ImportResult>;
}

export function createTransferApi({ requestJson, requestFile }: HttpClient): TransferApi {
  return {
    downloadCv: () => requestFile('GET', '/api/profile/cv'),
    downloadDocumentPack: (documentIds) =>
      requestFile('POST', '/api/documents/pack', { body: { documentIds } }),
    exportAssignments: () => requestFile('GET', '/api/assignments/export'),
    previewImport: (file, dateOrder) =>
      requestJson('POST', '/assignments/import/preview', { body: buildUploadForm(file, { dateOrder }) }),
    importAssignments: (rows) => requestJson('POST', '/assignments/import', { body: { rows } }),
  };
}
