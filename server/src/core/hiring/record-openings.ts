import { and, eq, isNull, lt, or, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { memberships, type MembershipRow } from '../../db/schema';
import { NOW } from '../../db/schema/columns';

const COLUMN_NAMES = { record: 'recordOpenedAt', scans: 'scansOpenedAt' } as const;
/** A record page loads many thumbnails at once, and only the first needs a write. */
const THROTTLE_CUTOFF = sql`now() - interval '1 minute'`;

export async function recordOpening(
  executor: QueryExecutor,
  { accountId, userId }: Pick<MembershipRow, 'accountId' | 'userId'>,
  subject: keyof typeof COLUMN_NAMES,
): Promise<void> {
  const columnName = COLUMN_NAMES[subject];
  const isOutdated = or(isNull(memberships[columnName]), lt(memberships[columnName], THROTTLE_CUTOFF));
  await executor
    .update(memberships)
    .set({ [columnName]: NOW })
    .where(and(eq(memberships.accountId, accountId), eq(memberships.userId, userId), isOutdated));
}
