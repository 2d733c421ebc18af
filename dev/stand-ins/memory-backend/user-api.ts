import type { RecordsApi } from '@berthbook/client/seafarer/records-api';
import type { TransferApi } from '@berthbook/client/seafarer/transfer-api';
import { toIsoDate } from '@berthbook/domain/dates/iso-date';
import { ERROR_MESSAGES } from '@berthbook/domain/errors';
import { conflictsWithOpenAssignment } from '@berthbook/domain/rules/service-spans';
import { assignmentFieldsSchema } from '@berthbook/domain/schemas/assignment';
import { createProfileUpdateSchema, type Profile } from '@berthbook/domain/schemas/profile';
import { createApiError, parseRequest, rejectUnsupportedCall } from './api-errors';
import type { BackendPlatform } from './backend-platform';
import { createDocumentsApi } from './documents-api';
import { applyUpdate, createRecordTable } from './record-table';

const profileUpdateSchema = createProfileUpdateSchema(() => toIsoDate(new Date()));

/** Holds one user's records and serves the calls that need a session. */
export function createUserApi(
  userId: string,
  fullName: string,
  platform: BackendPlatform,
): RecordsApi & TransferApi {
  const { generateId } = platform;
  const createdAt = new Date().toISOString();

  let profile: Profile = {
    userId,
    fullName,
    photoUrl: null,
    dob: null,
    nationality: null,
    rank: null,
    phone: null,
    homePort: null,
    nearestAirport: null,
    availableFrom: null,
    languages: [],
    summary: null,
    nextOfKin: null,
    updatedAt: createdAt,
  };
  const assignments = createRecordTable({
    fieldsSchema: assignmentFieldsSchema,
    serverFields: { userId },
    generateId,
    assertConstraints(assignment, storedAssignments) {
      if (!conflictsWithOpenAssignment(assignment, storedAssignments)) return;
      throw createApiError(409, 'open_assignment_exists', { signOff: ERROR_MESSAGES.open_assignment_exists });
    },
  });

  return {
    getProfile: async () => profile,
    async updateProfile(request) {
      const { updatedAt, ...fields } = parseRequest(profileUpdateSchema, request);
      profile = applyUpdate(profile, fields, updatedAt);
      return profile;
    },
    uploadPhoto: rejectUnsupportedCall,
    deletePhoto: rejectUnsupportedCall,

    ...createDocumentsApi(userId, platform),

    listAssignments: assignments.listRecords,
    createAssignment: assignments.createRecord,
    updateAssignment: assignments.updateRecord,
    deleteAssignment: assignments.deleteRecord,

    downloadCv: rejectUnsupportedCall,
    downloadDocumentPack: rejectUnsupportedCall,
    exportAssignments: rejectUnsupportedCall,
    previewImport: rejectUnsupportedCall,
    importAssignments: rejectUnsupportedCall,
  };
}
