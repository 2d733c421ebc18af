import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: ReactNode;
}

export function EmptyState({ icon: Icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <div className="flex flex-col items-center gap-2 border bg-card px-6 py-16 text-center">
      <div className="navy-block mb-3 p-4">
        <Icon size={32} className="text-gold" />
      </div>
      <Text as="h2" variant="heading">
        {title}
      </Text>
      <Text variant="detail" className="w-full max-w-md leading-6">
        {message}
      </Text>
      {action && <div className="mt-4">{action}</div>}
    </div>
  );
}
