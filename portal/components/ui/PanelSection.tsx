import type { ReactElement, ReactNode } from 'react';
import { Text } from './Text';

export function PanelSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section className="space-y-3 border-t pt-5 first:border-0 first:pt-0">
      <Text as="h3" variant="strong" className="font-bold">
        {title}
      </Text>
      {children}
    </section>
  );
}
