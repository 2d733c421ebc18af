import { CatalogueField } from '@/components/form/CatalogueField';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import type { MemberFilter, MemberFilterValues } from '@/hooks/members/useMemberFilterForm';
import { COUNTRIES } from '@berthbook/domain/catalogues/countries';
import { DOCUMENT_TYPES } from '@berthbook/domain/catalogues/document-types';
import { RANKS } from '@berthbook/domain/catalogues/ranks';
import { VESSEL_TYPES } from '@berthbook/domain/catalogues/vessel-types';
import { formatDate } from '@berthbook/domain/dates/date-text';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

export interface FilterDefinition {
  label: string;
  fieldNames: (keyof MemberFilter)[];
  /** Returns undefined when the filter is not applied. */
  getSummary: (filter: MemberFilter) => string | undefined;
  renderFields: (control: Control<MemberFilterValues, unknown, MemberFilter>) => ReactElement;
}

export const FILTER_DEFINITIONS: FilterDefinition[] = [
  {
    label: 'Rank',
    fieldNames: ['rank'],
    getSummary: ({ rank }) => rank && RANKS.resolveName(rank),
    renderFields: (control) => (
      <CatalogueField control={control} name="rank" label="Rank" catalogue={RANKS} />
    ),
  },
  {
    label: 'Availability',
    fieldNames: ['availableBy'],
    getSummary: ({ availableBy }) => availableBy && `Available by ${formatDate(availableBy)}`,
    renderFields: (control) => (
      <DateField control={control} name="availableBy" label="Available by" hint="Such as 14 Mar 2027." />
    ),
  },
  {
    label: 'Nationality',
    fieldNames: ['nationality'],
    getSummary: ({ nationality }) => nationality && COUNTRIES.resolveName(nationality),
    renderFields: (control) => (
      <CatalogueField control={control} name="nationality" label="Nationality" catalogue={COUNTRIES} />
    ),
  },
  {
    label: 'Document',
    fieldNames: ['documentType', 'documentValidUntil'],
    getSummary: ({ documentType, documentValidUntil }) => {
      const validity = documentValidUntil ? `until ${formatDate(documentValidUntil)}` : 'today';
      return documentType && `${DOCUMENT_TYPES.resolveName(documentType)} valid ${validity}`;
    },
    renderFields: (control) => (
      <>
        <CatalogueField control={control} name="documentType" label="Document" catalogue={DOCUMENT_TYPES} />
        <DateField
          control={control}
          name="documentValidUntil"
          label="Valid until"
          hint="Leave empty for today."
        />
      </>
    ),
  },
  {
    label: 'Time in rank',
    fieldNames: ['monthsInRank'],
    getSummary: ({ monthsInRank }) =>
      monthsInRank === undefined ? undefined : `${monthsInRank}+ months in rank`,
    renderFields: (control) => (
      <TextField
        control={control}
        name="monthsInRank"
        label="Months in rank"
        hint="At least this many, in their present rank."
        inputMode="numeric"
      />
    ),
  },
  {
    label: 'Time on vessel type',
    fieldNames: ['vesselType', 'monthsOnVesselType'],
    getSummary: ({ vesselType, monthsOnVesselType }) => {
      const service = monthsOnVesselType ? `${monthsOnVesselType}+ months` : 'Served';
      return vesselType && `${service} on ${VESSEL_TYPES.resolveName(vesselType)}`;
    },
    renderFields: (control) => (
      <>
        <CatalogueField control={control} name="vesselType" label="Vessel type" catalogue={VESSEL_TYPES} />
        <TextField
          control={control}
          name="monthsOnVesselType"
          label="Months on vessel type"
          hint="Leave empty for any service."
          inputMode="numeric"
        />
      </>
    ),
  },
];
