import type { ReactElement, ReactNode } from 'react';
import { Text } from './Text';

export function FactList({ valuesByLabel }: { valuesByLabel: Record<string, ReactNode> }): ReactElement {
  return (
    <dl className="grid grid-cols-2 gap-x-6 gap-y-4">
      {Object.entries(valuesByLabel).map(([label, value]) => (
        <div key={label}>
          <Text as="dt" variant="label">
            {label}
          </Text>
          <dd className="mt-1">{value || <span className="text-muted">Not given</span>}</dd>
        </div>
      ))}
    </dl>
  );
}
