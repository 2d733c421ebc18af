import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Card } from './Card';
import { Icon } from './Icon';
import { NavyBlock } from './PaletteScope';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <Card className="items-center px-6 py-10">
      <NavyBlock className="mb-1 p-4">
        <Icon icon={icon} color="gold" size={32} />
      </NavyBlock>
      <Text variant="heading" headingLevel={2} className="text-center">
        {title}
      </Text>
      <Text variant="detail" className="mb-2 text-center">
        {message}
      </Text>
      {children}
    </Card>
  );
}
