import type { AssignmentFields } from '@berthbook/domain/schemas/assignment';

export type FieldName = keyof AssignmentFields;

interface Column {
  /** The header that the export writes. */
  header: string;
  /** Matches the search key of a header. */
  pattern: RegExp;
  /** Vague headers, used only when no header matches `pattern`. */
  fallbackPattern?: RegExp;
  isRequired?: boolean;
}

/** In export order. */
export const COLUMNS: Record<FieldName, Column> = {
  company: {
    header: 'Company',
    pattern: /^(nameof)?((shipping|mang|managing|management)?company(principal|owners?)?|employer)(name)?$/,
    fallbackPattern:
      /^((ship)?(owners?|managers?)|principal|operator|company|(manning|crewing)?(agent|agency))+$/,
    isRequired: true,
  },
  rank: {
    header: 'Rank',
    pattern: /^(rank|position)(held|onboard|rank|position|rating|capacity)?$/,
    fallbackPattern: /^(capacity|role|rating|designation)$/,
    isRequired: true,
  },
  vesselName: {
    header: 'Vessel Name',
    pattern: /^((vessel|vsl|ship)s?name|nameof(the)?(vessel|vsl|ship))$/,
    fallbackPattern: /^(vessel|vsl|ship|mv)$/,
    isRequired: true,
  },
  vesselType: {
    header: 'Vessel Type',
    pattern: /^((vessel|vsl|ship)s?type|typeof(the)?(vessel|vsl|ship))$/,
    fallbackPattern: /^type$/,
    isRequired: true,
  },
  imo: { header: 'IMO Number', pattern: /^(vessel|vsl|ship)?imo(number|num|no|nr)?$/ },
  flag: { header: 'Flag', pattern: /^(vessel|vsl|ship)?flag(country|state)?$/ },
  grossTonnage: { header: 'GT', pattern: /^(gr?t|gross(register(ed)?)?(tonnage|tons))+$/ },
  deadweight: { header: 'DWT', pattern: /^(dwt|deadweight)(tonnage|tons|m?t)?$/ },
  engineType: {
    header: 'Engine Type',
    pattern: /^(((main)?engine|eng|me)(type|make|model)+|typeof(main)?engine)$/,
    fallbackPattern: /^(main)?engine$/,
  },
  enginePowerKw: { header: 'Engine Power (kW)', pattern: /^((main)?engine|eng|me)?(power)?(in)?kw$/ },
  signOn: {
    header: 'Signed On',
    pattern: /^(date(of)?)?(sign(ed|ing)?on|son|join(ed|ing)?|embark(ed|ation)?|engagement)(date)?$/,
    fallbackPattern: /^(date|period)?(from|start)(date)?$/,
    isRequired: true,
  },
  signOff: {
    header: 'Signed Off',
    pattern: /^(date(of)?)?(sign(ed|ing)?off|soff|leaving|disembark(ed|ation)?|discharged?)(date)?$/,
    fallbackPattern: /^(date|period)?(to|till|until|end|left)(date)?$/,
    isRequired: true,
  },
  plannedSignOff: { header: 'Planned Sign-off', pattern: /^(planned|expected)signoff(date)?$/ },
  description: {
    header: 'Description',
    pattern: /^description$/,
    fallbackPattern: /^(remarks?|notes?|comments?|duties)$/,
  },
};

export const FIELD_NAMES = Object.keys(COLUMNS) as FieldName[];
