import { SeaDaysCard } from '@/components/sea-time/SeaDaysCard';
import { RecordList } from '@/components/ui/RecordList';
import { useToday } from '@/hooks/useToday';
import {
  findOverlappingAssignments,
  isPromotionOnBoard,
  sortNewestFirst,
} from '@berthbook/domain/rules/service-spans';
import type { Assignment } from '@berthbook/domain/schemas/assignment';
import { useMemo, type ReactElement } from 'react';
import { AssignmentRow } from './AssignmentRow';
import { CurrentShipCard } from './CurrentShipCard';
import { NoAssignments } from './NoAssignments';
import { SpreadsheetActions } from './SpreadsheetActions';

interface AssignmentTimelineProps {
  assignments: Assignment[];
  onRefresh: () => Promise<unknown>;
}

export function AssignmentTimeline({ assignments, onRefresh }: AssignmentTimelineProps): ReactElement {
  const today = useToday();
  const sortedAssignments = useMemo(() => sortNewestFirst(assignments), [assignments]);
  return (
    <RecordList
      items={sortedAssignments}
      onRefresh={onRefresh}
      emptyState={<NoAssignments />}
      header={
        assignments.length > 0 && (
          <>
            <SeaDaysCard assignments={assignments} hasLink />
            <CurrentShipCard assignments={assignments} />
            <SpreadsheetActions />
          </>
        )
      }
      renderItem={(assignment, index) => (
        <AssignmentRow
          assignment={assignment}
          overlappingAssignments={findOverlappingAssignments(assignment, assignments, today).filter(
            (other) => !isPromotionOnBoard(assignment, other),
          )}
          today={today}
          isLast={index === assignments.length - 1}
        />
      )}
    />
  );
}
