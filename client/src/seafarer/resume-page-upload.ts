import type { DocumentRecord } from '@berthbook/domain/schemas/document';
import { createOfflineError, hasErrorCode } from '../api-error';
import type { HttpClient, TransferOptions } from '../http-client';
import type { ResumableFile } from '../resumable-upload';

const COMPLETION_ATTEMPTS = 2;

export async function resumePageUpload(
  httpClient: HttpClient,
  upload: ResumableFile,
  options: TransferOptions = {},
): Promise<DocumentRecord> {
  const completionPath = `/documents/${upload.documentId}/pages/${upload.pageId}/complete`;
  const completePage = (): Promise<DocumentRecord> =>
    httpClient.requestJson('POST', completionPath, { signal: options.signal });

  // An earlier attempt may have delivered every byte and lost only its response.
  try {
    return await completePage();
  } catch (error) {
    if (!hasErrorCode(error, 'upload_incomplete')) throw error;
  }

  // Keeps tus out of the login bundle. In a browser, the import is a network request.
  const { sendRemainingBytes } = await import('../resumable-upload').catch(() =>
    Promise.reject(createOfflineError()),
  );
  await sendRemainingBytes(httpClient, upload, options);

  for (let attempt = 0; attempt < COMPLETION_ATTEMPTS; attempt++) {
    try {
      return await completePage();
    } catch (error) {
      // `upload_incomplete` here means that a rejection dropped the parts and its response was lost.
      if (!hasErrorCode(error, 'offline', 'upload_incomplete')) throw error;
    }
  }
  throw createOfflineError();
}
