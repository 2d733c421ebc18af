import { useToday } from '@/hooks/useToday';
import { formatDate } from '@berthbook/domain/dates/date-text';
import { getLaterDate } from '@berthbook/domain/dates/iso-date';
import type { CrewMember } from '@berthbook/domain/schemas/crew';
import type { ReactElement } from 'react';

export function MemberAvailability({ member }: { member: CrewMember }): ReactElement {
  const today = useToday();
  const ashoreDate = member.currentShip ? member.currentShip.signOffDate : today;
  if (ashoreDate === null || ashoreDate < today)
    return <span className="whitespace-nowrap text-muted">Not known</span>;
  const date = getLaterDate(ashoreDate, member.availableFrom ?? today);
  return <span className="whitespace-nowrap">{date === today ? 'Now' : formatDate(date)}</span>;
}
