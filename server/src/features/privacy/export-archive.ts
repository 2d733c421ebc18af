import { basename } from 'node:path/posix';
import { buffer } from 'node:stream/consumers';
import type { User } from '@berthbook/domain/schemas/auth';
import type { StoredFile } from '@berthbook/domain/schemas/document';
import type { Message } from '@berthbook/domain/schemas/message';
import { makeZip } from 'client-zip';
import type { Logger } from 'pino';
import { ApiError } from '../../core/api-error';
import { buildFileName, sanitizeFileName } from '../../core/files/attachments';
import type { Services } from '../../core/services';
import { listApplications, listMemberships, listThreads, readMessages } from './export-records';

/** File systems allow 255 bytes in a name, and a code point takes up to 4. */
const MAX_LABEL_CODE_POINTS = 55;

type ArchiveEntry = { name: string; input: string | Buffer } | { name: string; input: AsyncIterable<string> };
type FileReference = Pick<StoredFile, 'url' | 'contentType'>;
/** Schedules `file` for the archive and returns its path there. */
type AddFile = (file: FileReference, directory: string, baseName: string) => string;

/** The ordinal keeps equal labels apart, and rules out names such as `..` and `CON`. */
function buildNumberedName(ordinal: number, label: string): string {
  return `${ordinal} ${Array.from(sanitizeFileName(label)).slice(0, MAX_LABEL_CODE_POINTS).join('')}`;
}

function formatJson(value: unknown): string {
  return JSON.stringify(value, null, 2);
}

async function* formatMessages(
  messages: AsyncIterable<Message>,
  threadOrdinal: number,
  addFile: AddFile,
): AsyncGenerator<string> {
  let separator = '\n';
  yield '[';
  for await (const { attachment, ...message } of messages) {
    const attachmentPath =
      attachment &&
      addFile(
        attachment,
        'attachments',
        `${threadOrdinal}-${buildNumberedName(message.sequence, attachment.fileName)}`,
      );
    yield separator + formatJson({ ...message, attachment: attachmentPath });
    separator = ',\n';
  }
  yield '\n]';
}

/** A record refers to each of its files by the file's path in the archive. */
async function* generateRecordEntries(
  { database, recordReader }: Services,
  user: User,
  addFile: AddFile,
): AsyncGenerator<ArchiveEntry> {
  const { photoUrl, ...profile } = await recordReader.getProfile(user.id);
  const photo = photoUrl && addFile({ url: photoUrl, contentType: 'image/jpeg' }, 'profile', 'Photo');
  const documents = (await recordReader.listDocuments(user.id)).map(
    ({ imageUrl, pages, ...fields }, documentIndex) => ({
      ...fields,
      pages: pages.map((page, pageIndex) =>
        addFile(
          page,
          'documents',
          `${buildNumberedName(documentIndex + 1, fields.title)} - page ${pageIndex + 1}`,
        ),
      ),
    }),
  );
  const recordsByName = {
    account: user,
    profile: { ...profile, photo },
    documents,
    assignments: await recordReader.listAssignments(user.id),
    memberships: await listMemberships(database, user.id),
    applications: await listApplications(database, user.id),
  };
  for (const [name, records] of Object.entries(recordsByName)) {
    yield { name: `${name}.json`, input: formatJson(records) };
  }

  for (const [index, thread] of (await listThreads(database, user.id)).entries()) {
    yield {
      name: `messages/${buildNumberedName(index + 1, thread.accountName)}.json`,
      input: formatMessages(readMessages(database, thread), index + 1, addFile),
    };
  }
}

async function* generateEntries(services: Services, user: User): AsyncGenerator<ArchiveEntry> {
  const fileIdsByPath = new Map<string, string>();
  yield* generateRecordEntries(services, user, ({ url, contentType }, directory, baseName) => {
    const path = `${directory}/${buildFileName(baseName, contentType)}`;
    fileIdsByPath.set(path, basename(url));
    return path;
  });

  for (const [name, fileId] of fileIdsByPath) {
    // Buffering one file means that a slow or abandoned download holds no storage stream open.
    yield { name, input: await buffer(await services.fileStore.readFile(fileId, 'content')) };
  }
}

/** The response has already begun, so the app's error handler never sees these failures. */
async function* logFailure(
  logger: Logger,
  entries: AsyncGenerator<ArchiveEntry>,
): AsyncGenerator<ArchiveEntry> {
  try {
    yield* entries;
  } catch (error) {
    logger.error({ err: error }, 'Exporting data failed');
    // The HTTP adapter prints a stream's error unfiltered, and a query error holds its bound values.
    throw new ApiError('internal_error');
  }
}

/** Entries are produced as the consumer reads, so memory use does not grow with the archive. */
export function createArchiveStream(services: Services, user: User): ReadableStream<Uint8Array> {
  return makeZip(logFailure(services.logger, generateEntries(services, user)));
}
