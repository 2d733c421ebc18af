import { isIsoDate } from '@berthbook/domain/dates/iso-date';
import { ERROR_MESSAGES } from '@berthbook/domain/errors';
import { LIMITS } from '@berthbook/domain/limits';
import { createStringField, idField } from '@berthbook/domain/schemas/fields';
import type { ListPage } from '@berthbook/domain/schemas/http';
import { asc, desc, sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError } from './api-error';

/** The extra row shows that another page follows. */
export const PAGE_QUERY_LIMIT = LIMITS.listPageSize + 1;

const SORT_VALUE_SCHEMAS = {
  text: createStringField(),
  // PostgreSQL rejects the year 0000, which ISO 8601 allows.
  timestamp: z.iso.datetime({ precision: 3 }).refine((text) => isIsoDate(text.slice(0, 10))),
};

/** A total order for keyset pagination. */
export interface Keyset {
  /** Stored in the cursor, so that a cursor of another order is rejected. */
  name: string;
  sortColumn: Column;
  sortType: keyof typeof SORT_VALUE_SCHEMAS;
  idColumn: Column;
  direction: 'asc' | 'desc';
}

type Position = [sortValue: string, id: string];

export function createNewestFirstKeyset(name: string, sortColumn: Column, idColumn: Column): Keyset {
  return { name, sortColumn, sortType: 'timestamp', idColumn, direction: 'desc' };
}

export function decodeCursor({ name, sortType }: Keyset, cursor: string): Position {
  const schema = z.tuple([z.literal(name), SORT_VALUE_SCHEMAS[sortType], idField]);
  try {
    const [, sortValue, id] = schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    return [sortValue, id];
  } catch {
    throw new ApiError('validation_failed', { cursor: ERROR_MESSAGES.invalid_value });
  }
}

export function buildOrderBy({ sortColumn, idColumn, direction }: Keyset): SQL[] {
  return [sortColumn, idColumn].map(direction === 'asc' ? asc : desc);
}

export function isAfterCursor(keyset: Keyset, cursor: string | undefined): SQL | undefined {
  if (!cursor) return undefined;
  const [sortValue, id] = decodeCursor(keyset, cursor);
  const operator = keyset.direction === 'asc' ? sql`>` : sql`<`;
  return sql`(${keyset.sortColumn}, ${keyset.idColumn}) ${operator} (${sortValue}, ${id})`;
}

/** `rows` come from a query that is limited to `PAGE_QUERY_LIMIT`. */
export function toListPage<Row>(
  keyset: Keyset,
  rows: Row[],
  getPosition: (row: Row) => Position,
): ListPage<Row> {
  const items = rows.slice(0, LIMITS.listPageSize);
  const lastItem = items.at(-1);
  if (!lastItem || rows.length === items.length) return { items, nextCursor: null };
  const cursorJson = JSON.stringify([keyset.name, ...getPosition(lastItem)]);
  return { items, nextCursor: Buffer.from(cursorJson).toString('base64url') };
}
