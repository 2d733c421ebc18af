import { DOCUMENT_TYPES } from '@berthbook/domain/catalogues/document-types';
import { shiftByDays, toIsoDate, type IsoDate } from '@berthbook/domain/dates/iso-date';
import { findCurrentShip, type ShipAssignment } from '@berthbook/domain/rules/current-ship';
import { partitionByArchived, type ArchivableDocument } from '@berthbook/domain/rules/document-archive';
import type { HeldDocument } from '@berthbook/domain/rules/document-coverage';
import type { SeaService } from '@berthbook/domain/rules/sea-time';
import { computeServiceSpans, UNBOUNDED_END_DATE } from '@berthbook/domain/rules/service-spans';
import { toSearchKey } from '@berthbook/domain/text';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { assignments, currentDocuments, documents, serviceSpans, shipStays } from '../../db/schema';
import { toRankKey, toVesselTypeKeys, truncateKey } from './profile-keys';

interface ServiceRows {
  spanRows: (typeof serviceSpans.$inferSelect)[];
  stayRows: (typeof shipStays.$inferSelect)[];
}

export function buildServiceRows(
  userId: string,
  records: readonly (ShipAssignment & SeaService)[],
  today: IsoDate,
): ServiceRows {
  // A process in another time zone may still be on the previous day.
  const yesterday = shiftByDays(today, -1);
  const rows: ServiceRows = { spanRows: [], stayRows: [] };

  for (const { assignment, start, end } of computeServiceSpans(records, UNBOUNDED_END_DATE)) {
    const span = { userId, startDate: start, endDate: end };
    rows.spanRows.push({
      ...span,
      rankKey: toRankKey(assignment.rank),
      vesselTypeKeys: toVesselTypeKeys(assignment.vesselType),
    });

    const ship = end >= yesterday && findCurrentShip(records, start);
    if (!ship) continue;
    rows.stayRows.push({
      ...span,
      assignmentId: assignment.id,
      vesselName: assignment.vesselName,
      vesselKey: toSearchKey(assignment.vesselName),
      signOnDate: shiftByDays(start, 1 - ship.daysOnBoard),
      signOffDate: ship.signOffDate,
      signOffKey: ship.signOffDate ?? UNBOUNDED_END_DATE,
    });
  }
  return rows;
}

export function buildCurrentDocumentRows(
  userId: string,
  records: readonly (HeldDocument & ArchivableDocument)[],
): (typeof currentDocuments.$inferSelect)[] {
  return partitionByArchived(records).current.map(({ id, type, expiryDate }) => ({
    id,
    userId,
    type,
    typeKey: truncateKey(DOCUMENT_TYPES.resolveKey(type)),
    expiryDate,
  }));
}

/** Call under the user lock, after every write to the user's assignments. */
export async function rewriteServiceRows(transaction: Transaction, userId: string): Promise<void> {
  const records = await transaction.select().from(assignments).where(eq(assignments.userId, userId));
  const { spanRows, stayRows } = buildServiceRows(userId, records, toIsoDate(new Date()));
  await transaction.delete(serviceSpans).where(eq(serviceSpans.userId, userId));
  await transaction.delete(shipStays).where(eq(shipStays.userId, userId));
  if (spanRows.length > 0) await transaction.insert(serviceSpans).values(spanRows);
  if (stayRows.length > 0) await transaction.insert(shipStays).values(stayRows);
}

/** Call under the user lock, after every write to the user's documents. */
export async function rewriteCurrentDocuments(transaction: Transaction, userId: string): Promise<void> {
  const records = await transaction.select().from(documents).where(eq(documents.userId, userId));
  const rows = buildCurrentDocumentRows(userId, records);
  await transaction.delete(currentDocuments).where(eq(currentDocuments.userId, userId));
  if (rows.length > 0) await transaction.insert(currentDocuments).values(rows);
}
