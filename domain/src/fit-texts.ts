import { formatDate } from './dates/date-text';
import type { FitCheck } from './schemas/fit';
import { fillTemplate } from './text';

/** The English text of each reason. `{{name}}` stands for a field of the `FitCheck`. */
export const FIT_TEXTS = {
  documentHeld: '{{subject}}',
  documentMissing: '{{subject}} is missing',
  documentLapses: '{{subject}} lapses on {{date}}',
  rankService: 'Months as {{subject}}: {{servedMonths}} of {{requiredMonths}}',
  vesselService: 'Months on {{subject}}: {{servedMonths}} of {{requiredMonths}}',
  available: 'Free on the joining date',
  onBoard: 'On board {{subject}} until {{date}}',
  onBoardOpenEnded: 'On board {{subject}}, with no sign-off ahead',
  availableLater: 'Available from {{date}}',
  accepted: 'Already accepted for {{subject}}',
} satisfies Record<FitCheck['reason'], string>;

export function formatFitCheck(check: FitCheck): string {
  return fillTemplate(FIT_TEXTS[check.reason], { ...check, date: check.date && formatDate(check.date) });
}
