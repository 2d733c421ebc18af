import { formatDate } from '@berthbook/domain/dates/date-text';
import type { IsoDate } from '@berthbook/domain/dates/iso-date';
import { isOnBoard } from '@berthbook/domain/rules/service-spans';
import type { Assignment } from '@berthbook/domain/schemas/assignment';
import type { Profile } from '@berthbook/domain/schemas/profile';
import { formatOptionalDate } from '../layout/format';
import { getContentWidth, reserveHeight } from '../layout/page';
import { MARGIN, TEXT_STYLES } from '../layout/styles';
import { drawLines, measureHeight, wrapText, type Pdf } from '../layout/text';

const COLUMN_COUNT = 4;
const GRID_GAP = 8;

function describeCurrentShip({ vesselName, signOff, plannedSignOff }: Assignment): string {
  const endDate = signOff ?? plannedSignOff;
  return endDate ? `${vesselName}\nuntil ${formatDate(endDate)}` : vesselName;
}

/** A grid of the profile's values. Empty ones are omitted. */
export function drawParticulars(pdf: Pdf, profile: Profile, assignments: Assignment[], today: IsoDate): void {
  const currentAssignment = assignments.find((assignment) => isOnBoard(assignment, today));
  const valuesByLabel = {
    Nationality: profile.nationality,
    'Date of birth': formatOptionalDate(profile.dob),
    'Home port': profile.homePort,
    'Nearest airport': profile.nearestAirport,
    'Available from': formatOptionalDate(profile.availableFrom),
    'Now on board': currentAssignment && describeCurrentShip(currentAssignment),
    Languages: profile.languages.join(', '),
  };
  const columnWidth = getContentWidth(pdf) / COLUMN_COUNT;
  const entries = Object.entries(valuesByLabel).filter(([, value]) => value);
  const cells = entries.map(([label, value], index) => {
    const columnIndex = index % COLUMN_COUNT;
    const columnSpan = index === entries.length - 1 ? COLUMN_COUNT - columnIndex : 1;
    const width = columnSpan * columnWidth - GRID_GAP;
    const lines = [
      ...wrapText(pdf, label.toUpperCase(), TEXT_STYLES.label, width),
      ...wrapText(pdf, value, TEXT_STYLES.body, width),
    ];
    return { x: MARGIN + columnIndex * columnWidth, width, lines };
  });

  for (let start = 0; start < cells.length; start += COLUMN_COUNT) {
    const rowCells = cells.slice(start, start + COLUMN_COUNT);
    const rowHeight = Math.max(...rowCells.map(({ lines }) => measureHeight(lines)));
    reserveHeight(pdf, GRID_GAP + rowHeight);
    const y = pdf.y + GRID_GAP;
    for (const { lines, x, width } of rowCells) drawLines(pdf, lines, { x, y, width });
    pdf.y = y + rowHeight;
  }
}
