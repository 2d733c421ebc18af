import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { ApiError } from '../../core/api-error';
import { withTemporaryFile } from '../../core/files/temporary-files';
import { hasTombstone, type RecordKey } from '../../core/records/owned-records';
import type { Services } from '../../core/services';

async function assertChecksum(filePath: string, expectedSha256: string): Promise<void> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(filePath)) hash.update(chunk);
  if (hash.digest('hex') !== expectedSha256) throw new ApiError('upload_checksum_mismatch');
}

/**
 * Passes the assembled upload of `pageId` to `storePage`, unless that page is already stored or deleted.
 * The parts are deleted last, so the call can be repeated after a crash at any step.
 */
export async function completeUpload(
  { database, recordReader, uploadStore }: Services,
  documentKey: RecordKey,
  pageId: string,
  storePage: (filePath: string) => Promise<unknown>,
): Promise<void> {
  const { userId } = documentKey;
  const uploadKey = { userId, pageId };

  async function isPagePending(): Promise<boolean> {
    const { pages } = await recordReader.getDocument(documentKey);
    return pages.every(({ id }) => id !== pageId) && !(await hasTombstone(database, { userId, id: pageId }));
  }

  async function storeUpload(): Promise<void> {
    const upload = await uploadStore.findUpload(uploadKey);
    if (upload?.documentId !== documentKey.id || upload.receivedBytes < upload.byteSize) {
      throw new ApiError('upload_incomplete');
    }
    await withTemporaryFile(async (filePath) => {
      await writeFile(filePath, uploadStore.readBytes(upload.id));
      await assertChecksum(filePath, upload.sha256);
      await storePage(filePath);
    });
  }

  if (!(await isPagePending())) return uploadStore.deleteUpload(uploadKey);
  try {
    await storeUpload();
  } catch (error) {
    const isContentRejected = error instanceof ApiError && error.status === 422;
    if (isContentRejected) await uploadStore.deleteUpload(uploadKey);
    // A concurrent call may have stored the page and deleted the parts that this call was reading.
    if (await isPagePending()) throw error;
  }
}
