import { randomUUID } from 'node:crypto';
import { LIMITS } from '@berthbook/domain/limits';
import { applyPageOrder } from '@berthbook/domain/rules/page-order';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { ApiError } from '../../core/api-error';
import { releaseFiles } from '../../core/files/file-store';
import {
  hasTombstone,
  insertTombstone,
  requireRecord,
  type RecordKey,
} from '../../core/records/owned-records';
import type { Transaction } from '../../db/database';
import { documentPages, documents } from '../../db/schema';

type Page = typeof documentPages.$inferSelect;

export function listPages(transaction: Transaction, { userId, id }: RecordKey): Promise<Page[]> {
  return transaction
    .select(getTableColumns(documentPages))
    .from(documentPages)
    .innerJoin(documents, eq(documents.id, documentPages.documentId))
    .where(and(eq(documents.id, id), eq(documents.userId, userId)))
    .orderBy(documentPages.position);
}

async function deletePage(transaction: Transaction, userId: string, page: Page): Promise<void> {
  await transaction.delete(documentPages).where(eq(documentPages.fileId, page.fileId));
  await insertTombstone(transaction, { userId, id: page.id });
  await releaseFiles(transaction, [page.fileId]);
}

/** A page that has not arrived gets a tombstone too, so its delayed upload is discarded. */
export async function detachPage(
  transaction: Transaction,
  documentKey: RecordKey,
  pageId: string,
): Promise<void> {
  const { userId } = await requireRecord(transaction, documents, documentKey);
  const page = (await listPages(transaction, documentKey)).find(({ id }) => id === pageId);
  if (page) await deletePage(transaction, userId, page);
  else await insertTombstone(transaction, { userId, id: pageId });
}

export async function updatePagePositions(
  transaction: Transaction,
  documentKey: RecordKey,
  pageIds: string[],
): Promise<void> {
  await requireRecord(transaction, documents, documentKey);
  const orderedPages = applyPageOrder(await listPages(transaction, documentKey), pageIds);
  const orderedIds = sql.param(orderedPages.map(({ id }) => id));
  await transaction
    .update(documentPages)
    .set({ position: sql`array_position(${orderedIds}::uuid[], ${documentPages.id}) - 1` })
    .where(eq(documentPages.documentId, documentKey.id));
}

/** Appends a page under `pageId`, or replaces the first page without one. Returns false for a replay. */
export async function attachPage(
  transaction: Transaction,
  documentKey: RecordKey,
  fileId: string,
  pageId?: string,
): Promise<boolean> {
  const { id: documentId, userId } = await requireRecord(transaction, documents, documentKey);
  const pages = await listPages(transaction, documentKey);
  const id = pageId ?? randomUUID();
  if (pages.some((page) => page.id === id) || (await hasTombstone(transaction, { userId, id }))) return false;

  const replacedPage = pageId === undefined ? pages[0] : undefined;
  if (replacedPage) await deletePage(transaction, userId, replacedPage);
  else if (pages.length >= LIMITS.pagesPerDocument) throw new ApiError('page_limit');

  const lastPosition = pages.at(-1)?.position ?? -1;
  const position = replacedPage?.position ?? lastPosition + 1;
  await transaction.insert(documentPages).values({ documentId, id, fileId, position });
  return true;
}
