import { Column, fillPlaceholders, is, type Query } from 'drizzle-orm';
import { TypeOverrides, types } from 'pg';
import type { Database } from './database';

// As in Drizzle's driver, a column decodes its own dates.
const TYPE_PARSERS = new TypeOverrides();
TYPE_PARSERS.setTypeParser(types.builtins.DATE, String);
TYPE_PARSERS.setTypeParser(types.builtins.TIMESTAMPTZ, String);

export interface SelectQuery<Row> {
  toSQL: () => Query;
  execute: (placeholderValues?: Record<string, unknown>) => Promise<Row[]>;
}

/**
 * Prepares a hot select whose `selection` has no nested object. Drizzle looks up a decoder for every cell;
 * this looks them up once.
 */
export function prepareFlatQuery<Row>(
  database: Database,
  name: string,
  selection: Record<string, unknown>,
  query: SelectQuery<Row>,
): (placeholderValues: Record<string, unknown>) => Promise<Row[]> {
  const { sql: text, params } = query.toSQL();
  const fields = Object.entries(selection).map(([key, field], index) => ({
    key,
    index,
    column: is(field, Column) ? field : null,
  }));

  function decodeRow(cells: unknown[]): Row {
    const row: Record<string, unknown> = { ...selection };
    for (const { key, index, column } of fields) {
      const cell = cells[index];
      row[key] = column && cell !== null ? column.mapFromDriverValue(cell) : cell;
    }
    return row as Row;
  }

  return async (placeholderValues) => {
    const values = fillPlaceholders(params, placeholderValues);
    const { rows } = await database.$client.query({
      name,
      text,
      values,
      rowMode: 'array',
      types: TYPE_PARSERS,
    });
    return rows.map(decodeRow);
  };
}
