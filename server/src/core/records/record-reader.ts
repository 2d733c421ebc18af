import type { Assignment } from '@berthbook/domain/schemas/assignment';
import type { DocumentRecord, StoredFile } from '@berthbook/domain/schemas/document';
import type { Profile } from '@berthbook/domain/schemas/profile';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { assignments, documentPages, documents, profiles } from '../../db/schema';
import { ApiError } from '../api-error';
import { throwMissingRecord, type RecordKey } from './owned-records';

/** Each read is one prepared query. The caller checks access first. */
export interface RecordReader {
  getProfile: (userId: string) => Promise<Profile>;
  listDocuments: (userId: string) => Promise<DocumentRecord[]>;
  getDocument: (key: RecordKey) => Promise<DocumentRecord>;
  /** Newest first. */
  listAssignments: (userId: string) => Promise<Assignment[]>;
  getAssignment: (key: RecordKey) => Promise<Assignment>;
}

interface PageRow {
  id: string;
  file: Pick<StoredFile, 'id' | 'contentType' | 'byteSize'>;
}
type DocumentRow = Omit<DocumentRecord, 'imageUrl' | 'pages'> & { pages: PageRow[] };
type ProfileRow = Omit<Profile, 'photoUrl'> & { photoFileId: string | null };

const PROFILE_SELECTION = {
  columns: { nameKey: false, rankKey: false, nationalityKey: false, searchText: false },
} as const;
const ASSIGNMENT_SELECTION = { columns: { creationHash: false } } as const;
const DOCUMENT_SELECTION = {
  columns: { creationHash: false },
  with: {
    pages: {
      columns: { id: true },
      with: { file: { columns: { id: true, contentType: true, byteSize: true } } },
      orderBy: documentPages.position,
    },
  },
} as const;

export function buildFileUrl(fileId: string): string {
  return `/api/files/${fileId}`;
}

export function toStoredFile({ id, file }: PageRow): StoredFile {
  const url = buildFileUrl(file.id);
  return {
    id,
    url,
    thumbnailUrl: `${url}/thumbnail`,
    contentType: file.contentType,
    byteSize: file.byteSize,
  };
}

function toDocument(row: DocumentRow): DocumentRecord {
  const pages = row.pages.map(toStoredFile);
  return { ...row, pages, imageUrl: pages[0]?.url ?? null };
}

function toProfile({ photoFileId, ...fields }: ProfileRow): Profile {
  return { ...fields, photoUrl: photoFileId && buildFileUrl(photoFileId) };
}

export function createRecordReader(database: Database): RecordReader {
  const userIdParameter = sql.placeholder('userId');
  const idParameter = sql.placeholder('id');
  const ownsDocument = eq(documents.userId, userIdParameter);
  const ownsAssignment = eq(assignments.userId, userIdParameter);

  const profileQuery = database.query.profiles
    .findFirst({ ...PROFILE_SELECTION, where: eq(profiles.userId, userIdParameter) })
    .prepare('get_profile');
  const documentListQuery = database.query.documents
    .findMany({ ...DOCUMENT_SELECTION, where: ownsDocument, orderBy: [documents.title, documents.id] })
    .prepare('list_documents');
  const documentQuery = database.query.documents
    .findFirst({ ...DOCUMENT_SELECTION, where: and(ownsDocument, eq(documents.id, idParameter)) })
    .prepare('get_document');
  const assignmentListQuery = database.query.assignments
    .findMany({
      ...ASSIGNMENT_SELECTION,
      where: ownsAssignment,
      orderBy: [desc(assignments.signOn), assignments.id],
    })
    .prepare('list_assignments');
  const assignmentQuery = database.query.assignments
    .findFirst({ ...ASSIGNMENT_SELECTION, where: and(ownsAssignment, eq(assignments.id, idParameter)) })
    .prepare('get_assignment');

  return {
    async getProfile(userId) {
      const row = await profileQuery.execute({ userId });
      if (!row) throw new ApiError('not_found');
      return toProfile(row);
    },

    async listDocuments(userId) {
      return (await documentListQuery.execute({ userId })).map(toDocument);
    },

    async getDocument(key) {
      const row = await documentQuery.execute({ ...key });
      return row ? toDocument(row) : throwMissingRecord(database, key);
    },

    listAssignments: (userId) => assignmentListQuery.execute({ userId }),

    async getAssignment(key) {
      return (await assignmentQuery.execute({ ...key })) ?? throwMissingRecord(database, key);
    },
  };
}
