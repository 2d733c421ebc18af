import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

/** Omits a query's bound values, which Drizzle and PostgreSQL both repeat in their error messages. */
export function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) return { query: error.query, ...serializeError(error.cause) };
  if (error instanceof DatabaseError)
    return { type: 'DatabaseError', code: error.code, constraint: error.constraint };
  if (error instanceof Error) return { type: error.name, message: error.message, stack: error.stack };
  return { message: String(error) };
}
