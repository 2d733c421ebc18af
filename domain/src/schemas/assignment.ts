import { z } from 'zod';
import { ERROR_MESSAGES } from '../errors';
import { LIMITS } from '../limits';
import { hasValidImoCheckDigit, normalizeImoNumber } from '../rules/imo-number';
import {
  allowBlank,
  allowNullAsEmpty,
  areDatesOrdered,
  createTextField,
  dateField,
  idField,
  lineField,
  optionalDateField,
  optionalLineField,
  optionalQuantityField,
  requiredLineField,
  requireValidFields,
  timestampField,
} from './fields';

const imoField = lineField
  .overwrite(normalizeImoNumber)
  .refine((imo) => /^\d{7}$/.test(imo), ERROR_MESSAGES.invalid_imo_format)
  .refine(hasValidImoCheckDigit, ERROR_MESSAGES.invalid_imo_check_digit);

const assignmentShape = {
  vesselName: requiredLineField,
  imo: allowBlank(imoField),
  vesselType: requiredLineField,
  rank: requiredLineField,
  company: requiredLineField,
  signOn: dateField,
  signOff: optionalDateField,
  plannedSignOff: optionalDateField,
  description: allowNullAsEmpty(
    createTextField(LIMITS.descriptionLength, ERROR_MESSAGES.description_too_long),
  ),
  flag: optionalLineField,
  grossTonnage: optionalQuantityField,
  deadweight: optionalQuantityField,
  engineType: optionalLineField,
  enginePowerKw: optionalQuantityField,
};

/** A whole assignment as the form holds it. The server also checks the merged result of an update with it. */
export const assignmentFieldsSchema = z
  .object({
    ...assignmentShape,
    imo: assignmentShape.imo.default(null),
    signOff: assignmentShape.signOff.default(null),
    plannedSignOff: assignmentShape.plannedSignOff.default(null),
    description: assignmentShape.description.default(''),
    flag: assignmentShape.flag.default(null),
    grossTonnage: assignmentShape.grossTonnage.default(null),
    deadweight: assignmentShape.deadweight.default(null),
    engineType: assignmentShape.engineType.default(null),
    enginePowerKw: assignmentShape.enginePowerKw.default(null),
  })
  .refine(({ signOn, signOff }) => areDatesOrdered(signOn, signOff), {
    when: requireValidFields('signOn', 'signOff'),
    path: ['signOff'],
    error: ERROR_MESSAGES.sign_off_before_sign_on,
  })
  .refine(
    ({ signOn, signOff, plannedSignOff }) => signOff !== null || areDatesOrdered(signOn, plannedSignOff),
    {
      when: requireValidFields('signOn', 'signOff', 'plannedSignOff'),
      path: ['plannedSignOff'],
      error: ERROR_MESSAGES.sign_off_before_sign_on,
    },
  )
  .overwrite((fields) => (fields.signOff === null ? fields : { ...fields, plannedSignOff: null }));
export type AssignmentFormValues = z.input<typeof assignmentFieldsSchema>;
export type AssignmentFields = z.output<typeof assignmentFieldsSchema>;

export const assignmentCreateSchema = assignmentFieldsSchema.safeExtend({ id: idField.optional() });
export type AssignmentCreate = z.output<typeof assignmentCreateSchema>;

export const assignmentUpdateSchema = z.object({ ...assignmentShape, updatedAt: timestampField }).partial();
export type AssignmentUpdate = z.output<typeof assignmentUpdateSchema>;

export const assignmentSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  vesselName: z.string(),
  imo: z.string().nullable(),
  vesselType: z.string(),
  rank: z.string(),
  company: z.string(),
  signOn: z.iso.date(),
  signOff: z.iso.date().nullable(),
  plannedSignOff: z.iso.date().nullable(),
  description: z.string(),
  flag: z.string().nullable(),
  grossTonnage: z.int().nullable(),
  deadweight: z.int().nullable(),
  engineType: z.string().nullable(),
  enginePowerKw: z.int().nullable(),
  updatedAt: z.iso.datetime(),
});
export type Assignment = z.output<typeof assignmentSchema>;
