import { and, eq, isNull, or, sql } from 'drizzle-orm';
import { canReadFile, type Viewer } from '../../core/access';
import { ApiError } from '../../core/api-error';
import { IS_AVAILABLE_ATTACHMENT } from '../../core/files/attachments';
import type { FileVariant } from '../../core/files/file-store';
import { recordOpening } from '../../core/hiring/record-openings';
import type { Services } from '../../core/services';
import { documentPages, files } from '../../db/schema';

interface ReadableFile {
  contentType: string;
  openStream: () => Promise<ReadableStream<Uint8Array>>;
}

interface FileOperations {
  getFile: (viewer: Viewer, fileId: string, variant: FileVariant) => Promise<ReadableFile>;
}

export function createFileOperations({ database, fileStore }: Services): FileOperations {
  const fileQuery = database.query.files
    .findFirst({
      where: and(eq(files.id, sql.placeholder('fileId')), or(isNull(files.purgeAt), IS_AVAILABLE_ATTACHMENT)),
    })
    .prepare('get_file');

  return {
    async getFile(viewer, fileId, variant) {
      const file = await fileQuery.execute({ fileId });
      if (!file || !(await canReadFile(database, viewer, file))) throw new ApiError('not_found');
      if ('staff' in viewer && file.ownerUserId) {
        const isScan = (await database.$count(documentPages, eq(documentPages.fileId, fileId))) > 0;
        const membershipKey = { accountId: viewer.staff.account.id, userId: file.ownerUserId };
        if (isScan) await recordOpening(database, membershipKey, 'scans');
      }
      return {
        contentType: variant === 'thumbnail' ? 'image/jpeg' : file.contentType,
        openStream: () => fileStore.readFile(fileId, variant),
      };
    },
  };
}
