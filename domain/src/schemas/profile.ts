import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';
import type { IsoDate } from '../dates/iso-date';
import { ERROR_MESSAGES } from '../errors';
import { LIMITS } from '../limits';
import {
  allowBlank,
  createTextField,
  dateField,
  optionalDateField,
  optionalLineField,
  requiredLineField,
  requireValidFields,
  timestampField,
} from './fields';

function toInternationalPhone(text: string, context: z.RefinementCtx): string {
  const phone = parsePhoneNumberFromString(text.replace(/^\(?00/, '+'));
  if (phone?.isPossible()) return phone.number;
  context.addIssue({ code: 'custom', message: ERROR_MESSAGES.invalid_phone });
  return z.NEVER;
}

const phoneField = requiredLineField.transform(toInternationalPhone);

interface NextOfKin {
  name: string;
  phone: string;
}

const blankNextOfKinSchema = z.object({ name: z.string().trim().max(0), phone: z.string().trim().max(0) });

const nextOfKinField = z.preprocess(
  (value: NextOfKin | null) => (blankNextOfKinSchema.safeParse(value).success ? null : value),
  z.object({ name: requiredLineField, phone: phoneField }, ERROR_MESSAGES.invalid_value).nullable(),
);

function splitLanguages(value: string | string[]): string[] {
  if (typeof value !== 'string') return value;
  const languages = value.split(/[,;/\n]/).map((language) => language.trim());
  return [...new Set(languages.filter(Boolean))];
}

const languagesField = z.preprocess(
  splitLanguages,
  z
    .array(requiredLineField, ERROR_MESSAGES.invalid_value)
    .max(LIMITS.languageCount, ERROR_MESSAGES.too_many_languages),
);

const profileUpdateSchema = z
  .object({
    fullName: requiredLineField,
    dob: allowBlank(dateField),
    nationality: optionalLineField,
    rank: optionalLineField,
    phone: allowBlank(phoneField),
    homePort: optionalLineField,
    nearestAirport: optionalLineField,
    availableFrom: optionalDateField,
    languages: languagesField,
    summary: allowBlank(createTextField(LIMITS.summaryLength, ERROR_MESSAGES.summary_too_long)),
    nextOfKin: nextOfKinField,
    updatedAt: timestampField,
  })
  .partial();
export type ProfileFormValues = z.input<typeof profileUpdateSchema>;
export type ProfileUpdate = z.output<typeof profileUpdateSchema>;

/** `getToday` is called on each parse, because the server keeps one schema for its lifetime. */
export function createProfileUpdateSchema(getToday: () => IsoDate): typeof profileUpdateSchema {
  return profileUpdateSchema.refine(({ dob }) => !dob || dob <= getToday(), {
    when: requireValidFields('dob'),
    path: ['dob'],
    error: ERROR_MESSAGES.birth_date_in_future,
  });
}

export const profileSchema = z.object({
  userId: z.uuid(),
  fullName: z.string(),
  photoUrl: z.string().nullable(),
  dob: z.iso.date().nullable(),
  nationality: z.string().nullable(),
  rank: z.string().nullable(),
  phone: z.string().nullable(),
  homePort: z.string().nullable(),
  nearestAirport: z.string().nullable(),
  availableFrom: z.iso.date().nullable(),
  languages: z.array(z.string()),
  summary: z.string().nullable(),
  nextOfKin: z.object({ name: z.string(), phone: z.string() }).nullable(),
  updatedAt: z.iso.datetime(),
});
export type Profile = z.output<typeof profileSchema>;
