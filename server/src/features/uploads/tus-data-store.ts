import { uploadMetadataSchema } from '@berthbook/domain/schemas/document';
import { DataStore, Upload } from '@tus/server';
import { ApiError, parseInput } from '../../core/api-error';
import type { UploadRow, UploadStore } from '../../core/files/upload-store';

/** Bounds the memory of a request, and the bytes that a killed process loses. */
const PART_BYTES = 128 * 1024;

async function* groupIntoParts(stream: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    chunks.push(chunk);
    byteCount += chunk.byteLength;
    if (byteCount < PART_BYTES) continue;
    yield Buffer.concat(chunks);
    chunks = [];
    byteCount = 0;
  }
  if (byteCount > 0) yield Buffer.concat(chunks);
}

/** Presents one user's uploads to the tus server. A tus upload id is a `pageId`. */
export class TusDataStore extends DataStore {
  override extensions = ['creation'];
  private readonly uploadStore: UploadStore;
  private readonly userId: string;

  constructor(uploadStore: UploadStore, userId: string) {
    super();
    this.uploadStore = uploadStore;
    this.userId = userId;
  }

  override async create(upload: Upload): Promise<Upload> {
    if (!upload.size) throw new ApiError('file_missing');
    const metadata = parseInput(uploadMetadataSchema, upload.metadata);
    await this.uploadStore.createUpload({ ...metadata, userId: this.userId, byteSize: upload.size });
    return upload;
  }

  override async getUpload(pageId: string): Promise<Upload> {
    const { byteSize, receivedBytes, documentId, sha256 } = await this.requireUpload(pageId);
    const metadata = { documentId, pageId, sha256 };
    return new Upload({ id: pageId, size: byteSize, offset: receivedBytes, metadata });
  }

  override async write(stream: AsyncIterable<Buffer>, pageId: string, startOffset: number): Promise<number> {
    const upload = await this.requireUpload(pageId);
    let offset = startOffset;
    for await (const part of groupIntoParts(stream)) {
      await this.uploadStore.appendPart(upload.id, offset, part);
      offset += part.byteLength;
    }
    return offset;
  }

  private async requireUpload(pageId: string): Promise<UploadRow> {
    const upload = await this.uploadStore.findUpload({ userId: this.userId, pageId });
    if (!upload) throw new ApiError('not_found');
    return upload;
  }
}
