import { and, gt, type SQL } from 'drizzle-orm';
import type { Services } from '../../core/services';
import type { accounts, users } from '../../db/schema';

export const BATCH_SIZE = 200;

/** A failing row does not block the rest. The call rejects at the end instead, so that the task is retried. */
export async function processInBatches(
  { database, logger }: Services,
  table: typeof users | typeof accounts,
  condition: SQL | undefined,
  processRow: (id: string) => Promise<void>,
): Promise<void> {
  let failureCount = 0;
  let lastId: string | undefined;
  do {
    const rows = await database
      .select({ id: table.id })
      .from(table)
      .where(and(condition, lastId ? gt(table.id, lastId) : undefined))
      .orderBy(table.id)
      .limit(BATCH_SIZE);
    for (const { id } of rows) {
      try {
        await processRow(id);
      } catch (error) {
        failureCount += 1;
        logger.error({ err: error }, 'Processing a row of a scheduled task failed');
      }
    }
    lastId = rows.at(-1)?.id;
  } while (lastId);
  if (failureCount > 0) throw new Error(`processRow failed for ${failureCount} rows`);
}
