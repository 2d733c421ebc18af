import type { IncomingMessage } from 'node:http';
import { ReadableStream } from 'node:stream/web';
import { LIMITS } from '@berthbook/domain/limits';
import { uploadMetadataSchema } from '@berthbook/domain/schemas/document';
import { idField } from '@berthbook/domain/schemas/fields';
import { MemoryLocker, Server } from '@tus/server';
import { ApiError, parseInput, type ApiErrorCode } from '../../core/api-error';
import type { UploadStore } from '../../core/files/upload-store';
import { TusDataStore } from './tus-data-store';

/** How long a half-open request keeps its lock once another request asks for it. */
const LOCK_DRAIN_TIMEOUT_MS = 2_000;
const CODE_BY_TUS_STATUS: Record<number, ApiErrorCode> = {
  404: 'not_found',
  409: 'upload_offset_conflict',
  413: 'file_too_large',
  500: 'internal_error',
};

type TusHandler = (userId: string, request: Request, incoming: IncomingMessage) => Promise<Response>;

function throwApiError(error: Error | { status_code: number }): never {
  if (!('status_code' in error)) throw error;
  throw new ApiError(CODE_BY_TUS_STATUS[error.status_code] ?? 'malformed_request');
}

/** Ends normally on a disconnect, because a stream error would discard the bytes buffered downstream. */
async function* readUntilDisconnect(incoming: IncomingMessage): AsyncGenerator<Buffer> {
  try {
    yield* incoming.iterator({ destroyOnReturn: false });
  } catch {
    for (let chunk = incoming.read(); chunk !== null; chunk = incoming.read()) yield chunk;
  }
}

export function createTusHandler(uploadStore: UploadStore): TusHandler {
  // The lock only lets an interrupted request store its last bytes before its successor reads the offset.
  // Across processes, `appendPart` keeps an upload consistent.
  const locker = new MemoryLocker();

  return async (userId, { url, method, headers }, incoming) => {
    const tusServer = new Server({
      path: '/api/uploads',
      relativeLocation: true,
      allowedOrigins: [],
      maxSize: LIMITS.fileBytes,
      datastore: new TusDataStore(uploadStore, userId),
      locker: { newLock: (pageId) => locker.newLock(`${userId}/${pageId}`) },
      lockDrainTimeout: LOCK_DRAIN_TIMEOUT_MS,
      namingFunction: (_request, metadata = {}) => parseInput(uploadMetadataSchema, metadata).pageId,
      getFileIdFromRequest: (_request, lastPathSegment) => idField.safeParse(lastPathSegment).data,
      onResponseError: (_request, error) => throwApiError(error),
    });
    const body = method === 'PATCH' ? ReadableStream.from(readUntilDisconnect(incoming)) : null;
    const requestInit = { method, headers, body: body as RequestInit['body'], duplex: 'half' as const };
    const response = await tusServer.handleWeb(new Request(url, requestInit));
    // Invalid tus headers bypass `onResponseError`.
    if (!response.ok) throwApiError({ status_code: response.status });
    return response;
  };
}
