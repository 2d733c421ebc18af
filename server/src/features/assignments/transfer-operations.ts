import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { AssignmentFields } from '@berthbook/domain/schemas/assignment';
import type { DateOrder, ImportPreview, ImportResult } from '@berthbook/domain/schemas/assignment-import';
import { eq } from 'drizzle-orm';
import { ApiError } from '../../core/api-error';
import { formatCsv } from '../../core/csv';
import { hashFields } from '../../core/records/owned-records';
import { rewriteServiceRows } from '../../core/records/search-rows';
import { withUserLock } from '../../core/records/user-lock';
import type { Services } from '../../core/services';
import { assignments } from '../../db/schema';
import { COLUMNS, FIELD_NAMES } from './columns';
import { buildImportPreview } from './import/preview';
import { createRowClassifier } from './import/row-classifier';

interface TransferOperations {
  previewImport: (userId: string, filePath: string, dateOrder?: DateOrder) => Promise<ImportPreview>;
  importAssignments: (userId: string, rows: AssignmentFields[]) => Promise<ImportResult>;
  /** CSV, oldest assignment first. */
  exportAssignments: (userId: string) => Promise<string>;
}

function selectNewRows(rows: AssignmentFields[], stored: AssignmentFields[]): AssignmentFields[] {
  const classifyRow = createRowClassifier(stored);
  const newRows: AssignmentFields[] = [];
  for (const fields of rows) {
    const outcome = classifyRow(fields);
    if (outcome === 'new') newRows.push(fields);
    else if (outcome !== 'duplicate') throw new ApiError(outcome);
  }
  return newRows;
}

export function createTransferOperations({ database, recordReader }: Services): TransferOperations {
  return {
    async previewImport(userId, filePath, dateOrder) {
      const [bytes, stored] = await Promise.all([readFile(filePath), recordReader.listAssignments(userId)]);
      return buildImportPreview(bytes, stored, dateOrder);
    },

    importAssignments(userId, rows) {
      return withUserLock(database, userId, async (transaction) => {
        const stored = await transaction.select().from(assignments).where(eq(assignments.userId, userId));
        const records = selectNewRows(rows, stored).map((fields) => ({
          ...fields,
          id: randomUUID(),
          userId,
          creationHash: hashFields(fields),
        }));
        if (records.length > 0) await transaction.insert(assignments).values(records);
        await rewriteServiceRows(transaction, userId);
        return { createdCount: records.length, duplicateCount: rows.length - records.length };
      });
    },

    async exportAssignments(userId) {
      const stored = await recordReader.listAssignments(userId);
      return formatCsv([
        FIELD_NAMES.map((field) => COLUMNS[field].header),
        ...stored.toReversed().map((assignment) => FIELD_NAMES.map((field) => assignment[field])),
      ]);
    },
  };
}
