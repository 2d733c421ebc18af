import { z } from 'zod';
import { isAmbiguousDate, parseDateReadings } from '../dates/date-text';
import { isIsoDate } from '../dates/iso-date';
import { ERROR_MESSAGES } from '../errors';
import { LIMITS } from '../limits';

// Zod compiles parsers with `new Function`, which the Content Security Policy forbids in a browser.
z.config({ jitless: 'document' in globalThis });

// PostgreSQL rejects NUL, and an unpaired surrogate has no UTF-8 encoding.
const UNSTORABLE_CHARACTER_PATTERN = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;
const GROUPED_INTEGER_PATTERN = /^(\d+|[1-9]\d{0,2}([\s,.']\d{3})+)$/;

export function createStringField(): z.ZodString {
  return z
    .string({
      error: ({ input }) => (input == null ? ERROR_MESSAGES.required : ERROR_MESSAGES.invalid_value),
    })
    .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), ERROR_MESSAGES.invalid_characters);
}

export function createTextField(maxLength: number, tooLongMessage: string): z.ZodString {
  return createStringField().trim().max(maxLength, tooLongMessage);
}

/** Forms hold an empty field as blank text and the API as null; both parse to null. */
export function allowBlank<Output, Input>(
  schema: z.ZodType<Output, Input>,
): z.ZodType<Output | null, Input | null> {
  return z.preprocess(
    (value: Input | null) => (typeof value === 'string' && value.trim() === '' ? null : value),
    schema.nullable(),
  );
}

function parseIntegerText(value: number | string): number | string {
  if (typeof value !== 'string' || !GROUPED_INTEGER_PATTERN.test(value.trim())) return value;
  return Number(value.replace(/\D/g, ''));
}

/** Accepts a number, or its text with any thousands separator. */
export function createIntegerField(
  min: number,
  max: number,
  message: string,
): z.ZodType<number, number | string> {
  return z.preprocess(parseIntegerText, z.int(message).min(min, message).max(max, message));
}

function describeInvalidDate(text: string): string {
  return isAmbiguousDate(parseDateReadings(text))
    ? ERROR_MESSAGES.ambiguous_date
    : ERROR_MESSAGES.invalid_date;
}

export const lineField = createTextField(LIMITS.lineLength, ERROR_MESSAGES.line_too_long);
export const requiredLineField = lineField.min(1, ERROR_MESSAGES.required);
export const optionalLineField = allowBlank(lineField);

export const dateField = createStringField()
  .min(1, { error: ERROR_MESSAGES.required, abort: true })
  .refine(isIsoDate, { error: ({ input }) => describeInvalidDate(String(input)) })
  .meta({ format: 'date' });
export const optionalDateField = allowBlank(dateField);

export const optionalQuantityField = allowBlank(
  createIntegerField(1, 999_999, ERROR_MESSAGES.invalid_quantity),
);

export const idField = z.uuid(ERROR_MESSAGES.invalid_value).toLowerCase();
export const timestampField = z.iso.datetime({ offset: true, error: ERROR_MESSAGES.invalid_value });

/** For text that records hold as a string even when it is empty. */
export function allowNullAsEmpty(schema: z.ZodString): z.ZodType<string, string | null> {
  return z.preprocess((value: string | null) => value ?? '', schema);
}

/** A missing or invalid date passes, since its own field reports it. */
export function areDatesOrdered(start: string | null, end: string | null): boolean {
  if (start === null || end === null || !isIsoDate(start) || !isIsoDate(end)) return true;
  return start <= end;
}

/** A `when` condition for an object refinement. By default, a type error in any field skips the refinement. */
export function requireValidFields(...fieldNames: PropertyKey[]): (payload: z.core.ParsePayload) => boolean {
  return ({ issues }) =>
    issues.every(({ path: [fieldName] = [] }) => fieldName !== undefined && !fieldNames.includes(fieldName));
}
