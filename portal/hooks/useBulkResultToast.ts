import { formatCount } from '@berthbook/domain/english-format';
import type { BulkResult } from '@berthbook/domain/schemas/http';
import { useFeedback } from './useFeedback';

/** Shows a toast such as `3 requests declined`, where `noun` is `request` and `outcome` is `declined`. */
export function useBulkResultToast(noun: string): (result: BulkResult, outcome: string) => void {
  const { showToast } = useFeedback();
  return ({ updatedIds, skippedIds }, outcome) => {
    const summary = `${formatCount(updatedIds.length, noun)} ${outcome}`;
    if (skippedIds.length === 0) showToast(summary);
    else showToast(`${summary}. ${skippedIds.length} had changed in the meantime.`, 'error');
  };
}
