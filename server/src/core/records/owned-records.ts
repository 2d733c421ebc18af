import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { QueryExecutor, Transaction } from '../../db/database';
import { tombstones, type assignments, type documents } from '../../db/schema';
import { ApiError, parseInput, type ApiErrorCode } from '../api-error';
import { computeSha256 } from '../sha256';
import { buildVersionedUpdate, type Versioned } from './versioned-update';

type OwnedTable = typeof documents | typeof assignments;
type OwnedRow = OwnedTable['$inferSelect'];
type EditableFields<Table> = Table extends OwnedTable
  ? Omit<Table['$inferSelect'], 'id' | 'userId' | 'creationHash' | 'updatedAt'>
  : never;
type CreateRequest = EditableFields<OwnedTable> & { id?: string };

/** A kind of record that a seafarer creates under a client-made id. */
export interface RecordKind<Table extends OwnedTable = OwnedTable> {
  table: Table;
  fieldsSchema: z.ZodType<EditableFields<Table>>;
  maxCount: number;
  limitErrorCode: ApiErrorCode;
}

export interface RecordKey {
  userId: string;
  id: string;
}

/** Skips null values, so adding an optional field does not change existing hashes. */
export function hashFields(fields: object): string {
  const entries = Object.entries(fields).filter(([, value]) => value !== null);
  return computeSha256(JSON.stringify(entries.sort(([first], [second]) => (first < second ? -1 : 1))));
}

export async function hasTombstone(executor: QueryExecutor, { userId, id }: RecordKey): Promise<boolean> {
  return (await executor.$count(tombstones, and(eq(tombstones.userId, userId), eq(tombstones.id, id)))) > 0;
}

export async function insertTombstone(transaction: Transaction, key: RecordKey): Promise<void> {
  await transaction.insert(tombstones).values(key).onConflictDoNothing();
}

export async function throwMissingRecord(executor: QueryExecutor, key: RecordKey): Promise<never> {
  throw new ApiError((await hasTombstone(executor, key)) ? 'record_deleted' : 'not_found');
}

export async function requireRecord(
  executor: QueryExecutor,
  table: OwnedTable,
  key: RecordKey,
): Promise<OwnedRow> {
  const [row] = await executor
    .select()
    .from(table)
    .where(and(eq(table.id, key.id), eq(table.userId, key.userId)));
  return row ?? throwMissingRecord(executor, key);
}

/** An identical replay succeeds and changes nothing. */
export async function createRecord<Table extends OwnedTable>(
  transaction: Transaction,
  kind: RecordKind<Table>,
  userId: string,
  request: EditableFields<Table> & CreateRequest,
): Promise<RecordKey> {
  const table: OwnedTable = kind.table;
  const { id = randomUUID(), ...fields }: CreateRequest = request;
  const key = { userId, id };
  if (await hasTombstone(transaction, key)) throw new ApiError('record_deleted');

  const creationHash = hashFields(fields);
  const { rowCount } = await transaction
    .insert(table)
    .values({ ...fields, ...key, creationHash })
    .onConflictDoNothing({ target: table.id });

  if (rowCount === 0) {
    const existing = await requireRecord(transaction, table, key);
    if (existing.creationHash !== creationHash) throw new ApiError('id_conflict');
  } else if ((await transaction.$count(table, eq(table.userId, userId))) > kind.maxCount) {
    throw new ApiError(kind.limitErrorCode);
  }
  return key;
}

/** Omitted fields keep their values, and the merged record must be valid as a whole. */
export async function updateRecord(
  transaction: Transaction,
  { table, fieldsSchema }: RecordKind,
  key: RecordKey,
  request: Partial<Versioned>,
): Promise<void> {
  const current = await requireRecord(transaction, table, key);
  const fields = parseInput(fieldsSchema, { ...current, ...request });
  const update = buildVersionedUpdate(current, fields, request.updatedAt);
  if (update) await transaction.update(table).set(update).where(eq(table.id, key.id));
}

/** Deleting an already deleted record succeeds. */
export async function deleteRecord(
  transaction: Transaction,
  { table }: RecordKind,
  key: RecordKey,
): Promise<void> {
  const { rowCount } = await transaction
    .delete(table)
    .where(and(eq(table.id, key.id), eq(table.userId, key.userId)));
  if (rowCount === 0 && !(await hasTombstone(transaction, key))) throw new ApiError('not_found');
  await insertTombstone(transaction, key);
}
