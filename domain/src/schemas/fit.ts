import { z } from 'zod';
import { ERROR_MESSAGES } from '../errors';
import { LIMITS } from '../limits';
import { allowBlank, createIntegerField, requiredLineField } from './fields';

const monthsField = createIntegerField(0, LIMITS.requiredMonths, ERROR_MESSAGES.invalid_months);

export const requirementsField = z.object({
  documents: z
    .array(requiredLineField, ERROR_MESSAGES.invalid_value)
    .max(LIMITS.requiredDocuments, ERROR_MESSAGES.too_many_requirements)
    .default([]),
  monthsInRank: allowBlank(monthsField).default(null),
  monthsOnVesselType: allowBlank(monthsField).default(null),
});
export type Requirements = z.output<typeof requirementsField>;

export const requirementsSchema = z.object({
  documents: z.array(z.string()),
  monthsInRank: z.int().nullable(),
  monthsOnVesselType: z.int().nullable(),
});

export const monthsFilterField = monthsField.optional();

export const fitCheckSchema = z.object({
  reason: z.enum([
    'documentHeld',
    'documentMissing',
    'documentLapses',
    'rankService',
    'vesselService',
    'available',
    'onBoard',
    'onBoardOpenEnded',
    'availableLater',
    'accepted',
  ]),
  isMet: z.boolean(),
  /** The document type, rank, vessel type, vessel or job that the check is about. */
  subject: z.string().optional(),
  /** The document or assignment that causes a gap. */
  recordId: z.uuid().optional(),
  date: z.iso.date().optional(),
  servedMonths: z.int().optional(),
  requiredMonths: z.int().optional(),
});
export type FitCheck = z.output<typeof fitCheckSchema>;
