import type { SeafarerRecord } from '@berthbook/domain/schemas/crew';
import { and, eq, inArray } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { documentChecks } from '../../db/schema';

/** The caller checks that `accountId` may read `documents`. */
export function readDocumentChecks(
  executor: QueryExecutor,
  accountId: string,
  documents: readonly { id: string }[],
): Promise<SeafarerRecord['documentChecks']> {
  const { documentId, checkerName, checkedAt } = documentChecks;
  const documentIds = documents.map(({ id }) => id);
  return executor
    .select({ documentId, checkerName, checkedAt })
    .from(documentChecks)
    .where(and(eq(documentChecks.accountId, accountId), inArray(documentId, documentIds)))
    .orderBy(documentId);
}
