import { Badge } from '@/components/ui/Badge';
import { useToday } from '@/hooks/useToday';
import { formatDistance } from '@/lib/format';
import { formatDate } from '@berthbook/domain/dates/date-text';
import type { IsoDate } from '@berthbook/domain/dates/iso-date';
import { TriangleAlert } from 'lucide-react';
import type { ReactElement } from 'react';

export function DueDate({ date, overdueLabel }: { date: IsoDate; overdueLabel: string }): ReactElement {
  const today = useToday();
  return (
    <div className="flex flex-wrap items-center gap-x-3 gap-y-1">
      <div className="min-w-24 whitespace-nowrap">
        {formatDate(date)}
        <div className="mt-0.5 text-xs text-muted">{formatDistance(date, today)}</div>
      </div>
      {date < today && <Badge label={overdueLabel} icon={TriangleAlert} tone="danger" />}
    </div>
  );
}
