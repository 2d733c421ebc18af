import { eq, sql, type Column, type SQL } from 'drizzle-orm';
import { assignments, documentPages, documents, profiles } from '../../db/schema';

/**
 * A hash that differs after any edit, addition or deletion in a seafarer's record.
 * It is derived from the rows, so no write path has to maintain it, and a replayed write does not change it.
 */
export function buildRecordFingerprint(userId: string | Column): SQL<string> {
  const rowVersions = sql`
    select concat(extract(epoch from ${profiles.updatedAt}), ${profiles.photoFileId})
    from ${profiles} where ${eq(profiles.userId, userId)}
    union all
    select concat(${documents.id}, extract(epoch from ${documents.updatedAt}), array(
      select ${documentPages.fileId} from ${documentPages}
      where ${eq(documentPages.documentId, documents.id)} order by ${documentPages.position}
    ))
    from ${documents} where ${eq(documents.userId, userId)}
    union all
    select concat(${assignments.id}, extract(epoch from ${assignments.updatedAt}))
    from ${assignments} where ${eq(assignments.userId, userId)}`;

  return sql`(
    select 'v1:' || encode(sha256(convert_to(string_agg(version, ',' order by version collate "C"), 'UTF8')), 'hex')
    from (${rowVersions}) as row_versions (version)
  )`;
}
