import { open } from 'node:fs/promises';
import { basename } from 'node:path/posix';
import { Readable } from 'node:stream';
import { toIsoDate } from '@berthbook/domain/dates/iso-date';
import { LIMITS } from '@berthbook/domain/limits';
import type { User } from '@berthbook/domain/schemas/auth';
import type { Company } from '@berthbook/domain/schemas/company';
import type { DocumentRecord } from '@berthbook/domain/schemas/document';
import { and, eq } from 'drizzle-orm';
import pLimit from 'p-limit';
import { canReadRecord } from '../../core/access';
import { ApiError } from '../../core/api-error';
import { withTemporaryFile } from '../../core/files/temporary-files';
import { recordOpening } from '../../core/hiring/record-openings';
import type { Services } from '../../core/services';
import { memberships, users } from '../../db/schema';
import type { Scan } from './pack/scan-pages';
import type { PackTask } from './pack/write-pack';
import { MAX_CONCURRENT_PACKS, renderCvInWorker, writePackInWorker } from './printout-pool';

export interface Printout {
  /** The file name without its extension. Holds user input. */
  baseName: string;
  byteSize: number;
  body: Uint8Array<ArrayBuffer> | ReadableStream;
}

interface PrintoutOperations {
  createCv: (seafarer: Pick<User, 'id' | 'email'>) => Promise<Printout>;
  createMemberCv: (company: Company, userId: string) => Promise<Printout>;
  /** Keeps the order of `documentIds`. Aborting `signal` closes the body. */
  createPack: (userId: string, documentIds: string[], signal: AbortSignal) => Promise<Printout>;
}

function selectDocuments(documents: DocumentRecord[], documentIds: string[]): DocumentRecord[] {
  return [...new Set(documentIds)].map((documentId) => {
    const document = documents.find(({ id }) => id === documentId);
    if (!document) throw new ApiError('not_found');
    return document;
  });
}

export function createPrintoutOperations({
  database,
  fileStore,
  recordReader,
}: Services): PrintoutOperations {
  const limitConcurrency = pLimit(MAX_CONCURRENT_PACKS);

  async function readStoredFile(fileUrl: string): Promise<Uint8Array<ArrayBuffer>> {
    const stream = await fileStore.readFile(basename(fileUrl), 'content');
    return new Uint8Array(await new Response(stream).arrayBuffer());
  }

  async function createCv({ id, email }: Pick<User, 'id' | 'email'>): Promise<Printout> {
    const [profile, documents, assignments] = await Promise.all([
      recordReader.getProfile(id),
      recordReader.listDocuments(id),
      recordReader.listAssignments(id),
    ]);
    const photo = profile.photoUrl ? await readStoredFile(profile.photoUrl) : null;
    const body = await renderCvInWorker({
      email,
      profile,
      documents,
      assignments,
      photo,
      today: toIsoDate(new Date()),
    });
    return { baseName: `CV - ${profile.fullName}`, byteSize: body.byteLength, body };
  }

  async function writePackFile(
    fullName: string,
    documents: DocumentRecord[],
    outputPath: string,
  ): Promise<void> {
    const entries: PackTask['entries'] = [];
    for (const document of documents) {
      const scans: Scan[] = [];
      for (const { contentType, url } of document.pages) {
        scans.push({ contentType, bytes: await readStoredFile(url) });
      }
      entries.push({ document, scans });
    }
    const errorCode = await writePackInWorker({
      fullName,
      entries,
      outputPath,
      today: toIsoDate(new Date()),
    });
    if (errorCode) throw new ApiError(errorCode);
  }

  return {
    createCv,

    async createMemberCv(company, userId) {
      const [member] = await database
        .select({ id: users.id, email: users.email })
        .from(memberships)
        .innerJoin(users, eq(users.id, memberships.userId))
        .where(and(eq(memberships.userId, userId), canReadRecord(company.id)));
      if (!member) throw new ApiError('not_found');
      await recordOpening(database, { accountId: company.id, userId }, 'record');
      return createCv(member);
    },

    async createPack(userId, documentIds, signal) {
      const documents = selectDocuments(await recordReader.listDocuments(userId), documentIds);
      const scanBytes = documents.flatMap(({ pages }) => pages).reduce((sum, page) => sum + page.byteSize, 0);
      if (scanBytes > LIMITS.documentPackBytes) throw new ApiError('pack_too_large');
      const { fullName } = await recordReader.getProfile(userId);

      // The pack is streamed from an unlinked file, so a slow download holds no memory and leaves nothing behind.
      return withTemporaryFile(async (outputPath) => {
        await limitConcurrency(() => writePackFile(fullName, documents, outputPath));
        const file = await open(outputPath);
        const { size } = await file.stat();
        const stream = Readable.toWeb(file.createReadStream()) as ReadableStream<Uint8Array>;
        return {
          baseName: `Documents - ${fullName}`,
          byteSize: size,
          body: stream.pipeThrough(new TransformStream(), { signal }),
        };
      });
    },
  };
}
