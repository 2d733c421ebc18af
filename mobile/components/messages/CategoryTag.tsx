import { Badge, type BadgeStyle } from '@/components/ui/Badge';
import type { MessageCategory } from '@berthbook/domain/schemas/message';
import Info from 'lucide-react-native/icons/info';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Plane from 'lucide-react-native/icons/plane';
import Ship from 'lucide-react-native/icons/ship';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const CATEGORY_STYLES: Record<MessageCategory, BadgeStyle> = {
  assignment: { icon: Ship, tone: 'link' },
  travel: { icon: Plane, tone: 'warning' },
  general: { icon: MessageSquare, tone: 'muted' },
  system: { icon: Info, tone: 'muted' },
};

export function CategoryTag({ category }: { category: MessageCategory }): ReactElement {
  const { t } = useTranslation();
  return <Badge {...CATEGORY_STYLES[category]} label={t(`messages.categories.${category}`, category)} />;
}
