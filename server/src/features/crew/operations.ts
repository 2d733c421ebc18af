import { toIsoDate } from '@berthbook/domain/dates/iso-date';
import { computeSeaTime } from '@berthbook/domain/rules/sea-time';
import type { Company } from '@berthbook/domain/schemas/company';
import type { SeafarerRecord } from '@berthbook/domain/schemas/crew';
import { and, eq } from 'drizzle-orm';
import { canReadRecord } from '../../core/access';
import { ApiError } from '../../core/api-error';
import { readDocumentChecks } from '../../core/hiring/document-checks';
import { recordOpening } from '../../core/hiring/record-openings';
import type { Services } from '../../core/services';
import { memberships, users } from '../../db/schema';

interface CrewOperations {
  getSeafarer: (company: Company, userId: string) => Promise<SeafarerRecord>;
}

export function createCrewOperations({ database, recordReader }: Services): CrewOperations {
  return {
    async getSeafarer(company, userId) {
      const [member] = await database
        .select({ membershipId: memberships.id, email: users.email })
        .from(memberships)
        .innerJoin(users, eq(users.id, memberships.userId))
        .where(and(eq(memberships.userId, userId), canReadRecord(company.id)));
      if (!member) throw new ApiError('not_found');

      const [profile, documents, assignments] = await Promise.all([
        recordReader.getProfile(userId),
        recordReader.listDocuments(userId),
        recordReader.listAssignments(userId),
        recordOpening(database, { accountId: company.id, userId }, 'record'),
      ]);
      const documentChecks = await readDocumentChecks(database, company.id, documents);
      const seaTime = computeSeaTime(assignments, toIsoDate(new Date()));
      return { ...member, profile, documents, documentChecks, assignments, seaTime };
    },
  };
}
