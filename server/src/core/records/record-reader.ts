import type { Assignment } from '@berthbook/domain/schemas/assignment';
import type { DocumentRecord, StoredFile } from '@berthbook/domain/schemas/document';
import type { Profile } from '@berthbook/domain/schemas/profile';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { prepareFlatQuery } from '../../db/flat-query';
import { assignments, documentPages, documents, files, profiles } from '../../db/schema';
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
type PageCells = [id: string, fileId: string, contentType: StoredFile['contentType'], byteSize: number];
type DocumentRow = Omit<DocumentRecord, 'imageUrl' | 'pages'> & { pages: PageCells[] };
type ProfileRow = Omit<Profile, 'photoUrl'> & { photoFileId: string | null };

const { nameKey, rankKey, nationalityKey, searchText, ...PROFILE_COLUMNS } = getTableColumns(profiles);
const { creationHash: _assignmentHash, ...ASSIGNMENT_COLUMNS } = getTableColumns(assignments);
const { creationHash: _documentHash, ...DOCUMENT_COLUMNS } = {
  ...getTableColumns(documents),
  // With a join, the planner scans a small `files` table once per document.
  pages: sql<PageCells[]>`(
    select coalesce(json_agg((
      select json_build_array(page.id, files.id, content_type, byte_size) from ${files} where files.id = file_id
    ) order by position), '[]')
    from ${documentPages} page where document_id = documents.id
  )`,
};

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
  const pages = row.pages.map(([id, fileId, contentType, byteSize]) =>
    toStoredFile({ id, file: { id: fileId, contentType, byteSize } }),
  );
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

  const selectProfile = prepareFlatQuery(
    database,
    'get_profile',
    PROFILE_COLUMNS,
    database.select(PROFILE_COLUMNS).from(profiles).where(eq(profiles.userId, userIdParameter)),
  );
  const selectDocuments = prepareFlatQuery(
    database,
    'list_documents',
    DOCUMENT_COLUMNS,
    database
      .select(DOCUMENT_COLUMNS)
      .from(documents)
      .where(ownsDocument)
      .orderBy(documents.title, documents.id),
  );
  const selectDocument = prepareFlatQuery(
    database,
    'get_document',
    DOCUMENT_COLUMNS,
    database
      .select(DOCUMENT_COLUMNS)
      .from(documents)
      .where(and(ownsDocument, eq(documents.id, idParameter))),
  );
  const selectAssignments = prepareFlatQuery(
    database,
    'list_assignments',
    ASSIGNMENT_COLUMNS,
    database
      .select(ASSIGNMENT_COLUMNS)
      .from(assignments)
      .where(ownsAssignment)
      .orderBy(desc(assignments.signOn), assignments.id),
  );
  const selectAssignment = prepareFlatQuery(
    database,
    'get_assignment',
    ASSIGNMENT_COLUMNS,
    database
      .select(ASSIGNMENT_COLUMNS)
      .from(assignments)
      .where(and(ownsAssignment, eq(assignments.id, idParameter))),
  );

  return {
    async getProfile(userId) {
      const [row] = await selectProfile({ userId });
      if (!row) throw new ApiError('not_found');
      return toProfile(row);
    },

    async listDocuments(userId) {
      return (await selectDocuments({ userId })).map(toDocument);
    },

    async getDocument(key) {
      const [row] = await selectDocument({ ...key });
      return row ? toDocument(row) : throwMissingRecord(database, key);
    },

    listAssignments: (userId) => selectAssignments({ userId }),

    async getAssignment(key) {
      return (await selectAssignment({ ...key }))[0] ?? throwMissingRecord(database, key);
    },
  };
}
