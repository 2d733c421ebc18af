import { z } from 'zod';
import { ERROR_MESSAGES, type ErrorBody, type FieldErrors } from '../errors';
import { LIMITS } from '../limits';
import { idField } from './fields';

export interface ListPage<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<ListPage<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const errorBodySchema: z.ZodType<ErrorBody> = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

/** Keeps the first message of each field. */
export function toFieldErrors(error: z.ZodError): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const issue of error.issues) fieldErrors[issue.path.join('.') || 'body'] ??= issue.message;
  return fieldErrors;
}

/** `cursor` is the `nextCursor` of the previous page. */
export const pageQuerySchema = z.object({
  cursor: z.base64url(ERROR_MESSAGES.invalid_value).max(2000).optional(),
});

export const bulkIdsField = z
  .array(idField)
  .min(1, ERROR_MESSAGES.required)
  .max(LIMITS.bulkItemCount, `Select ${LIMITS.bulkItemCount} or fewer at a time.`);

/** `skippedIds` were not found, or had changed so that the action no longer applied. */
export const bulkResultSchema = z.object({ updatedIds: z.array(z.uuid()), skippedIds: z.array(z.uuid()) });
export type BulkResult = z.output<typeof bulkResultSchema>;
