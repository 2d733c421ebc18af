import { LIMITS } from '@berthbook/domain/limits';
import type { ListPage } from '@berthbook/domain/schemas/http';
import type { Message } from '@berthbook/domain/schemas/message';
import { and, desc, eq, getTableColumns, lt, sql, type SQL } from 'drizzle-orm';
import { toMessage, type AttachmentFile } from '../../core/messaging/message-record';
import type { Database } from '../../db/database';
import { prepareFlatQuery } from '../../db/flat-query';
import { files, messages } from '../../db/schema';

export const MAX_SEQUENCE = 2 ** 31 - 1;

/** One column, because most messages have no attachment and Drizzle maps a nested selection slowly. */
const ATTACHMENT_FILE = sql<AttachmentFile | null>`case when ${files.id} is not null then json_build_object(
  'id', ${files.id}, 'fileName', ${files.fileName}, 'contentType', ${files.contentType}, 'byteSize', ${files.byteSize}
) end`;

/** Newest first. `parameters` also holds the placeholder values of the access condition. */
export type ReadMessages = (
  parameters: { threadId: string } & Record<string, string>,
  cursor?: string,
) => Promise<ListPage<Message>>;

/** Without `accessCondition`, the caller checks access. */
export function createMessageReader(
  database: Database,
  statementName: string,
  accessCondition?: SQL,
): ReadMessages {
  const columns = { ...getTableColumns(messages), file: ATTACHMENT_FILE };
  const pageQuery = database
    .select(columns)
    .from(messages)
    .leftJoin(files, eq(files.id, messages.attachmentId))
    .where(
      and(
        eq(messages.threadId, sql.placeholder('threadId')),
        lt(messages.sequence, sql.placeholder('beforeSequence')),
        accessCondition,
      ),
    )
    .orderBy(desc(messages.sequence))
    .limit(LIMITS.listPageSize);
  const selectPage = prepareFlatQuery(database, statementName, columns, pageQuery);

  return async (parameters, cursor) => {
    const rows = await selectPage({ ...parameters, beforeSequence: cursor ?? MAX_SEQUENCE });
    const items = rows.map((row) => toMessage({ message: row, file: row.file }));
    const oldestSequence = items.at(-1)?.sequence ?? 1;
    return { items, nextCursor: oldestSequence > 1 ? String(oldestSequence) : null };
  };
}
