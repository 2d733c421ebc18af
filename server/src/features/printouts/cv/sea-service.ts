import { RANKS } from '@berthbook/domain/catalogues/ranks';
import { formatDate } from '@berthbook/domain/dates/date-text';
import { getEarlierDate, type IsoDate } from '@berthbook/domain/dates/iso-date';
import { formatNumber, formatQuantity, joinDetails } from '@berthbook/domain/english-format';
import { countSeaDays } from '@berthbook/domain/rules/sea-time';
import { isOnBoard, sortNewestFirst } from '@berthbook/domain/rules/service-spans';
import type { Assignment } from '@berthbook/domain/schemas/assignment';
import { formatOptionalDate } from '../layout/format';
import { drawTextSection } from '../layout/page';
import { drawTable, type Column } from '../layout/table';
import type { Pdf } from '../layout/text';

const HEADING = 'Sea service';

function buildColumns(today: IsoDate): Column<Assignment>[] {
  const labelIfPlanned = (date: IsoDate | null): string | null => (date && date > today ? 'Planned' : null);
  return [
    {
      header: 'Vessel',
      width: 105,
      isStrong: true,
      getText: ({ vesselName }) => vesselName,
      getDetail: ({ imo, flag }) => joinDetails(imo && `IMO ${imo}`, flag),
    },
    {
      header: 'Type and size',
      width: 98,
      getText: ({ vesselType }) => vesselType,
      getDetail: ({ grossTonnage, deadweight }) =>
        joinDetails(formatQuantity(grossTonnage, 'GT'), formatQuantity(deadweight, 'DWT')),
    },
    {
      header: 'Engine',
      width: 70,
      getText: ({ engineType }) => engineType,
      getDetail: ({ enginePowerKw }) => formatQuantity(enginePowerKw, 'kW'),
    },
    {
      header: 'Rank and company',
      width: 92,
      getText: ({ rank }) => RANKS.resolveName(rank),
      getDetail: ({ company }) => company,
    },
    {
      header: 'Sign-on',
      width: 59,
      align: 'right',
      getText: ({ signOn }) => formatDate(signOn),
      getDetail: ({ signOn }) => labelIfPlanned(signOn),
    },
    {
      header: 'Sign-off',
      width: 59,
      align: 'right',
      getText: (assignment) =>
        formatOptionalDate(assignment.signOff) ?? (isOnBoard(assignment, today) ? 'On board' : null),
      getDetail: ({ signOff }) => labelIfPlanned(signOff),
    },
    {
      header: 'Days',
      width: 32,
      align: 'right',
      isStrong: true,
      getText: (assignment) =>
        formatNumber(
          countSeaDays({ ...assignment, signOff: getEarlierDate(assignment.signOff ?? today, today) }, today),
        ),
    },
  ];
}

export function drawSeaService(pdf: Pdf, assignments: Assignment[], today: IsoDate): void {
  if (assignments.length === 0) return drawTextSection(pdf, HEADING, 'No sea service recorded yet.');
  drawTable(pdf, {
    heading: HEADING,
    columns: buildColumns(today),
    rows: sortNewestFirst(assignments),
    isHighlighted: (assignment) => isOnBoard(assignment, today),
  });
}
