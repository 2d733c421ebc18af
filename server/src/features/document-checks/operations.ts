import { isDeepStrictEqual } from 'node:util';
import type { Company, StaffSession } from '@berthbook/domain/schemas/company';
import type { DocumentVersion } from '@berthbook/domain/schemas/crew';
import { and, eq } from 'drizzle-orm';
import { canReadRecord } from '../../core/access';
import { ApiError } from '../../core/api-error';
import { withUserLock } from '../../core/records/user-lock';
import type { Services } from '../../core/services';
import type { Transaction } from '../../db/database';
import { documentChecks, documentPages, documents, memberships } from '../../db/schema';

interface DocumentCheckOperations {
  /** Keeps an existing mark, with its checker and time. */
  checkDocument: (checker: StaffSession, documentId: string, version: DocumentVersion) => Promise<void>;
  uncheckDocument: (company: Company, documentId: string) => Promise<void>;
}

async function assertCurrentVersion(
  transaction: Transaction,
  documentId: string,
  version: DocumentVersion,
): Promise<void> {
  const document = await transaction.query.documents.findFirst({
    where: eq(documents.id, documentId),
    with: { pages: { orderBy: documentPages.position } },
  });
  if (!document) throw new ApiError('not_found');
  const pageIds = document.pages.map(({ id }) => id);
  const hasSameFields = Date.parse(document.updatedAt) === Date.parse(version.updatedAt);
  if (!hasSameFields || !isDeepStrictEqual(pageIds, version.pageIds)) throw new ApiError('stale_update');
}

export function createDocumentCheckOperations({ database }: Services): DocumentCheckOperations {
  async function requireReadableDocument(company: Company, documentId: string): Promise<{ userId: string }> {
    const [document] = await database
      .select({ userId: documents.userId })
      .from(documents)
      .innerJoin(memberships, eq(memberships.userId, documents.userId))
      .where(and(eq(documents.id, documentId), canReadRecord(company.id)));
    if (!document) throw new ApiError('not_found');
    return document;
  }

  return {
    async checkDocument({ account, user }, documentId, version) {
      const { userId } = await requireReadableDocument(account, documentId);
      await withUserLock(database, userId, async (transaction) => {
        await assertCurrentVersion(transaction, documentId, version);
        await transaction
          .insert(documentChecks)
          .values({ documentId, accountId: account.id, checkerName: user.fullName })
          .onConflictDoNothing();
      });
    },

    async uncheckDocument(company, documentId) {
      await requireReadableDocument(company, documentId);
      await database
        .delete(documentChecks)
        .where(and(eq(documentChecks.documentId, documentId), eq(documentChecks.accountId, company.id)));
    },
  };
}
