import { createWriteStream } from 'node:fs';
import type { IncomingMessage } from 'node:http';
import { finished, pipeline } from 'node:stream/promises';
import { LIMITS } from '@berthbook/domain/limits';
import busboy, { type Busboy } from 'busboy';
import { ApiError } from '../api-error';
import { withTemporaryFile } from '../files/temporary-files';

const MULTIPART_ENVELOPE_BYTES = 64 * 1024;
const MAX_REQUEST_BYTES = LIMITS.fileBytes + MULTIPART_ENVELOPE_BYTES;
// busboy emits `limit` when a file reaches `fileSize`, not when it exceeds it.
const PARSER_LIMITS = { files: 1, fileSize: LIMITS.fileBytes + 1, fields: 16, fieldSize: 1024 };

interface Upload {
  filePath: string;
  fields: Record<string, string>;
}

function createParser({ headers }: IncomingMessage): Busboy {
  try {
    return busboy({ headers, limits: PARSER_LIMITS });
  } catch {
    throw new ApiError('malformed_request');
  }
}

function receiveUpload(request: IncomingMessage, filePath: string): Promise<Upload> {
  const parser = createParser(request);
  const fields: Upload['fields'] = {};
  let fileWrite: Promise<void> | undefined;

  return new Promise<Upload>((resolve, reject) => {
    const rejectAsMalformed = (): void => reject(new ApiError('malformed_request'));
    parser.on('error', rejectAsMalformed);
    parser.on('field', (name, value) => (fields[name] = value));
    parser.on('filesLimit', rejectAsMalformed);
    parser.on('file', (_name, fileStream) => {
      fileStream.on('limit', () => reject(new ApiError('file_too_large')));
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
): Promise<Result> {
  if (Number(request.headers['content-length']) > MAX_REQUEST_BYTES) throw new ApiError('file_too_large');
  return withTemporaryFile(async (filePath) => handleUpload(await receiveUpload(request, filePath)));
}
