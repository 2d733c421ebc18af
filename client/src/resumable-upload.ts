import type { UploadMetadata } from '@berthbook/domain/schemas/document';
import {
  defaultOptions,
  Upload,
  type DetailedError,
  type FileSource,
  type HttpRequest,
  type HttpStack,
} from 'tus-js-client';
import { createOfflineError, hasErrorCode } from './api-error';
import type { HttpClient, TransferOptions } from './http-client';
import type { UploadSource } from './upload-form';

const UPLOADS_URL = '/api/uploads';
/** tus restarts this list whenever the offset advances. The second retry covers a stale offset. */
const RETRY_DELAYS_MS = [0, 0];
/**
 * When a reused connection is reset, Chromium resends the whole request with its stale offset, and the
 * server refuses it. A chunk bounds that waste: one unbounded PATCH doubles the traffic on a dropping link.
 */
const CHUNK_BYTES = 48 * 1024;

export interface ResumableFile extends UploadMetadata {
  file: UploadSource;
  byteSize: number;
}

/** Sends tus requests through `HttpClient`, so they share its token, timeout, signals and errors. */
function createHttpStack({ requestHeaders }: HttpClient, signal?: AbortSignal): HttpStack {
  function createRequest(method: string, url: string): HttpRequest {
    const headers: Record<string, string> = {};
    let reportSentBytes: ((sentBytes: number) => void) | undefined;
    return {
      getMethod: () => method,
      getURL: () => url,
      getHeader: (name) => headers[name],
      setHeader: (name, value) => (headers[name] = value),
      setProgressHandler: (handler) => (reportSentBytes = handler),
      getUnderlyingObject: () => null,
      abort: () => Promise.reject(new Error('Abort a resumable upload through its signal')),

      async send(body: Blob | null) {
        const onProgress = (fraction: number): void => reportSentBytes?.(fraction * (body?.size ?? 0));
        const response = await requestHeaders(method, url, headers, { body, signal, onProgress });
        return {
          getStatus: () => response.status,
          getHeader: response.getHeader,
          getBody: () => '',
          getUnderlyingObject: () => response,
        };
      },
    };
  }
  return { createRequest, getName: () => 'HttpClient' };
}

/** The library's reader opens a React Native `{ uri }` as a native blob, but rejects a `Blob` in Node. */
async function openFile(file: UploadSource, chunkSize: number): Promise<FileSource> {
  if ('uri' in file) return defaultOptions.fileReader.openFile(file, chunkSize);
  return {
    size: file.size,
    slice: async (start, end) => ({
      value: file.slice(start, end, 'application/offset+octet-stream'),
      done: end >= file.size,
    }),
    close: () => undefined,
  };
}

function unwrapError(error: Error | DetailedError): Error {
  if (!('causingError' in error)) return error;
  // Without a cause, a response lacked a tus header, which only an intermediary removes.
  if (!error.causingError) return createOfflineError();
  // The upload moved on or was deleted during this request; the next attempt reads its new state.
  const isStalePatch =
    error.originalRequest.getMethod() === 'PATCH' &&
    hasErrorCode(error.causingError, 'upload_offset_conflict', 'not_found');
  return isStalePatch ? createOfflineError() : error.causingError;
}

/** Resolves once the server holds every byte of `file`. */
export function sendRemainingBytes(
  httpClient: HttpClient,
  { file, byteSize, documentId, pageId, sha256 }: ResumableFile,
  { signal, onProgress }: TransferOptions,
): Promise<void> {
  return new Promise((resolve, reject) => {
    // The library's types omit React Native's `{ uri }` source.
    const upload = new Upload(file as Blob, {
      endpoint: UPLOADS_URL,
      uploadUrl: `${UPLOADS_URL}/${pageId}`,
      uploadSize: byteSize,
      chunkSize: CHUNK_BYTES,
      metadata: { documentId, pageId, sha256 },
      storeFingerprintForResuming: false,
      httpStack: createHttpStack(httpClient, signal),
      fileReader: { openFile },
      retryDelays: RETRY_DELAYS_MS,
      onShouldRetry: (error) => hasErrorCode(unwrapError(error), 'offline'),
      onProgress: (sentBytes) => onProgress?.(sentBytes / byteSize),
      onSuccess: () => resolve(),
      onError: (error) => reject(unwrapError(error)),
    });
    upload.start();
  });
}
