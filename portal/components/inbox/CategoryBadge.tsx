import { Badge } from '@/components/ui/Badge';
import type { MessageCategory } from '@berthbook/domain/schemas/message';
import { Plane, Ship } from 'lucide-react';
import type { ReactElement } from 'react';

export const CATEGORY_LABELS = { general: 'General', assignment: 'Assignment', travel: 'Travel' };
const CATEGORY_ICONS = { assignment: Ship, travel: Plane };

export function CategoryBadge({ category }: { category: MessageCategory }): ReactElement | null {
  if (category === 'general' || category === 'system') return null;
  return <Badge label={CATEGORY_LABELS[category]} icon={CATEGORY_ICONS[category]} tone="link" />;
}
