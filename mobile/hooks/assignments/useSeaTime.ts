import { useToday } from '@/hooks/useToday';
import { computeSeaTime, type SeaTime } from '@berthbook/domain/rules/sea-time';
import type { Assignment } from '@berthbook/domain/schemas/assignment';
import { useMemo } from 'react';

export function useSeaTime(assignments: Assignment[]): SeaTime {
  const today = useToday();
  return useMemo(() => computeSeaTime(assignments, today), [assignments, today]);
}
