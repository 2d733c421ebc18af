import type { z } from 'zod';
import type { FieldErrors } from '../src/errors';
import { toFieldErrors } from '../src/schemas/http';

/** The message shown at each invalid field; empty when `input` is valid. */
export function getFieldErrors(schema: z.ZodType, input: unknown): FieldErrors {
  const { error } = schema.safeParse(input);
  return error ? toFieldErrors(error) : {};
}
