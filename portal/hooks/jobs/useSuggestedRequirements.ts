import { suggestRequirements } from '@berthbook/domain/rules/job-fit';
import type { JobFields, JobFormValues } from '@berthbook/domain/schemas/job';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

type RequirementValues = NonNullable<JobFormValues['requirements']>;

const MONTH_FIELDS = ['monthsInRank', 'monthsOnVesselType'] as const;

/**
 * Returns a function that gives the suggested requirements with the user's edits applied.
 * An edit is any difference from the previous result. Edits accumulate, because a rank passes
 * through unrelated suggestions while it is typed.
 */
function createRequirementMerger(initialValues: JobFormValues): (values: JobFormValues) => RequirementValues {
  const addedDocuments = new Set<string>();
  const removedDocuments = new Set<string>();
  const editedFields = new Set<string>();
  let previous: RequirementValues = suggestRequirements(initialValues.rank, initialValues.vesselType);

  function mergeDocuments(suggested: string[], current: string[] = []): string[] {
    const { documents: previousDocuments = [] } = previous;
    for (const type of current) if (!previousDocuments.includes(type)) addedDocuments.add(type);
    for (const type of previousDocuments) if (!current.includes(type)) removedDocuments.add(type);
    return [
      ...new Set([
        ...suggested.filter((type) => !removedDocuments.has(type)),
        ...current.filter((type) => addedDocuments.has(type)),
      ]),
    ];
  }

  return ({ rank, vesselType, requirements: current = {} }) => {
    const suggested = suggestRequirements(rank, vesselType);
    const merged: RequirementValues = { documents: mergeDocuments(suggested.documents, current.documents) };
    for (const field of MONTH_FIELDS) {
      if (current[field] !== previous[field]) editedFields.add(field);
      merged[field] = editedFields.has(field) ? current[field] : suggested[field];
    }
    previous = merged;
    return merged;
  };
}

/** Updates `requirements` when `rank` or `vesselType` changes, and keeps the user's edits. */
export function useSuggestedRequirements(form: UseFormReturn<JobFormValues, unknown, JobFields>): void {
  const { getValues, setValue, watch } = form;
  useEffect(() => {
    const mergeRequirements = createRequirementMerger(getValues());
    const { unsubscribe } = watch((_values, { name }) => {
      if (name === 'rank' || name === 'vesselType') setValue('requirements', mergeRequirements(getValues()));
    });
    return unsubscribe;
  }, [getValues, setValue, watch]);
}
