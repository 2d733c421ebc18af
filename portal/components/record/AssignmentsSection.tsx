import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@berthbook/domain/dates/date-text';
import type { IsoDate } from '@berthbook/domain/dates/iso-date';
import { formatCount, formatQuantity, joinDetails } from '@berthbook/domain/english-format';
import { countSeaDays } from '@berthbook/domain/rules/sea-time';
import { isOnBoard, sortNewestFirst } from '@berthbook/domain/rules/service-spans';
import type { Assignment } from '@berthbook/domain/schemas/assignment';
import type { SeafarerRecord } from '@berthbook/domain/schemas/crew';
import { Anchor, Clock, Ship } from 'lucide-react';
import type { ReactElement } from 'react';
import { twJoin } from 'tailwind-merge';

function describeVessel({
  imo,
  flag,
  grossTonnage,
  deadweight,
  engineType,
  enginePowerKw,
}: Assignment): string {
  return joinDetails(
    imo && `IMO ${imo}`,
    flag,
    formatQuantity(grossTonnage, 'GT'),
    formatQuantity(deadweight, 'DWT'),
    engineType,
    formatQuantity(enginePowerKw, 'kW'),
  );
}

function describePeriod({ signOn, signOff, plannedSignOff }: Assignment): string {
  return joinDetails(
    `${formatDate(signOn)} – ${signOff ? formatDate(signOff) : 'present'}`,
    plannedSignOff && `Due off ${formatDate(plannedSignOff)}`,
  );
}

function AssignmentRow({ assignment, today }: { assignment: Assignment; today: IsoDate }): ReactElement {
  const isCurrent = isOnBoard(assignment, today);
  return (
    <li className="relative ml-2 space-y-1 border-l border-outline pb-6 pl-6 last:border-transparent last:pb-0">
      <div className="flex items-center gap-3">
        <span
          className={twJoin(
            'absolute -left-2 top-0 size-4 border-2',
            isCurrent ? 'border-gold bg-gold' : 'border-outline bg-card',
          )}
        />
        <Text as="h3" variant="strong" className="min-w-0 font-bold leading-5">
          {assignment.vesselName}
        </Text>
        {isCurrent && <Badge icon={Anchor} tone="gold" label="On board" />}
        {assignment.signOn > today && <Badge icon={Clock} tone="link" label="Planned" />}
        <Text variant="label" className="ml-auto shrink-0">
          {formatCount(countSeaDays(assignment, today), 'day')}
        </Text>
      </div>
      <p>{joinDetails(assignment.rank, assignment.vesselType, assignment.company)}</p>
      <p className="text-muted">{describePeriod(assignment)}</p>
      <p className="text-xs text-muted">{describeVessel(assignment)}</p>
      <p dir="auto" className="whitespace-pre-line text-xs text-muted">
        {assignment.description}
      </p>
    </li>
  );
}

export function AssignmentsSection({ record }: { record: SeafarerRecord }): ReactElement {
  const today = useToday();
  if (record.assignments.length === 0) {
    return (
      <EmptyState
        icon={Ship}
        title="No assignments yet"
        message="Ships appear here as soon as the seafarer adds them."
      />
    );
  }
  return (
    <ol>
      {sortNewestFirst(record.assignments).map((assignment) => (
        <AssignmentRow key={assignment.id} assignment={assignment} today={today} />
      ))}
    </ol>
  );
}
