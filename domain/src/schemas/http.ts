import { z } from 'zod';
import type { ErrorBody, FieldErrors } from '../errors';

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
