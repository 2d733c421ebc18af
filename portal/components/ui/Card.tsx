import type { ReactElement, ReactNode } from 'react';
import { twMerge } from 'tailwind-merge';
import { Text } from './Text';

interface CardProps {
  title: string;
  action?: ReactNode;
  className?: string;
  children: ReactNode;
}

export function Card({ title, action, className, children }: CardProps): ReactElement {
  return (
    <section className={twMerge('flex min-w-0 flex-col gap-4 border bg-card p-5', className)}>
      <div className="flex h-6 items-center justify-between gap-4">
        <Text as="h2" variant="heading">
          {title}
        </Text>
        {action}
      </div>
      {children}
    </section>
  );
}
