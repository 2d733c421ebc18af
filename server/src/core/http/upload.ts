import { createWriteStream } from 'node:fs';
import type { IncomingMessage } from 'node:http';
import { finished, pipeline } from 'node:stream/promises';
import { LIMITS } from '@berthbook/domain/limits';
import busboy, { type Busboy } from 'busboy';
import { ApiError } from '../api-error';
import { withTemporaryFile } from '../files/temporary-files';

const MULTIPART_ENVELOPE_BYTES = 64 * 1024;
const PARSER_LIMITS = { files: 1, fields: 16, fieldSize: 1024 };

export interface UploadLimit {
  maxBytes: number;
  createError: () => ApiError;
}

const FILE_LIMIT: UploadLimit = {
  maxBytes: LIMITS.fileBytes,
  createError: () => new ApiError('file_too_large'),
};

interface Upload {
  filePath: string;
  fields: Record<string, string>;
}

function createParser({ headers }: IncomingMessage, maxBytes: number): Busboy {
  try {
    // busboy emits `limit` when a file reaches `fileSize`, not when it exceeds it.
    return busboy({ headers, limits: { ...PARSER_LIMITS, fileSize: maxBytes + 1 } });
  } catch {
    throw new ApiError('malformed_request');
  }
}

function receiveUpload(request: IncomingMessage, filePath: string, limit: UploadLimit): Promise<Upload> {
  const parser = createParser(request, limit.maxBytes);
  const fields: Upload['fields'] = {};
  let fileWrite: Promise<void> | undefined;

  return new Promise<Upload>((resolve, reject) => {
    const rejectAsMalformed = (): void => reject(new ApiError('malformed_request'));
    parser.on('error', rejectAsMalformed);
    parser.on('field', (name, value) => (fields[name] = value));
    parser.on('filesLimit', rejectAsMalformed);
    parser.on('file', (_name, fileStream) => {
      fileStream.on('limit', () => reject(limit.createError()));
      fileWrite = pipeline(fileStream, createWriteStream(filePath)).catch(reject);
    });
    parser.on('finish', () => {
      if (fileWrite) void fileWrite.then(() => resolve({ filePath, fields }));
      else reject(new ApiError('file_missing'));
    });

    // `pipeline` would destroy the socket on failure, before the error response is sent.
    request.pipe(parser);
    finished(request).catch(rejectAsMalformed);
  }).finally(() => {
    request.unpipe(parser);
    parser.destroy();
  });
}

/** Streams the request's one file to a temporary path, which exists until `handleUpload` settles. */
export async function withUpload<Result>(
  request: IncomingMessage,
  handleUpload: (upload: Upload) => Promise<Result>,
  limit: UploadLimit = FILE_LIMIT,
): Promise<Result> {
  const maxRequestBytes = limit.maxBytes + MULTIPART_ENVELOPE_BYTES;
  if (Number(request.headers['content-length']) > maxRequestBytes) throw limit.createError();
  return withTemporaryFile(async (filePath) => handleUpload(await receiveUpload(request, filePath, limit)));
}
