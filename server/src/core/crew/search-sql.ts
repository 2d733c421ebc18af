import type { IsoDate } from '@berthbook/domain/dates/iso-date';
import { sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';
import { serviceSpans } from '../../db/schema';

/** Binds a list as one parameter. `inArray` binds each value, and a query takes at most 65,535. */
export function isAmong(column: Column, values: string[] | SQLWrapper): SQL {
  return Array.isArray(values) ? sql`(${column} = any(${sql.param(values)}))` : sql`(${column} in ${values})`;
}

/** An aggregate over `serviceSpans`: the days up to and including `today` of the spans that match `condition`. */
export function sumServedDays(condition: SQL, today: IsoDate): SQL<number> {
  const servedDays = sql`greatest(least(${serviceSpans.endDate}, ${today}) - ${serviceSpans.startDate} + 1, 0)`;
  return sql`coalesce(sum(${servedDays}) filter (where ${condition}), 0)::integer`;
}
