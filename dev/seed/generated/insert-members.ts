import { randomUUID } from 'node:crypto';
import { shiftByDays, type IsoDate } from '@berthbook/domain/dates/iso-date';
import { hashNewPassword } from '@berthbook/server/core/auth/passwords';
import { buildProfileKeys } from '@berthbook/server/core/records/profile-keys';
import { buildCurrentDocumentRows, buildServiceRows } from '@berthbook/server/core/records/search-rows';
import type { Database } from '@berthbook/server/db/database';
import * as schema from '@berthbook/server/db/schema/index';
import { getTableColumns, sql, type Table } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { TEST_PASSWORD } from '../test-logins';
import type { GeneratedMember } from './generate-members';

const BATCH_SIZE = 500;
const THREAD_AGE_DAYS = 90;

/** Sends `rows` as one JSON parameter, since Drizzle's insert binds each value. All rows must have the same keys. */
async function insertRows<Target extends Table>(
  database: Database,
  table: Target,
  rows: Target['$inferInsert'][],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columns = Object.entries(getTableColumns(table)).filter(([key]) => key in firstRow);
  const names = columns.map(([key]) => sql.identifier(toSnakeCase(key)));
  const definitions = columns.map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  await database.execute(
    sql`insert into ${table} ${names} select * from json_to_recordset(${JSON.stringify(rows)}) as source ${definitions}`,
  );
}

async function insertBatch(
  database: Database,
  accountId: string,
  batch: GeneratedMember[],
  today: IsoDate,
): Promise<void> {
  const members = batch.map((member) => ({ ...member, userId: randomUUID() }));
  const passwordHash = await hashNewPassword(TEST_PASSWORD);
  const emailConfirmedAt = new Date().toISOString();
  const userRows = members.map(({ userId, email }) => ({
    id: userId,
    kind: 'seafarer' as const,
    email,
    passwordHash,
    emailConfirmedAt,
  }));
  const profileRows = members.map(({ userId, profile }) => ({
    userId,
    ...profile,
    ...buildProfileKeys(profile),
  }));
  const membershipRows = members.flatMap(({ userId, email, profile: { fullName } }) => [
    { userId, status: 'active' as const, accountId, fullName, email },
    { userId, status: 'active' as const, accountId: schema.DEFAULT_ACCOUNT_ID, fullName: '', email: null },
  ]);
  // Backdated, so that empty threads sort after the seeded conversations in the inbox.
  const inboxMessageAt = new Date(shiftByDays(today, -THREAD_AGE_DAYS)).toISOString();
  const threadRows = membershipRows.map((row) => ({
    userId: row.userId,
    accountId: row.accountId,
    inboxMessageAt,
  }));
  const documentRows = members.flatMap(({ userId, documents }) =>
    documents.map((document) => ({ ...document, userId, creationHash: '' })),
  );
  const assignmentRows = members.flatMap(({ userId, assignments }) =>
    assignments.map((assignment) => ({ ...assignment, userId, description: '', creationHash: '' })),
  );
  const currentDocumentRows = members.flatMap(({ userId, documents }) =>
    buildCurrentDocumentRows(userId, documents),
  );
  const serviceRows = members.map(({ userId, assignments }) => buildServiceRows(userId, assignments, today));

  await insertRows(database, schema.users, userRows);
  await Promise.all([
    insertRows(database, schema.profiles, profileRows),
    insertRows(database, schema.memberships, membershipRows),
    insertRows(database, schema.threads, threadRows),
    insertRows(database, schema.documents, documentRows),
    insertRows(database, schema.assignments, assignmentRows),
  ]);
  await Promise.all([
    insertRows(database, schema.currentDocuments, currentDocumentRows),
    insertRows(
      database,
      schema.serviceSpans,
      serviceRows.flatMap(({ spanRows }) => spanRows),
    ),
    insertRows(
      database,
      schema.shipStays,
      serviceRows.flatMap(({ stayRows }) => stayRows),
    ),
  ]);
}

/** Inserts `members` as active members of `accountId`. They log in with `TEST_PASSWORD`. */
export async function insertMembers(
  database: Database,
  accountId: string,
  members: Iterable<GeneratedMember>,
  today: IsoDate,
): Promise<void> {
  const batch: GeneratedMember[] = [];
  for (const member of members) {
    batch.push(member);
    if (batch.length === BATCH_SIZE) await insertBatch(database, accountId, batch.splice(0), today);
  }
  await insertBatch(database, accountId, batch, today);
  // Until autovacuum runs, the planner would treat the tables as empty.
  await database.execute(sql`vacuum analyze`);
}
