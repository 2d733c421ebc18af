import { useSchemaForm, type SchemaForm } from '@/hooks/form/useSchemaForm';
import { ERROR_MESSAGES } from '@berthbook/domain/errors';
import { crewQuerySchema } from '@berthbook/domain/schemas/crew';
import { allowBlank } from '@berthbook/domain/schemas/fields';
import { z } from 'zod';

/** A blank field parses as undefined, which removes its search parameter. */
function toFilterField<Output, Input>(
  schema: z.ZodType<Output, Input>,
): z.ZodOptional<z.ZodType<Output | undefined, Input | null>> {
  return allowBlank(schema)
    .transform((value) => value ?? undefined)
    .optional();
}

const { shape } = crewQuerySchema;
const filterFormSchema = z
  .object({
    rank: toFilterField(shape.rank),
    availableBy: toFilterField(shape.availableBy),
    nationality: toFilterField(shape.nationality),
    documentType: toFilterField(shape.documentType),
    documentValidUntil: toFilterField(shape.documentValidUntil),
    monthsInRank: toFilterField(shape.monthsInRank),
    vesselType: toFilterField(shape.vesselType),
    monthsOnVesselType: toFilterField(shape.monthsOnVesselType),
  })
  .refine(({ documentType, documentValidUntil }) => documentType || documentValidUntil === undefined, {
    path: ['documentType'],
    error: ERROR_MESSAGES.required,
  })
  .refine(({ vesselType, monthsOnVesselType }) => vesselType || monthsOnVesselType === undefined, {
    path: ['vesselType'],
    error: ERROR_MESSAGES.required,
  });
export type MemberFilterValues = z.input<typeof filterFormSchema>;
export type MemberFilter = z.output<typeof filterFormSchema>;

export function useMemberFilterForm(
  filter: MemberFilter,
  onApply: (filter: MemberFilter) => Promise<void>,
): SchemaForm<MemberFilterValues, MemberFilter> {
  return useSchemaForm(filterFormSchema, filter, onApply);
}
