import type { DeletionRequest, ExportLink } from '@berthbook/domain/schemas/account';
import type { User } from '@berthbook/domain/schemas/auth';
import type { HttpClient } from '../http-client';

export interface PrivacyApi {
  getUser: () => Promise<User>;
  requestDeletion: (request: DeletionRequest) => Promise<User>;
  /** A link lets the browser stream an archive that would not fit in the app's memory. */
  createExportLink: () => Promise<ExportLink>;
}

export function createPrivacyApi({ requestJson }: HttpClient): PrivacyApi {
  return {
    getUser: () => requestJson('GET', '/me'),
    requestDeletion: (body) => requestJson('POST', '/me/deletion-request', { body }),
    createExportLink: () => requestJson('POST', '/me/export-link'),
  };
}
