import { Card } from '@/components/ui/Card';
import type { ReactElement, ReactNode } from 'react';

export function FormSection({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <Card title={title} role="group" className="gap-4">
      {children}
    </Card>
  );
}
