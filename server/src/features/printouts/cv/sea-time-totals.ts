import { formatDate } from '@berthbook/domain/dates/date-text';
import type { IsoDate } from '@berthbook/domain/dates/iso-date';
import { formatCount, formatNumber } from '@berthbook/domain/english-format';
import { DAYS_PER_SERVICE_MONTH, toServiceDuration } from '@berthbook/domain/rules/sea-months';
import { computeSeaTime, type DayTotal } from '@berthbook/domain/rules/sea-time';
import { computeServedSpans } from '@berthbook/domain/rules/service-spans';
import type { Assignment } from '@berthbook/domain/schemas/assignment';
import { drawTable, type Column } from '../layout/table';
import type { Pdf } from '../layout/text';

const GUTTER_COLUMN: Column<number> = { header: '', width: 25, getText: () => null };

function formatDuration(dayCount: number): string {
  const { months, days } = toServiceDuration(dayCount);
  return `${months} m ${days} d`;
}

/** Two lists of totals stand side by side, so a row is an index into `totals`. */
function buildColumns(header: string, totals: DayTotal[]): Column<number>[] {
  return [
    { header, width: 135, getText: (index) => totals[index]?.label },
    {
      header: 'Months',
      width: 65,
      align: 'right',
      getText: (index) => totals[index] && formatDuration(totals[index].days),
    },
    {
      header: 'Days',
      width: 45,
      align: 'right',
      isStrong: true,
      getText: (index) => totals[index] && formatNumber(totals[index].days),
    },
  ];
}

export function drawSeaTimeTotals(pdf: Pdf, assignments: Assignment[], today: IsoDate): void {
  const servedPeriods = computeServedSpans(assignments, today).map(({ assignment, start, end }) => ({
    ...assignment,
    signOn: start,
    signOff: end,
  }));
  const { servedDays, byRank, byVesselType } = computeSeaTime(servedPeriods, today);
  const plannedDays = computeSeaTime(assignments, today).totalDays - servedDays;
  const plannedNote = plannedDays > 0 ? ` Not included: ${formatCount(plannedDays, 'planned day')}.` : '';

  drawTable(pdf, {
    heading: `Sea time: ${formatCount(servedDays, 'day')} served`,
    columns: [
      ...buildColumns('By rank', byRank),
      GUTTER_COLUMN,
      ...buildColumns('By vessel type', byVesselType),
    ],
    rows: Array.from({ length: Math.max(byRank.length, byVesselType.length) }, (_, index) => index),
    note: `Up to ${formatDate(today)}. Both end days count, no day counts twice, and a month is ${DAYS_PER_SERVICE_MONTH} days.${plannedNote}`,
  });
}
