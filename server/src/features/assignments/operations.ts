import { LIMITS } from '@berthbook/domain/limits';
import {
  assignmentFieldsSchema,
  type Assignment,
  type AssignmentCreate,
  type AssignmentUpdate,
} from '@berthbook/domain/schemas/assignment';
import { createFieldError } from '../../core/api-error';
import {
  createRecord,
  deleteRecord,
  updateRecord,
  type RecordKey,
  type RecordKind,
} from '../../core/records/owned-records';
import { rewriteServiceRows } from '../../core/records/search-rows';
import { withUserLock } from '../../core/records/user-lock';
import type { Services } from '../../core/services';
import { isConstraintViolation, type Transaction } from '../../db/database';
import { assignments, ONE_OPEN_ASSIGNMENT_INDEX } from '../../db/schema';

const ASSIGNMENT_KIND: RecordKind<typeof assignments> = {
  table: assignments,
  fieldsSchema: assignmentFieldsSchema,
  maxCount: LIMITS.assignmentsPerSeafarer,
  limitErrorCode: 'assignment_limit',
};

interface AssignmentOperations {
  listAssignments: (userId: string) => Promise<Assignment[]>;
  getAssignment: (key: RecordKey) => Promise<Assignment>;
  createAssignment: (userId: string, request: AssignmentCreate) => Promise<Assignment>;
  updateAssignment: (key: RecordKey, request: AssignmentUpdate) => Promise<Assignment>;
  deleteAssignment: (key: RecordKey) => Promise<void>;
}

export function createAssignmentOperations({ database, recordReader }: Services): AssignmentOperations {
  const { listAssignments, getAssignment } = recordReader;

  async function writeAssignments<Result>(
    userId: string,
    runWrites: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await withUserLock(database, userId, async (transaction) => {
        const result = await runWrites(transaction);
        await rewriteServiceRows(transaction, userId);
        return result;
      });
    } catch (error) {
      if (!isConstraintViolation(error, ONE_OPEN_ASSIGNMENT_INDEX)) throw error;
      throw createFieldError('open_assignment_exists', 'signOff');
    }
  }

  return {
    listAssignments,
    getAssignment,

    async createAssignment(userId, request) {
      const key = await writeAssignments(userId, (transaction) =>
        createRecord(transaction, ASSIGNMENT_KIND, userId, request),
      );
      return getAssignment(key);
    },

    async updateAssignment(key, request) {
      await writeAssignments(key.userId, (transaction) =>
        updateRecord(transaction, ASSIGNMENT_KIND, key, request),
      );
      return getAssignment(key);
    },

    async deleteAssignment(key) {
      await writeAssignments(key.userId, (transaction) => deleteRecord(transaction, ASSIGNMENT_KIND, key));
    },
  };
}
